import { useColorScheme, type TextStyle } from 'react-native';
import { palettes, type Colors } from './palettes';

export type { ColorName, Colors } from './palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 18, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Text follows the system's size up to 200%. */
export const MAX_TEXT_SCALE = 2;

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
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
