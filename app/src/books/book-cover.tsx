import { clipToCharacters } from '@homework/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../ui/stack';
import { Text } from '../ui/text';
import { radius, useColors } from '../ui/theme';

/** A small exercise book with the title's first letter on its label. */
export function BookCover({ title }: { title: string }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: colors.accent, borderColor: colors.ink }]}>
      <View style={[layout.center, styles.label, { backgroundColor: colors.sheet }]}>
        <Text variant="heading" allowFontScaling={false}>
          {clipToCharacters(title, 1)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 50,
    height: 64,
    alignItems: 'center',
    borderLeftWidth: 5,
    borderTopRightRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
  label: { width: 32, height: 28, marginTop: 11, borderRadius: 3 },
});
