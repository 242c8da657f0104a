import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsPremium, useLimits } from '../account/use-me';
import { useStack } from '../navigation/routes';
import { useQuota } from '../quota/use-quota';
import { useDueToday } from '../review/use-review';
import { useSheetStyle } from '../ui/card';
import { Row } from '../ui/stack';
import { Steps } from '../ui/steps';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

export function TodayCards(): ReactElement {
  return (
    <Row gap="md" style={styles.cards}>
      <RunsCard />
      <DueCard />
    </Row>
  );
}

function RunsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const runsLeft = useQuota()?.runsLeft;
  const { runsPerDay } = useLimits();
  return (
    <CountCard
      title={t('home.runsLeft')}
      count={runsLeft}
      onPress={() => navigation.navigate(runsLeft === 0 ? 'Quota' : 'Paywall')}
    >
      {useIsPremium() ? (
        <Text variant="smallLabel" color="accent">
          {t('premium.name')}
        </Text>
      ) : (
        <Steps filled={runsLeft ?? 0} total={runsPerDay} />
      )}
    </CountCard>
  );
}

function DueCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const count = useDueToday().length;
  return (
    <CountCard
      title={t('review.dueToday')}
      count={count}
      onPress={() =>
        count > 0 ? navigation.navigate('Sitting') : navigation.navigate('Tabs', { screen: 'Review' })
      }
    >
      <Text variant={count > 0 ? 'smallLabel' : 'small'} color={count > 0 ? 'accent' : 'inkSoft'}>
        {count > 0 ? t('review.start') : t('review.caughtUp')}
      </Text>
    </CountCard>
  );
}

interface CountCardProps {
  title: string;
  count: number | undefined;
  onPress(): void;
  children: ReactNode;
}

function CountCard({ title, count, onPress, children }: CountCardProps): ReactElement {
  const figure = count ?? '…';
  return (
    <Tappable label={`${title}: ${figure}`} onPress={onPress} style={[useSheetStyle(), styles.card]}>
      <Text variant="smallLabel" color="inkSoft">
        {title}
      </Text>
      <Text variant="display">{figure}</Text>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flex: 1, padding: space.md, justifyContent: 'flex-start' },
});
