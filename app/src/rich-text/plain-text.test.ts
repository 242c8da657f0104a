import { expect, test } from 'vitest';
import { plainTextOf } from './plain-text';

test('markup is dropped and lines are joined', () => {
  expect(plainTextOf('## Plan\n\n1. **Add** it\n2. Halve `it`')).toBe('Plan 1. Add it 2. Halve it');
});

test('a table is read row by row', () => {
  expect(plainTextOf('| x | y |\n|---|---|\n| 1 | 2 |')).toBe('x, y; 1, 2');
});

test.each([
  ['\\frac{7}{2}', '7/2'],
  ['\\frac{a+1}{2b}', '(a+1)/(2b)'],
  ['2\\frac12', '2 1/2'],
  ['x^2+a_{10}', 'x²+a₁₀'],
  ['e^{2x}', 'e^(2x)'],
  ['\\sqrt{49}', '√(49)'],
  ['\\sqrt[3]{8}', '³√(8)'],
  ['90^\\circ', '90°'],
  ['\\left(3\\times\\pi\\right)', '(3×π)'],
  ['2\\sin x', '2 sin x'],
  ['a\\not=b', 'a≠b'],
  ['5\\,\\text{cm}', '5 cm'],
  ['\\begin{cases}a=1\\\\b=2\\end{cases}', 'a=1; b=2'],
  ['\\ce{2H2 + O2 -> 2H2O}', '2H₂ + O₂ → 2H₂O'],
])('%s reads as %s', (tex, readable) => {
  expect(plainTextOf(`$${tex}$`)).toBe(readable);
});
