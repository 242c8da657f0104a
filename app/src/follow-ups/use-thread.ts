import type { FollowUp, NewFollowUp } from '@homework/core';
import { useMutation } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useAccount, useDetail } from '../account/use-account';
import { problemKindOf, type ProblemKind } from '../api/api-problem';
import { useWatch, type Watch } from '../api/use-watch';
import { useDevice, useIsOnline } from '../device/use-device';

interface ThreadView {
  /** Pending and answered follow-ups, oldest first. */
  followUps: FollowUp[];
  draft: string;
  setDraft(draft: string): void;
  ask(question: string): void;
  isAnswering: boolean;
  /** Why the question in the draft was not answered. */
  askProblem: ProblemKind | null;
  watch: Watch;
}

export function useThread(explanationId: string): ThreadView {
  const { api, sync } = useAccount();
  const { newId } = useDevice();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const [heard, setHeard] = useState<FollowUp[]>([]);
  const synced = useDetail('thread', explanationId).data?.followUps ?? [];
  const followUps = latestOfEach([...heard, ...synced]).filter((followUp) => followUp.status !== 'failed');
  const pendingId = followUps.find((followUp) => followUp.status === 'pending')?.id;

  const hear = useCallback((news: FollowUp) => setHeard((earlier) => latestOfEach([news, ...earlier])), []);

  const asking = useMutation({
    mutationFn: (followUp: NewFollowUp) => api.askFollowUp(followUp),
    onSuccess(followUp) {
      hear(followUp);
      if (followUp.status !== 'failed') setDraft('');
    },
    // The refusal may come from follow-ups that another device asked.
    onError: () => void sync.now(),
  });

  function ask(question: string): void {
    // An unanswered request may have arrived, so the same question goes again under the same id.
    const unanswered = asking.isError && asking.variables.question === question ? asking.variables : null;
    asking.mutate(unanswered ?? { id: newId(), explanationId, question });
  }

  const streamAnswer = useCallback(
    async (signal: AbortSignal) => {
      if (!pendingId) return;
      let latest: FollowUp | undefined;
      do {
        latest = await api.waitForFollowUp(pendingId, latest?.version, signal);
        hear(latest);
      } while (latest.status === 'pending');
      const { status, question } = latest;
      if (status === 'failed') setDraft((typedSince) => typedSince || question);
      void sync.now();
    },
    [api, sync, hear, pendingId],
  );
  const watch = useWatch(streamAnswer, isOnline);

  const modelProblem = heard.at(-1)?.status === 'failed' ? 'busy' : null;
  const askProblem = asking.error ? problemKindOf(asking.error) : modelProblem;
  return {
    followUps,
    draft,
    setDraft,
    ask,
    isAnswering: asking.isPending || Boolean(pendingId),
    askProblem,
    watch,
  };
}

function latestOfEach(followUps: FollowUp[]): FollowUp[] {
  const latestFirst = [...followUps].sort((a, b) => b.version - a.version);
  return uniqBy(latestFirst, ({ id }) => id).sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
}
