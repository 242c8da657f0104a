import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from './theme';

/** A bar for a screen's main action: in reach of the thumb, and clear of the home bar. */
export function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const colors = useColors();
  const paddingBottom = space.md + useSafeAreaInsets().bottom;
  const themed = { paddingBottom, backgroundColor: colors.sheet, borderColor: colors.rule };
  return <View style={[styles.footer, themed]} {...props} />;
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg, borderTopWidth: 1 },
});
