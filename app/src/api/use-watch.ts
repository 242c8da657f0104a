import { useEffect, useState } from 'react';
import { problemKindOf, type ProblemKind } from './api-problem';

export interface Watch {
  problem: ProblemKind | null;
  tryAgain(): void;
}

/** Runs a long poll while it is enabled and its screen is open. A new `watch` function starts it anew. */
export function useWatch(watch: (signal: AbortSignal) => Promise<void>, enabled: boolean): Watch {
  const [problem, setProblem] = useState<ProblemKind | null>(null);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!enabled) return;
    const controller = new AbortController();
    watch(controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) setProblem(problemKindOf(error));
    });
    return () => {
      controller.abort();
      setProblem(null);
    };
  }, [watch, enabled, tries]);

  return { problem, tryAgain: () => setTries(tries + 1) };
}
