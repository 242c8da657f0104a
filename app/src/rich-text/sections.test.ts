import { expect, test } from 'vitest';
import { splitSections } from './sections';

test('headings, paragraphs and outermost items each start a section', () => {
  expect(splitSections('# Plan\n\nFirst.\n1. Add\n2. Halve')).toEqual([
    '# Plan',
    'First.',
    '1. Add',
    '2. Halve',
  ]);
});

test.each([
  ['a code block', '```\na\n\n- b\n```'],
  ['a formula', '\\[\na\n\n- b\n\\]'],
  ['an item with its own paragraphs', '1. Add\n\n   Then check.\n   - twice'],
  ['a sum in columns', '34\n+ 12'],
])('%s is not split', (_, markdown) => {
  expect(splitSections(markdown)).toEqual([markdown]);
});
