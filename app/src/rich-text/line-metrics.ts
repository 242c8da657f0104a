import { Platform } from 'react-native';
import { TITLE_FONT } from '../ui/theme';
import type { Lettering } from './lettering';
import type { Drawing } from './typeset';

/** How far a typeface reaches above and below its baseline, in ems. */
interface Reach {
  ascent: number;
  descent: number;
}

// San Francisco's. Roboto's are within 0.03 of them.
const SYSTEM: Reach = { ascent: 0.952, descent: 0.241 };
const LITERATA: Reach = { ascent: 1.177, descent: 0.308 };

const reachOf = ({ fontFamily }: Lettering): Reach => (fontFamily === TITLE_FONT ? LITERATA : SYSTEM);

/** The line height that holds the whole formula. A phone centres letters in a line, and never grows one. */
export function lineHeightFor({ height, depth }: Drawing, lettering: Lettering): number {
  const { ascent, descent } = reachOf(lettering);
  const middle = (ascent - descent) / 2;
  return Math.ceil(2 * Math.max(height - depth - middle, depth + middle) * lettering.fontSize);
}

/**
 * How far the baseline lies above the bottom of a view inside text. Android stands the view on the baseline.
 * iOS raises the letters to centre them in the line, and places the view as if it had not.
 */
export function baselineRise(lettering: Lettering, lineHeight: number): number {
  if (Platform.OS !== 'ios') return 0;
  const { ascent, descent } = reachOf(lettering);
  return Math.max(0, (lineHeight - (ascent + descent) * lettering.fontSize) / 2);
}
