import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { layout } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useColors, type ColorName } from './theme';

const KINDS = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'accent', ground: 'accentWash' },
  plain: { ink: 'accent', ground: null },
  danger: { ink: 'wrong', ground: null },
} satisfies Record<string, { ink: ColorName; ground: ColorName | null }>;

export interface ButtonProps {
  label: string;
  /** For a label that means little without what is around it. */
  spokenLabel?: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: ViewProps['style'];
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel = label, onPress, kind = 'primary', icon, busy, disabled, style } = props;
  const colors = useColors();
  const ink = disabled ? 'inkSoft' : KINDS[kind].ink;
  const ground = KINDS[kind].ground && (disabled ? 'well' : KINDS[kind].ground);
  return (
    <Tappable
      label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        layout.row,
        styles.button,
        ground && [styles.filled, { backgroundColor: colors[ground] }],
        style,
      ]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="label" color={ink} centered style={layout.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { gap: space.sm, padding: space.sm, borderRadius: radius.md },
  filled: { minHeight: 50, paddingHorizontal: space.lg },
});
