import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import { isPassing, problemKindOf } from '../api/api-problem';
import type { RewardedAd } from '../device/rewarded-ad';
import { useDevice } from '../device/use-device';

export type AdResult = 'granted' | 'queued' | 'skipped';

export function useWatchAd(): UseMutationResult<AdResult, Error, RewardedAd> {
  const { api, write, sync, runs, report } = useAccount();
  const device = useDevice();

  async function watch(ad: RewardedAd): Promise<AdResult> {
    const ticketId = device.newId();
    await api.takeAdTicket(ticketId);
    const outcome = await ad.show(ticketId);
    if (outcome.status === 'skipped') return 'skipped';

    const redemption = { kind: 'redeemAd', ticketId, receipt: outcome.receipt } as const;
    try {
      await api.write({ ...redemption, at: device.now().toISOString() });
    } catch (error) {
      if (!isPassing(problemKindOf(error))) throw error;
      // The ad was watched, so a lost connection must not lose its run.
      await write(redemption);
      return 'queued';
    }
    report('ad_run_granted');
    await sync.now();
    runs.resumeAll();
    return 'granted';
  }

  return useMutation({ mutationFn: watch });
}
