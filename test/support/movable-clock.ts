import { type Clock, DAY_MS, HOUR_MS, MINUTE_MS } from '../../server/src/clock';

/** It starts at the real time, and goes on ticking from wherever it is moved to. */
export interface MovableClock extends Clock {
  set(instant: Date | string): void;
  advance(by: { days?: number; hours?: number; minutes?: number; seconds?: number }): void;
}

export function createMovableClock(): MovableClock {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    set(instant) {
      aheadMs = new Date(instant).getTime() - Date.now();
    },
    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      aheadMs += days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000;
    },
  };
}
