import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_TEXT_SCALE, useColors, type ColorName, type TextVariant } from './theme';
import { useTextStyle } from './use-text-style';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centered, style, ...rest }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[useTextStyle(variant), { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
