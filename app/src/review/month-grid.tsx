import { addDays, type LocalDate } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../device/use-device';
import { useToday } from '../device/use-today';
import { firstWeekdayIn } from '../i18n/country';
import { useFormat } from '../i18n/use-format';
import { IconButton } from '../ui/icon-button';
import { layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { DayCell } from './day-cell';
import type { Sign } from './day-sign';
import { startOfMonth, weeksOfMonth } from './weeks';

interface MonthGridProps {
  selected: LocalDate | null;
  onSelect(date: LocalDate): void;
  signsOn?(date: LocalDate): Sign[];
  futureOnly?: boolean;
}

// Wider than the page's margins, so that seven 44-point days fit a 320-point screen.
const BLEED = { marginHorizontal: -10 };

export function MonthGrid({ selected, onSelect, signsOn, futureOnly }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(startOfMonth(selected ?? today));
  const weeks = weeksOfMonth(month, firstWeekdayIn(useDevice().locale.country()));
  const turnTo = (daysFromFirst: number): void => setMonth(startOfMonth(addDays(month, daysFromFirst)));

  return (
    <View style={BLEED}>
      <Row>
        <IconButton icon="chevron-back" label={t('review.previousMonth')} onPress={() => turnTo(-1)} />
        <Text role="heading" variant="heading" centered style={layout.fill}>
          {format.month(month)}
        </Text>
        <IconButton icon="chevron-forward" label={t('review.nextMonth')} onPress={() => turnTo(31)} />
      </Row>
      <Row aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="small" color="inkSoft" centered style={layout.fill}>
            {format.weekdayInitial(date)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]}>
          {week.map((date) => (
            <View key={date} style={layout.fill}>
              {startOfMonth(date) === month && (
                <DayCell
                  date={date}
                  signs={signsOn?.(date) ?? []}
                  isToday={date === today}
                  isSelected={date === selected}
                  disabled={futureOnly && date <= today}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}
