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

/** Apart from the rest of the theme, since the PDF and the build configuration cannot load React Native. */
export const palettes = { light, dark };
