import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import type { ProblemKind } from '../api/api-problem';
import { useIsOnline } from '../device/use-device';
import { useStack } from '../navigation/routes';
import { GoPremiumButton } from '../premium/go-premium-button';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { useAnnouncement } from '../ui/use-announcement';

const NEEDS_PREMIUM: (ProblemKind | null)[] = ['premium_required', 'too_many_photos', 'text_too_long'];

/** A run that is safe on the phone but not sent, and why. */
export function RunWaiting({ runId, heldBy }: { runId: string; heldBy: ProblemKind | null }): ReactElement {
  const { t } = useTranslation();
  const { runs } = useAccount();
  const navigation = useStack();
  const reason = useIsOnline() ? heldBy : null;
  const title = reason ? t('run.waiting') : t('run.willSend');
  useAnnouncement(title);

  return (
    <Screen>
      <EmptyState
        icon="cloud-upload"
        title={title}
        message={reason ? t(`problems.${reason}`) : t('run.willSendHint')}
      >
        {reason === 'no_runs_left' && (
          <Button label={t('run.getMore')} onPress={() => navigation.navigate('Quota')} />
        )}
        {NEEDS_PREMIUM.includes(reason) && <GoPremiumButton onPress={() => navigation.navigate('Paywall')} />}
        {reason && (
          <Button kind="secondary" label={t('common.tryAgain')} onPress={() => runs.resume(runId)} />
        )}
        <Button kind="danger" label={t('common.cancel')} onPress={() => runs.cancel(runId)} />
      </EmptyState>
    </Screen>
  );
}
