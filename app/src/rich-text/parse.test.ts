import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseRichText } from './parse';
import { plainTextOf } from './plain-text';

function valuesOf(field, node) {
  if (node === null || typeof node !== 'object') return [];
  return field in node ? [node[field]] : Object.values(node).flatMap((child) => valuesOf(field, child));
}
const formulasIn = (markdown, options) => valuesOf('tex', parseRichText(markdown, options));
const textIn = (markdown, options) => valuesOf('text', parseRichText(markdown, options)).join('');

describe('formulas', () => {
  test.each([
    ['in round brackets', 'So \\( k=\\frac{1}{3} \\) here.', ['k=\\frac{1}{3}']],
    ['in square brackets', 'First:\n\\[\nC=2\\pi r\n\\]\nNext.', ['C=2\\pi r']],
    ['that starts with a digit', 'Halve $2p=18$ by $2$.', ['2p=18', '2']],
    ['with spaces inside its dollars', 'Let $ y = mx + b $ and $ m $ be given.', ['y = mx + b', 'm']],
    ['that ends in a comma', 'Since $8/2 = 4,$ we stop.', ['8/2 = 4,']],
    ['beside a price', 'A pen is $4, so $p$ pens cost $4p$ dollars.', ['p', '4p']],
    ['in brackets after a price', 'Pay $4 ($c$).', ['c']],
    ['among Chinese words and a price', '单价$5，设数量为$n$。', ['n']],
    ['joined to a word', 'The $n$th square has 9 cm$^2$.', ['n', '^2']],
    ['with angle brackets', 'Keep \\(1<a<9\\) and \\(a>0\\).', ['1<a<9', 'a>0']],
    ['with bars in a table', '| A | B |\n|---|---|\n| $|z+1|$ | size |', ['|z+1|']],
    ['with a line that looks like a list item', '$$\na\n- b\n$$', ['a\n- b']],
    [
      'that is a bare environment',
      '\\begin{align*}a&=1\\\\b&=2\\end{align*}',
      ['\\begin{align*}a&=1\\\\b&=2\\end{align*}'],
    ],
    ['that is a bare box', 'She has \\boxed{\\frac{1}{2}} left.', ['\\boxed{\\frac{1}{2}}']],
    ['over several lines of a quote', '> $$\n> a+b\n> $$', ['a+b']],
    ['with blank lines inside', '$$\n\na+b\n\n$$', ['a+b']],
    ['in a math fence', '```math\nE=mc^2\n```', ['E=mc^2']],
    ['after dollars in code', 'Fix `$B$2`, then add $j$.', ['j']],
  ])('a formula %s is found', (_, markdown, formulas) => {
    expect(formulasIn(markdown)).toEqual(formulas);
  });

  test('double dollars inside a sentence stay in its line', () => {
    expect(valuesOf('display', parseRichText('Take $$a$$ and get\n$$b$$'))).toEqual([false, true]);
  });

  test('a code block keeps its dollars', () => {
    expect(parseRichText('```sh\necho $a$b\n```')).toEqual([{ type: 'code', text: 'echo $a$b' }]);
  });
});

describe('text', () => {
  test.each([
    'A pen costs $2 and a pad costs $6.',
    'From $5-$10, or $.50 each.',
    'Il paie 5 $ et 8 $ en tout.',
    'Custa R$ 5 ou R$ 8.',
    'It holds 2*3*7 or (a+b)*(a-b)*c cubes.',
    'In Python, 2**3 + 4**2.',
    '気温は10~15度で2~3日です。',
    'The ____ is red, and c__ and d__ are pets.',
    '________',
    ' 34\n+ 12',
    '    An indented line\n  and another',
    '<b>bold</b> <img src="x.png">',
    'Expand [x+1](x-2).',
    '> 5',
    '>',
  ])('%j stays as written', (markdown) => {
    expect(textIn(markdown)).toBe(markdown);
  });

  test('bold works around Japanese brackets', () => {
    const [paragraph] = parseRichText('これを**「光合成」**という。');
    expect(paragraph.children[1]).toEqual({ type: 'text', text: '「光合成」', marks: ['bold'] });
  });

  test('links and images leave only their words', () => {
    const tree = parseRichText('[Read](https://example.test/a) ![a map](https://example.test/b.png)');
    expect(tree).toEqual([
      { type: 'paragraph', children: [{ type: 'text', text: 'Read a map', marks: [] }] },
    ]);
  });

  test('list items keep the numbers that they were given', () => {
    expect(valuesOf('number', parseRichText('4) Add\n7) Halve'))).toEqual(['4)', '7)']);
  });

  test('reasoning before a lone closing think tag is hidden', () => {
    expect(textIn('Maybe guess.\n</think>\n\nAdd the sides.')).toBe('Add the sides.');
  });

  test('text survives any depth of quotes', () => {
    expect(textIn(`${'> '.repeat(500)}deep`)).toContain('deep');
  });
});

describe('streaming', () => {
  const streaming = { streaming: true };

  test('no markup shows at any point of a reply', () => {
    const reply = [
      '## The **idea**',
      'We know $r=\\frac{1}{2}$ and \\(s^2\\), so **both $r$ sides** are *equal* in `code`.',
      '$$\nV=\\pi r^{3}\n$$',
      '\\begin{align*}a&=\\sqrt{2}\\end{align*}',
      '| Form | Size |\n|---|---|\n| $|x|$ | **big** |',
      '- It is \\boxed{4}.',
    ].join('\n\n');
    for (let length = 0; length <= reply.length; length += 1) {
      expect(textIn(reply.slice(0, length), streaming)).not.toMatch(/[\\$*`|#^{]/);
    }
  });

  test('words in unfinished bold are bold at once', () => {
    const [paragraph] = parseRichText('**Key ste', streaming);
    expect(paragraph.children).toEqual([{ type: 'text', text: 'Key ste', marks: ['bold'] }]);
  });

  test('a price does not hold back the words after it', () => {
    expect(textIn('It costs $4, so we', streaming)).toBe('It costs $4, so we');
  });

  test('a formula that never closed shows once the stream is over', () => {
    expect(textIn('Then $$x^2')).toBe('Then $$x^2');
  });
});

describe('odd input', () => {
  const signs = [
    '$',
    '$$',
    '\\(',
    '\\)',
    '\\[',
    '\\begin{',
    '\\begin{cases}',
    '\\frac',
    '{',
    '}',
    '*',
    '_',
    '>',
    '- ',
    '|',
    '`',
    '![',
    '\n',
  ];

  test('generated text never throws', async () => {
    const text = fc.array(fc.oneof(fc.constantFrom(...signs), fc.string({ unit: 'binary' })), {
      size: 'medium',
    });
    await fc.assert(
      fc.property(text, fc.boolean(), (parts, streaming) => {
        expect(() => parseRichText(parts.join(''), { streaming })).not.toThrow();
      }),
      { numRuns: 1000 },
    );
  });

  test.each(signs)('thousands of %j never throw', (sign) => {
    expect(() => plainTextOf(`${sign.repeat(5000)}\n\n$$${sign.repeat(5000)}$$`)).not.toThrow();
  });
});
