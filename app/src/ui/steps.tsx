import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './stack';
import { radius, useColors } from './theme';

/** A bar in segments. It is not spoken, so the text beside it must give the count. */
export function Steps({ filled, total }: { filled: number; total: number }): ReactElement {
  const colors = useColors();
  return (
    <Row aria-hidden gap="xs">
      {range(total).map((step) => (
        <View
          key={step}
          style={[styles.step, { backgroundColor: step < filled ? colors.accent : colors.rule }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 6, marginVertical: 7, borderRadius: radius.round },
});
