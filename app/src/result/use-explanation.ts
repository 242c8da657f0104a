import type { Explanation } from '@homework/core';
import { useStore } from 'zustand';
import { useAccount, useDetail, useRecords } from '../account/use-account';
import type { RunStage } from '../runs/run';

interface ExplanationView {
  stage: RunStage | 'loading' | 'gone';
  explanation: Explanation | null;
}

/** An explanation as it stands: from its run while this phone follows one, and else from the phone's copy. */
export function useExplanation(id: string): ExplanationView {
  const progress = useStore(useAccount().runs.progress, (runs) => runs[id]);
  const summary = useRecords().explanations.get(id);
  const { data: stored, isPending } = useDetail('explanation', id);

  // The copy has the last word: a run that was cancelled too late is done all the same.
  if (summary && stored?.status === 'done') return { stage: 'done', explanation: stored };
  if (progress) return progress;
  if (!summary || !stored) return { stage: isPending ? 'loading' : 'gone', explanation: null };
  return { stage: summary.status === 'pending' ? stored.step : summary.status, explanation: stored };
}
