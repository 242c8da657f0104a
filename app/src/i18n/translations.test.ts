import { Language } from '@homework/core';
import { flattenObject, mapValues, pickBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { i18n } from './i18n';
import { TRANSLATIONS } from './translations';

const textsOf = (language: Language): Record<string, string> => flattenObject(TRANSLATIONS[language]);

const placeholdersOf = (language: Language) =>
  mapValues(textsOf(language), (text) => (text.match(/{{.*?}}/g) ?? []).sort());

test.each(Language.exclude(['en']).options)('%s has the same placeholders as English', (language) => {
  // English may have more keys, since a language with one plural form has no `_one`.
  expect(placeholdersOf('en')).toMatchObject(placeholdersOf(language));
});

test.each(Language.options)('%s has no empty text', (language) => {
  expect(pickBy(textsOf(language), (text) => text.trim() === '')).toEqual({});
});

test.each(Language.options)("an empty book's hint in %s quotes the save button's label", (language) => {
  const { book, books } = TRANSLATIONS[language];

  expect(book.emptyHint).toContain(books.saveTo);
});

test.each([
  ['en', 0, '0 pages'],
  ['en', 1, '1 page'],
  ['es', 1, '1 página'],
  ['es', 2, '2 páginas'],
  ['fr', 0, '0 page'],
  ['fr', 2, '2 pages'],
  ['de', 0, '0 Seiten'],
  ['de', 1, '1 Seite'],
  ['pt-BR', 1, '1 página'],
  ['pt-BR', 2, '2 páginas'],
  ['ja', 1, '1ページ'],
  ['ja', 2, '2ページ'],
  ['ko', 1, '1페이지'],
  ['zh-Hans', 1, '1页'],
])('%s writes a page count of %i as "%s"', (lng, count, text) => {
  expect(i18n.t('books.pages', { lng, count })).toBe(text);
});
