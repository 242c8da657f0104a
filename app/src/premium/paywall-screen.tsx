import type { Plan } from '@homework/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useIsPremium, useMe } from '../account/use-me';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/button';
import { Loading } from '../ui/loading';
import { Notice } from '../ui/notice';
import { ProblemNotice } from '../ui/problem-notice';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { Benefits } from './benefits';
import { PlanChoice } from './plan-choice';
import { useOffers } from './use-offers';
import { usePlanStatus } from './use-plan-status';
import { useRestore } from './use-restore';

/** Sells premium and, for a learner who has it, is where the plan is seen and changed. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { api, sync, report } = useAccount();
  const offers = useOffers();
  const restore = useRestore();
  const status = usePlanStatus();
  const me = useMe().data;
  const currentPlan = useIsPremium() ? me?.premiumPlan : null;
  const [plan, setPlan] = useState<Plan>(currentPlan ?? 'annual');
  const purchase = useMutation({ mutationFn: () => api.purchase(plan), onSuccess: () => sync.now() });
  const isOnSale = offers.data?.some((offer) => offer.plan === plan);

  useEffect(() => report('paywall_shown'), [report]);

  const footer = isOnSale && (
    <>
      <ProblemNotice error={purchase.error} />
      {plan === currentPlan ? (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      ) : (
        <Button label={t(`premium.buy.${plan}`)} busy={purchase.isPending} onPress={purchase.mutate} />
      )}
      <Button kind="plain" label={t('premium.restore')} busy={restore.isPending} onPress={restore.mutate} />
    </>
  );

  return (
    <Screen footer={footer}>
      {currentPlan ? (
        <Notice tone="right" message={status.name}>
          <Text>{status.detail}</Text>
        </Notice>
      ) : (
        <Text role="heading" variant="display">
          {t('premium.headline')}
        </Text>
      )}
      {offers.isPending && <Loading label={t('common.loading')} />}
      {offers.isLoadingError && (
        <Notice tone="wrong" message={t('problems.no_answer')}>
          <Button label={t('common.tryAgain')} onPress={offers.refetch} />
        </Notice>
      )}
      {offers.data?.length === 0 && <Notice message={t('problems.purchases_unavailable')} />}
      {offers.data && <PlanChoice offers={offers.data} chosen={plan} onChoose={setPlan} />}
      <Benefits />
    </Screen>
  );
}
