import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space, useColors } from './theme';

/** A sheet that lies on the paper. */
export function useSheetStyle(): ViewStyle {
  const colors = useColors();
  return { backgroundColor: colors.sheet, borderColor: colors.rule, borderWidth: 1, borderRadius: radius.md };
}

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useSheetStyle(), { padding: space.lg, gap: space.md }, style]} {...rest} />;
}
