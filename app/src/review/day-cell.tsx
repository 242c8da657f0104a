import type { LocalDate } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { layout, Row } from '../ui/stack';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { radius, useColors } from '../ui/theme';
import { DaySign, type Sign } from './day-sign';

interface DayCellProps {
  date: LocalDate;
  signs: Sign[];
  isToday: boolean;
  isSelected: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function DayCell({ date, signs, isToday, isSelected, disabled, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = useColors();
  const label = [useFormat().dayAndDate(date), ...signs.map((sign) => t(`review.signs.${sign}`))].join(', ');
  const ink = disabled ? 'outline' : 'ink';
  return (
    <Tappable
      label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={layout.center}
    >
      <View
        style={[
          layout.center,
          styles.number,
          isToday && { borderColor: accent },
          isSelected && { backgroundColor: accent },
        ]}
      >
        <Text variant={isToday ? 'label' : 'body'} color={isSelected ? 'onAccent' : ink}>
          {Number(date.slice(-2))}
        </Text>
      </View>
      <Row style={styles.signs}>
        {signs.map((sign) => (
          <DaySign key={sign} sign={sign} size={10} />
        ))}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 34,
    minHeight: 34,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  signs: { height: 13, gap: 1 },
});
