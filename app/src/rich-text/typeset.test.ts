import { expect, test } from 'vitest';
import { typeset } from './typeset';

const inline = (tex) => typeset({ tex, display: false });

test.each([
  '\\ce{CH4 + 2O2 -> CO2 + 2H2O}',
  '7\\equiv 2\\pmod{5}',
  'a=b\\tag{1}',
  '\\begin{dcases}a\\\\b\\end{dcases}',
  '\\cancel{3}\\cdot 20\\degree',
  '9.8\\text{ m/s^2}',
  '\\text{R&D costs $5}',
  '3+___=7',
  '3€+\\text{2 €}',
])('%s is typeset', (tex) => {
  expect(inline(tex).svg).toContain('<path');
});

test('Japanese in a formula is drawn as text', () => {
  expect(inline('\\text{速}').svg).toContain('>速</text>');
});

test('a fraction hangs lower than a letter', () => {
  expect(inline('\\frac{1}{2}').depth).toBeGreaterThan(inline('x').depth + 0.3);
});

test('the rules of an array have a width', () => {
  expect(inline('\\begin{array}{c|c}a&b\\end{array}').svg).toMatch(/<line[^>]* stroke-width="70"/);
});

test('a long brace has no inner svg', () => {
  expect(inline('\\underbrace{a+b+c+d+e}').svg.match(/<svg/g)).toHaveLength(1);
});

test('a percent sign hides nothing', () => {
  expect(inline('25% + 5')).toEqual(inline('25\\% + 5'));
});

test('lines outside an environment are stacked', () => {
  expect(inline('a=1\\\\b=2').height).toBeGreaterThan(2 * inline('a=1').height);
});

test('boxed words keep their spaces', () => {
  expect(inline('\\boxed{3 apples}')).toEqual(inline('\\boxed{\\text{3 apples}}'));
});

test('bad TeX has no drawing', () => {
  expect(inline('\\frac{1}{')).toBeNull();
});

test.each(['\\def\\pi{3}', '\\renewcommand{\\pi}{3}', '\\DeclareMathOperator{\\pi}{three}'])(
  '%s does not reach the next formula',
  (definition) => {
    const before = inline('\\pi');
    inline(definition);
    const uncached = `\\pi${' '.repeat(definition.length)}`;
    expect(inline(uncached)).toEqual(before);
  },
);

test.each([
  ['a macro that calls itself', '\\def\\a{\\a\\a}\\a'],
  ['a command that doubles at each level', `${'\\pmb{'.repeat(40)}x${'}'.repeat(40)}`],
  ['a rule the size of a field', '\\rule{9999em}{9999em}'],
  ['a link', '\\href{https://example.test}{x}'],
])('%s is refused', (_, tex) => {
  expect(inline(tex)).toBeNull();
});

test('a huge count of columns is ignored', () => {
  expect(inline('\\begin{alignat}{99999}a&=b\\end{alignat}')).toEqual(
    inline('\\begin{aligned}a&=b\\end{aligned}'),
  );
});

test('no address reaches a drawing', () => {
  const tex = '\\mmlToken{mi}[href="https://example.test",mathcolor="url(https://example.test)"]{x}';
  expect(inline(tex).svg).not.toContain('example.test');
});

test('a formula is typeset once', () => {
  expect(inline('q+1')).toBe(inline('q+1'));
});

test('the cache lets go of formulas that are long unused', () => {
  const first = inline('q+2');
  for (let number = 0; number < 600; number += 1) inline(String(number));
  expect(inline('q+2')).not.toBe(first);
});
