import { addDays, MarkKind, type LocalDate, type Mark } from '@homework/core';
import { countBy, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useDevice } from '../device/use-device';
import { firstWeekdayIn } from '../i18n/country';
import { useFormat } from '../i18n/use-format';
import { Card } from '../ui/card';
import { Section } from '../ui/section';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { daysOfWeek, startOfWeek } from './weeks';

const WEEKS_SHOWN = 5;
const CHART_HEIGHT = 72;

const tally = (marks: Mark[]): Record<MarkKind, number> => {
  const { read = 0, memorized = 0 } = countBy(marks, (mark) => mark.kind);
  return { read, memorized };
};

interface ProgressRecordProps {
  marksByDay: Record<LocalDate, Mark[]>;
  today: LocalDate;
}

/** All marks ever made, and a chart of recent weeks. */
export function ProgressRecord({ marksByDay, today }: ProgressRecordProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const thisWeek = startOfWeek(today, firstWeekdayIn(useDevice().locale.country()));
  const totals = tally(Object.values(marksByDay).flat());
  const weeks = range(1 - WEEKS_SHOWN, 1)
    .map((week) => addDays(thisWeek, week * 7))
    .map((start) => ({ start, ...tally(daysOfWeek(start).flatMap((day) => marksByDay[day] ?? [])) }));
  const tallest = Math.max(1, ...weeks.flatMap((week) => [week.read, week.memorized]));

  // Hollow against solid, so that the two differ in more than colour.
  const fills: Record<MarkKind, ViewStyle> = {
    read: { borderWidth: 1, borderColor: colors.inkSoft },
    memorized: { backgroundColor: colors.right },
  };

  return (
    <Section title={t('review.progress')}>
      <Card>
        <Row gap="md">
          {MarkKind.options.map((kind) => (
            <Column key={kind} fill accessible aria-label={`${t(`review.signs.${kind}`)}: ${totals[kind]}`}>
              <Text variant="display">{totals[kind]}</Text>
              <Row gap="xs">
                <View style={[styles.swatch, fills[kind]]} />
                <Text variant="small" color="inkSoft" style={layout.shrink}>
                  {t(`review.signs.${kind}`)}
                </Text>
              </Row>
            </Column>
          ))}
        </Row>
        <Row>
          {weeks.map(({ start, ...counts }) => (
            <Column
              key={start}
              fill
              accessible
              aria-label={t('review.week', { date: format.shortDate(start), ...counts })}
            >
              <Row style={[styles.bars, { borderColor: colors.rule }]}>
                {MarkKind.options
                  .filter((kind) => counts[kind] > 0)
                  .map((kind) => (
                    <View
                      key={kind}
                      style={[styles.bar, fills[kind], { height: (CHART_HEIGHT * counts[kind]) / tallest }]}
                    />
                  ))}
              </Row>
              <Text variant="small" color="inkSoft" centered numberOfLines={1} adjustsFontSizeToFit>
                {format.numericDate(start)}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 2 },
  bars: {
    height: CHART_HEIGHT,
    gap: 3,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderBottomWidth: 1,
  },
  bar: { width: 14, minHeight: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
