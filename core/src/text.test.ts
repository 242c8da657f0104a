import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { learnerText } from './fields';
import { clipToCharacters, countCharacters, foldForSearch } from './text';

const anyCharacters = fc.array(
  fc.constantFrom('a', 'e\u0301', '語', '한'.normalize('NFD'), '👨‍👩‍👧', '👍🏾', '🇧🇷', '𝑥'),
);

test('what a person sees as one character counts as one', async () => {
  await fc.assert(
    fc.property(anyCharacters, (characters) => {
      expect(countCharacters(characters.join(''))).toBe(characters.length);
    }),
  );
});

test('clipping keeps whole characters', async () => {
  await fc.assert(
    fc.property(anyCharacters, fc.nat(12), (characters, limit) => {
      expect(clipToCharacters(characters.join(''), limit)).toBe(characters.slice(0, limit).join(''));
    }),
  );
});

test('a text field accepts exactly what the counter allows', async () => {
  await fc.assert(
    fc.property(anyCharacters, fc.nat(12), (characters, limit) => {
      expect(learnerText(limit).safeParse(characters.join('')).success).toBe(characters.length <= limit);
    }),
  );
});

test.each([
  ['NUL', 'a\0b'],
  ['half an emoji', 'a\ud83d'],
])('a text field refuses %s', (_, text) => {
  expect(learnerText(10).safeParse(text).success).toBe(false);
});

test.each([
  ['ÉQUATION', 'equation'],
  ['Größe', 'grosse'],
  ['ＡＢＣ１２', 'abc12'],
  ['  two\n words ', 'two words'],
  ['ｶﾞｽ', 'ガス'],
  ['방정식', '방정식'],
])('%j is searched as %j', (text, folded) => {
  expect(foldForSearch(text)).toBe(folded);
});
