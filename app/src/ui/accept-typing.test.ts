import { countCharacters } from '@homework/core';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { acceptTyping } from './accept-typing';

test('typing stops at the limit', () => {
  expect(acceptTyping('abcde', 'abcdef', 5)).toBe('abcde');
});

test('an emoji of many code points is one character, and stays whole', () => {
  expect(acceptTyping('abcd', 'abcd🧑🏾‍🏫', 5)).toBe('abcd🧑🏾‍🏫');
});

test('a paste in the middle is cut, and the end of the text is kept', () => {
  expect(acceptTyping('a?', 'a123456?', 5)).toBe('a123?');
});

test.each([
  ['pinyin', '求三角', "求三角han'shu"],
  ['hiragana', '三角の', '三角のめんせき'],
])('unconverted %s may pass the limit', (_name, before, composing) => {
  expect(acceptTyping(before, composing, 5)).toBe(composing);
});

test('converted text is held to the limit', () => {
  expect(acceptTyping("求三角han'shu'zhi", '求三角函数值', 5)).toBe('求三角函数');
});

test('no insertion passes the limit or removes what was there', async () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', 'é', '👍🏽'), maxLength: 5 });
  await fc.assert(
    fc.property(text, text, text, (start, end, typed) => {
      const accepted = acceptTyping(start + end, start + typed + typed + end, 10);
      expect(countCharacters(accepted)).toBeLessThanOrEqual(10);
      expect(accepted).toMatch(new RegExp([...(start + end)].join('.*'), 'u'));
    }),
  );
});
