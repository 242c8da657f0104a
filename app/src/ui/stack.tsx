import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: StackProps): ReactElement {
  return <View style={[gap && { gap: space[gap] }, fill && layout.fill, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Column style={[layout.row, wrap && layout.wrap, style]} {...rest} />;
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  untouchable: { pointerEvents: 'none' },
  spread: { justifyContent: 'space-between' },
  center: { alignItems: 'center', justifyContent: 'center' },
  /** In a wrapping row: side by side where there is room, and one under another where there is not. */
  share: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
