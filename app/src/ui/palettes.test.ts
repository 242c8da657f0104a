import { describe, expect, test } from 'vitest';
import { palettes } from './palettes';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: string[]) {
  const lights = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...lights) / Math.min(...lights);
}

const GROUNDS = ['paper', 'sheet', 'well', 'accentWash', 'rightWash', 'wrongWash'];

describe.each(Object.entries(palettes))('in %s', (_name, colors) => {
  test.each(['ink', 'inkSoft', 'accent', 'right', 'wrong'])(
    '%s text has a contrast of 4.5 on every ground',
    (ink) => {
      expect(GROUNDS.filter((ground) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
    },
  );

  test("a button's label has a contrast of 4.5", () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThan(4.5);
  });
});
