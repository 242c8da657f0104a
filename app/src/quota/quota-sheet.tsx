import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useIsPremium, useLimits } from '../account/use-me';
import { useDevice } from '../device/use-device';
import type { ScreenProps } from '../navigation/routes';
import { GoPremiumButton } from '../premium/go-premium-button';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { ProblemNotice } from '../ui/problem-notice';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useQuota } from './use-quota';
import { useWatchAd, type AdResult } from './use-watch-ad';

export function QuotaSheet({ navigation }: ScreenProps<'Quota'>): ReactElement {
  const { t } = useTranslation();
  const { rewardedAd } = useDevice();
  const quota = useQuota();
  const limits = useLimits();
  const watchAd = useWatchAd();

  if (useIsPremium()) {
    return <Sheet icon="moon" title={t('quota.title')} message={t('problems.fair_use_reached')} />;
  }

  function closeIfGranted(result: AdResult): void {
    if (result !== 'granted') return;
    AccessibilityInfo.announceForAccessibility(t('quota.ad.granted'));
    navigation.goBack();
  }

  return (
    <Sheet icon="moon" title={t('quota.title')} message={t('quota.message', { runs: limits.runsPerDay })}>
      <ProblemNotice error={watchAd.error} />
      {watchAd.data && <Notice message={t(`quota.ad.${watchAd.data}`)} />}
      {rewardedAd && quota?.adsOffered && (
        <>
          <Text variant="small" color="inkSoft" centered>
            {t('quota.adsWatched', { used: quota.adRunsEarned, limit: limits.adRunsPerDay })}
          </Text>
          <Button
            icon="play-circle-outline"
            label={t('quota.watchAd')}
            busy={watchAd.isPending}
            onPress={() => watchAd.mutate(rewardedAd, { onSuccess: closeIfGranted })}
          />
        </>
      )}
      <GoPremiumButton kind="secondary" onPress={() => navigation.replace('Paywall')} />
    </Sheet>
  );
}
