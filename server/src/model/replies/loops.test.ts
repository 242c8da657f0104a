import { expect, test } from 'vitest';
import { endsInLoop } from './loops';

const lines = (count, lineAt) => Array.from({ length: count }, (_, index) => lineAt(index + 1)).join('\n');

test.each([
  ['a repeated paragraph', `${lines(9, (n) => `Now we try ${n} instead.`)}\n`.repeat(5)],
  ['one step under ever higher numbers', lines(30, (n) => `Step ${n}: Simplify the equation.`)],
  ['endless new lines', '\n'.repeat(600)],
  ['endless lines to write on', '__________\n'.repeat(300)],
])('%s is a loop', (_, text) => {
  expect(endsInLoop(text)).toBe(true);
});

test.each([
  ['a times table', lines(60, (n) => `${n}. $7 \\times ${n} =$ ___`)],
  ['a numbered answer sheet', lines(50, (n) => `${n}. ______________`)],
  ['a refrain', 'Row, row, row your boat, gently down the stream.\n'.repeat(4)],
])('%s is no loop', (_, text) => {
  expect(endsInLoop(text)).toBe(false);
});
