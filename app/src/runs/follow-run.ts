import type { Explanation } from '@homework/core';
import { delay, noop } from 'es-toolkit';
import type { Api } from '../api/api';
import { problemKindOf } from '../api/api-problem';
import type { RunContext } from './run';

export type RunNews = { type: 'progressed'; explanation: Explanation } | { type: 'deleted' };

const PAUSE_AFTER_FAILURE_MS = 2000;

/** Long-polls an accepted run until aborted. Bad signal only delays it: the server ends every run. */
export async function followRun(
  api: Api,
  { run, explanation: known }: RunContext,
  tell: (news: RunNews) => void,
  signal: AbortSignal,
): Promise<void> {
  let version = known?.version;
  while (!signal.aborted) {
    try {
      const explanation = await api.waitForExplanation(run.id, version, signal);
      version = explanation.version;
      tell({ type: 'progressed', explanation });
    } catch (error) {
      if (problemKindOf(error) === 'not_found') return tell({ type: 'deleted' });
      await delay(PAUSE_AFTER_FAILURE_MS, { signal }).catch(noop);
    }
  }
}
