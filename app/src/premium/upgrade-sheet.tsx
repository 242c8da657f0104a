import { TIER_LIMITS } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps, UpgradeReason } from '../navigation/routes';
import { Sheet } from '../ui/sheet';
import { GoPremiumButton } from './go-premium-button';

/** The one prompt for every limit of the free plan. */
export function UpgradeSheet({ route, navigation }: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const { free, premium } = TIER_LIMITS;
  const messages: Record<UpgradeReason, string> = {
    photos: t('upgrade.photos', { premium: premium.photos }),
    highPrecision: t('upgrade.highPrecision'),
    followUps: t('upgrade.followUps', { free: free.followUps, premium: premium.followUps }),
    books: t('upgrade.books', { free: free.books }),
    pages: t('upgrade.pages', { free: free.pagesPerBook }),
  };
  return (
    <Sheet icon="sparkles" title={t('upgrade.title')} message={messages[route.params.reason]}>
      <GoPremiumButton onPress={() => navigation.replace('Paywall')} />
    </Sheet>
  );
}
