import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useColors } from './theme';

export interface SegmentedProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactElement {
  const colors = useColors();
  const chosenStyle = { backgroundColor: colors.sheet, borderColor: colors.accent };
  return (
    <Row wrap role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.well }]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && chosenStyle]}
          >
            <Text variant="smallLabel" color={isChosen ? 'accent' : 'inkSoft'} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
