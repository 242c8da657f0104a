import { setTimeout } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '../clock';
import type { Context } from '../context';
import { sweepFiles } from './sweep-files';
import { sweepRecords } from './sweep-records';

/** Sweeps until `signal` aborts. */
export function startSweeps(context: Context, signal: AbortSignal): void {
  async function repeat(sweep: (context: Context) => Promise<void>, pauseMs: number): Promise<void> {
    while (!signal.aborted) {
      try {
        await setTimeout(pauseMs, undefined, { signal });
        await sweep(context);
      } catch (err) {
        if (!signal.aborted) context.log.error({ err }, 'A sweep failed');
      }
    }
  }
  void repeat(sweepRecords, MINUTE_MS);
  void repeat(sweepFiles, HOUR_MS);
}
