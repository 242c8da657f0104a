import { expect, test } from 'vitest';
import { splitSections } from './sections';

const stretchesOf = (markdown) => splitSections(markdown).map((section) => section.markdown);
const longLine = 'and so on '.repeat(30).trim();

test('headings, paragraphs and outermost items each start a section', () => {
  expect(stretchesOf('# Plan\n\nFirst.\n1. Add\n2. Halve')).toEqual([
    '# Plan',
    'First.',
    '1. Add',
    '2. Halve',
  ]);
});

test('a long paragraph is split between its lines', () => {
  expect(splitSections(`${longLine}\nDone.`)[1]).toEqual({ markdown: 'Done.', follows: 'line' });
});

test.each([
  ['a code block', '```\na\n\n- b\n```'],
  ['a formula', '\\[\na\n\n- b\n\\]'],
  ['an item with its own paragraphs', '1. Add\n\n   Then check.\n   - twice'],
  ['a sum in columns', '34\n+ 12'],
  ['a long table', `a | b\n--|--\n${longLine} | c\nd | e`],
])('%s is not split', (_, markdown) => {
  expect(stretchesOf(markdown)).toEqual([markdown]);
});
