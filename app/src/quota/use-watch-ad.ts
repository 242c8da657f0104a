import type { Quota } from '@homework/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import { ApiProblem } from '../api/api-problem';
import type { RewardedAd } from '../device/rewarded-ad';
import { useDevice } from '../device/use-device';
import { QUOTA_KEY } from '../offline/small-queries';

export type AdResult = 'granted' | 'queued' | 'skipped';

export function useWatchAd(): UseMutationResult<AdResult, Error, RewardedAd> {
  const { api, write, sync, outbox, queries, report } = useAccount();
  const { newId } = useDevice();

  async function watch(ad: RewardedAd): Promise<AdResult> {
    const ticketId = newId();
    await api.takeAdTicket(ticketId);
    const outcome = await ad.show(ticketId);
    if (outcome.status === 'skipped') return 'skipped';

    const before = queries.getQueryData<Quota>(QUOTA_KEY);
    // The ad was watched, so its run must outlive a lost connection and a closed app.
    await write({ kind: 'redeemAd', ticketId, receipt: outcome.receipt });
    await sync.now();
    if (outbox.all().some((entry) => entry.write.kind === 'redeemAd')) return 'queued';

    const after = queries.getQueryData<Quota>(QUOTA_KEY);
    const earnedNothing = after?.date === before?.date && after?.adRunsEarned === before?.adRunsEarned;
    if (earnedNothing) throw new ApiProblem('ad_not_completed');
    report('ad_run_granted');
    return 'granted';
  }

  return useMutation({ mutationFn: watch });
}
