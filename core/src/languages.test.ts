import { expect, test } from 'vitest';
import { closestLanguage } from './languages';

test.each([
  [['de-AT'], 'de'],
  [['PT_pt'], 'pt-BR'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['sv', 'fr-CA', 'en'], 'fr'],
  [['sv'], 'en'],
])('someone who speaks %j gets %s', (tags, language) => {
  expect(closestLanguage(tags)).toBe(language);
});
