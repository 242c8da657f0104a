import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateTokens, fitTexts } from './budget';

const texts = fc.array(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }));

test('fitted texts never pass their room', async () => {
  await fc.assert(
    fc.property(texts, fc.nat(500), (all, room) => {
      expect(sumBy(fitTexts(all, room), estimateTokens)).toBeLessThanOrEqual(room);
    }),
  );
});

test('texts that fit are unchanged', async () => {
  await fc.assert(
    fc.property(texts, (all) => {
      expect(fitTexts(all, sumBy(all, estimateTokens))).toEqual(all);
    }),
  );
});

test('a short text stays whole beside a long one', () => {
  expect(fitTexts(['word '.repeat(500), 'Why?'], 50)).toEqual([expect.stringMatching(/\[…\]$/), 'Why?']);
});
