import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { RecallCard } from './recall-card';
import { useDueToday } from './use-review';

const SITTING_LENGTH = 20;

/** Review by recall: each due item is asked before it is shown. */
export function SittingScreen({ navigation }: ScreenProps<'Sitting'>): ReactElement {
  const { t } = useTranslation();
  const due = useDueToday();
  const upNext = due.slice(0, SITTING_LENGTH);
  const [sitting, setSitting] = useState(upNext);
  // Either mark takes an item out of today's list, which is what moves the sitting on.
  const left = sitting.filter((id) => due.includes(id));
  const [current] = left;

  if (current) {
    const number = sitting.length - left.length + 1;
    return <RecallCard key={current} explanationId={current} number={number} total={sitting.length} />;
  }

  const hasMore = due.length > 0;
  return (
    <Screen>
      <EmptyState
        icon="checkmark"
        title={hasMore ? t('sitting.finished') : t('review.caughtUp')}
        message={hasMore ? t('sitting.stillDue', { count: due.length }) : t('sitting.nothingLeft')}
      >
        {hasMore && (
          <Button label={t('sitting.more', { next: upNext.length })} onPress={() => setSitting(upNext)} />
        )}
        <Button kind="secondary" label={t('common.done')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
