import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { palettes } from '../ui/palettes';
import { textStyles, type TextVariant } from '../ui/theme';

interface Setting {
  variant: TextVariant;
  color: string;
  /** The system's text size, where 1 is the default. */
  fontScale: number;
}

export type Lettering = TextStyle & { fontSize: number; lineHeight: number; color: string };

const SettingContext = createContext<Setting>({ variant: 'body', color: palettes.light.ink, fontScale: 1 });

/** Sets how the text and formulas inside it are written. What is left out stays as it is outside. */
export function LetteringProvider(props: Partial<Setting> & { children: ReactNode }): ReactElement {
  const { variant, color, fontScale, children } = { ...use(SettingContext), ...props };
  const setting = useMemo(() => ({ variant, color, fontScale }), [variant, color, fontScale]);
  return <SettingContext value={setting}>{children}</SettingContext>;
}

/** The style of the text here, with the system's text size already applied. */
export function useLettering(): Lettering {
  const { variant, color, fontScale } = use(SettingContext);
  const style = textStyles[variant];
  return { ...style, color, fontSize: style.fontSize * fontScale, lineHeight: style.lineHeight * fontScale };
}

/**
 * Text that follows the system's text size by the same factor as formulas do. Android's own scaling
 * grows tall lines less than small letters, so their formulas would no longer fit.
 */
export function Letters({ style, ...props }: TextProps): ReactElement {
  return <Text allowFontScaling={false} style={[useLettering(), style]} {...props} />;
}

export function codeStyle({ fontSize }: Lettering): TextStyle {
  return { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: fontSize * 0.88 };
}
