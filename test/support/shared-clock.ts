import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { MovableClock } from './movable-clock';

export type SharedClock = Pick<MovableClock, 'now' | 'set'>;

/** A movable clock for several processes. The file holds how far it is ahead of the real time. */
export function sharedClockIn(file: string): SharedClock {
  return {
    now: () => new Date(Date.now() + Number(readFileSync(file, 'utf8'))),
    set(instant) {
      // In two steps, so that no process reads half a number.
      writeFileSync(`${file}.next`, String(new Date(instant).getTime() - Date.now()));
      renameSync(`${file}.next`, file);
    },
  };
}
