import type { LocalDate } from '@homework/core';
import { uniq } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../account/use-account';
import { useToday } from '../device/use-today';
import { useFormat } from '../i18n/use-format';
import { useStack } from '../navigation/routes';
import { plainTextOf } from '../rich-text/plain-text';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { ListRow } from '../ui/list-row';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space } from '../ui/theme';
import { DaySign, SIGNS, type Sign } from './day-sign';
import { MonthGrid } from './month-grid';
import { ProgressRecord } from './progress-record';
import { dueByDay, marksByDay } from './review-plan';

interface DayEntry {
  id: string;
  explanationId: string;
  kind: Sign;
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack();
  const records = useRecords();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<LocalDate | null>(null);
  const day = chosenDay ?? today;
  const due = useMemo(() => dueByDay(records, today), [records, today]);
  const marks = useMemo(() => marksByDay(records), [records]);
  const dueCount = due[today]?.length ?? 0;

  const entriesOn = (date: LocalDate): DayEntry[] => [
    ...(due[date] ?? []).map((id): DayEntry => ({ id, explanationId: id, kind: 'due' })),
    ...(marks[date] ?? []),
  ];
  const signsOn = (date: LocalDate): Sign[] => uniq(entriesOn(date).map((entry) => entry.kind));

  return (
    <List
      data={entriesOn(day)}
      renderItem={({ item: { explanationId, kind } }) => (
        <ListRow
          title={plainTextOf(records.explanations.get(explanationId)?.title ?? '')}
          detail={t(`review.signs.${kind}`)}
          leading={<DaySign sign={kind} size={16} />}
          onPress={() => navigation.navigate('Result', { explanationId })}
        />
      )}
      ListHeaderComponent={
        <Column gap="md" style={{ paddingTop: space.sm }}>
          {dueCount > 0 && (
            <Button
              icon="play"
              label={t('review.startCount', { due: dueCount })}
              onPress={() => navigation.navigate('Sitting')}
            />
          )}
          <MonthGrid selected={day} onSelect={setChosenDay} signsOn={signsOn} />
          <Legend />
          <Text role="heading" variant="heading" style={{ paddingTop: space.md }}>
            {format.dayAndDate(day)}
          </Text>
        </Column>
      }
      ListEmptyComponent={<Text color="inkSoft">{t('review.emptyDay')}</Text>}
      ListFooterComponent={<ProgressRecord marksByDay={marks} today={today} />}
      ListFooterComponentStyle={{ paddingTop: space.xl }}
    />
  );
}

function Legend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden wrap gap="lg" style={layout.center}>
      {SIGNS.map((sign) => (
        <Row key={sign} gap="xs">
          <DaySign sign={sign} size={12} />
          <Text variant="small" color="inkSoft">
            {t(`review.signs.${sign}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
