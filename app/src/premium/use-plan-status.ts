import { localDateAt } from '@homework/core';
import { useTranslation } from 'react-i18next';
import { useIsPremium, useLimits, useMe } from '../account/use-me';
import { useDevice } from '../device/use-device';
import { useFormat } from '../i18n/use-format';

/** The learner's subscription in words. */
export function usePlanStatus(): { name: string; detail: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { locale } = useDevice();
  const { runsPerDay } = useLimits();
  const me = useMe().data;

  if (!useIsPremium() || !me?.premiumPlan || !me.premiumExpiresAt) {
    return { name: t('premium.free'), detail: t('premium.freeDetail', { runs: runsPerDay }) };
  }
  const date = format.longDate(localDateAt(new Date(me.premiumExpiresAt), locale.timeZone()));
  return {
    name: t('premium.active'),
    detail: t('premium.until', { plan: t(`premium.plans.${me.premiumPlan}`), date }),
  };
}
