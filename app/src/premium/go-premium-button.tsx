import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../ui/button';
import { Text } from '../ui/text';
import { useOffers } from './use-offers';

/** Where the server has nothing to sell, it says so instead. */
export function GoPremiumButton(button: Pick<ButtonProps, 'kind' | 'onPress'>): ReactElement {
  const { t } = useTranslation();
  if (useOffers().data?.length === 0) {
    return (
      <Text variant="small" color="inkSoft" centered>
        {t('problems.purchases_unavailable')}
      </Text>
    );
  }
  return <Button icon="sparkles-outline" label={t('premium.go')} {...button} />;
}
