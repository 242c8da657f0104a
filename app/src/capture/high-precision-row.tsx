import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimits } from '../account/use-me';
import { useStack } from '../navigation/routes';
import { Badge } from '../ui/badge';
import { ListRow } from '../ui/list-row';
import { SwitchRow } from '../ui/switch-row';

export function HighPrecisionRow(toggle: { isOn: boolean; onChange(isOn: boolean): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const words = { title: t('capture.highPrecision'), detail: t('capture.highPrecisionHint') };

  if (useLimits().highPrecision) return <SwitchRow {...words} {...toggle} />;
  return (
    <ListRow
      {...words}
      spokenExtra={t('premium.name')}
      trailing={<Badge icon="lock-closed" label={t('premium.name')} />}
      onPress={() => navigation.navigate('Upgrade', { reason: 'highPrecision' })}
    />
  );
}
