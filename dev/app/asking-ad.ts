import type { Dialogs } from '../../app/src/device/dialogs';
import type { RewardedAd } from '../../app/src/device/rewarded-ad';

/** Stands in for a rewarded ad by asking how it should end. The dev server accepts its receipt. */
export function createAskingAd(dialogs: Dialogs): RewardedAd {
  return {
    async show() {
      const isCompleted = await dialogs.confirm({
        title: 'Sample ad',
        message: 'A real ad would play here.',
        confirmLabel: 'Watch to the end',
        cancelLabel: 'Skip',
        destructive: false,
      });
      return isCompleted ? { status: 'completed', receipt: 'completed' } : { status: 'skipped' };
    },
  };
}
