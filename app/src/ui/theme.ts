import { useColorScheme, type TextStyle } from 'react-native';

const light = {
  /** The page behind everything. */
  paper: '#FAF5EA',
  /** Cards, fields and bars that lie on the paper. */
  sheet: '#FFFDF8',
  /** Tracks, code and table heads that sink into it. */
  well: '#F0E9D9',
  rule: '#E2D9C5',
  /** The edge of a control, which must stand out more than a rule. */
  outline: '#8C8471',
  ink: '#22252E',
  inkSoft: '#5F5C55',
  accent: '#2447B2',
  accentWash: '#E4E8F6',
  onAccent: '#FFFFFF',
  right: '#1E6B3C',
  rightWash: '#E1EFDF',
  wrong: '#AE2A22',
  wrongWash: '#F9E4DD',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  paper: '#191815',
  sheet: '#24221E',
  well: '#2E2C26',
  rule: '#3B382F',
  outline: '#847E6F',
  ink: '#F1EBDD',
  inkSoft: '#B3AC9C',
  accent: '#A4B9FF',
  accentWash: '#272E47',
  onAccent: '#121A38',
  right: '#8AD3A0',
  rightWash: '#1F3226',
  wrong: '#FFA69C',
  wrongWash: '#3E2420',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 18, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const TITLE_FONT = 'Literata_600SemiBold';

export const textStyles = {
  display: { fontFamily: TITLE_FONT, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: TITLE_FONT, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: TITLE_FONT, fontSize: 18, lineHeight: 26 },
  body: { fontSize: 17, lineHeight: 26 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  smallLabel: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}
