import { expect, test } from 'vitest';
import { parseRichText } from './parse';
import { splitRows } from './rows';

test('a formula on its own line keeps the full stop after it', () => {
  const [{ children }] = parseRichText('So $a=1$. Next');
  expect(splitRows(children, () => true)).toMatchObject([
    { inlines: [{ text: 'So' }] },
    { formula: { tex: 'a=1' }, punctuation: '.' },
    { inlines: [{ text: 'Next' }] },
  ]);
});
