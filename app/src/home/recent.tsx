import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasSynced } from '../account/use-me';
import { HistoryRow } from '../history/history-row';
import { useHistory } from '../history/use-history';
import { useStack } from '../navigation/routes';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';

const SHOWN = 4;

export function Recent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const hasSynced = useHasSynced();
  const items = useHistory().slice(0, SHOWN);

  if (items.length === 0) {
    return (
      <Section title={t('home.recent')}>
        <Text color="inkSoft">{hasSynced ? t('history.emptyHint') : t('common.loading')}</Text>
      </Section>
    );
  }

  const openHistory = (): void => navigation.navigate('Tabs', { screen: 'History' });
  return (
    <Section
      title={t('home.recent')}
      action={<Button kind="plain" label={t('home.seeAll')} onPress={openHistory} />}
    >
      <Column>
        {items.map((item) => (
          <HistoryRow key={item.id} item={item} />
        ))}
      </Column>
    </Section>
  );
}
