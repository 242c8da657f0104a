import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { textStyles, type TextVariant } from './theme';

// The title typeface lacks their scripts, and would set only the digits of a title.
const IN_SYSTEM_FACE = ['ja', 'ko', 'zh-Hans'];

export function useTextStyle(variant: TextVariant): TextStyle {
  const { language } = useTranslation().i18n;
  const { fontFamily, ...sizes }: TextStyle = textStyles[variant];
  return fontFamily && IN_SYSTEM_FACE.includes(language)
    ? { ...sizes, fontWeight: '700' }
    : textStyles[variant];
}
