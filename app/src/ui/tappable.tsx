import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type Role, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  role?: Role;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, role = 'button', style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
