import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useDevice } from '../device/use-device';
import type { RunProgress } from './run';

const isUnreadable = (progress?: RunProgress): boolean =>
  progress?.explanation?.failureReason === 'unreadable';

/** An unreadable run stays out of History, so a learner who has left its Result is told what became of it. */
export function useUnreadableAlert(): void {
  const { t } = useTranslation();
  const { runs, details } = useAccount();
  const { dialogs } = useDevice();

  useEffect(() => {
    return runs.milestones.subscribe((now, before) => {
      const ids = Object.keys(now).filter((id) => isUnreadable(now[id]) && !isUnreadable(before[id]));
      if (ids.every((id) => details.isOpen('explanation', id))) return;
      dialogs.tell({
        title: t('history.untitled'),
        message: `${t('run.unreadable')}\n${t('run.notCharged')}`,
      });
    });
  }, [t, runs, details, dialogs]);
}
