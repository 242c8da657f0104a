import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseProblemIndex, splitProblems } from './problems';

const labelsOf = (page) =>
  splitProblems(page)
    .map(({ label }) => label)
    .join(' ');

test('a problem has its label, and its text up to the next label', () => {
  expect(splitProblems('Sums\n1. $4 + 5$\n> 9\n\n2. $6 + 7$')).toEqual([
    { label: '1', text: '$4 + 5$\n> 9' },
    { label: '2', text: '$6 + 7$' },
  ]);
});

test.each([
  ['1) 4 + 5\n2) 6 + 7', '1 2'],
  ['(1) 4 + 5\n(2) 6 + 7', '1 2'],
  ['a) 4 + 5\nb) 6 + 7', 'a b'],
  ['Name: ___ Date: ___\nSolve:\na) $2x = 4$\nb) $3x = 9$', 'a b'],
  ['Solve:\na) $2x = 4$\nb) $3x = 9$', 'a b'],
  ['Fractions homework\na) 1/2 + 1/4\nb) 2/3 + 1/6', 'a b'],
  ['## Exercise 3\nAdd.\n## Exercise 4: Halve.', '3 4'],
  ['**1.** Add.\n**2.** Halve.', '1 2'],
  ['- 1. Add.\n- 2. Halve.', '1 2'],
  ['  7. Add.\r\n  8. Halve.', '7 8'],
  ['Exercice n°1\n1. Lis.\n2. Écris.\nExercice n°2\n1. Compte.', '1 2'],
  ['Exercise 5\n1. 4 + 5\n2. 6 + 7\n3. 8 + 9', '1 2 3'],
  ['問1 面積を求めよ。\n問2 体積を求めよ。', '1 2'],
  ['第1题 求面积。第2题 求体积。', '1 2'],
  ['次の計算をしなさい。\n① 4+5　② 6+7　③ 8+9', '1 2 3'],
  ['１．４＋５\n２．６＋７', '1 2'],
  ['（１）４＋５\n（２）６＋７', '1 2'],
  ['1. 4 + 5   2. 6 + 7   3. 8 + 9', '1 2 3'],
  ['Work out: 1. 4 + 5 2. 6 + 7 3. 8 + 9', '1 2 3'],
  ['1. 4 + 5   3. 8 + 9\n2. 6 + 7   4. 1 + 1', '1 3 2 4'],
  ['| 1. 4 + 5 | 2. 6 + 7 |\n|---|---|\n| 3. 8 + 9 | 4. 1 + 1 |', '1 2 3 4'],
  ['1. Which is a gas?\na) Iron\nb) Neon\n2. Which is a metal?\na) Tin\nb) Salt', '1 2'],
  ['1. Tom has 2. Ann has 3. How many in all?\n2. Halve 8.', '1 2'],
  ['1) Expand 3(x + 2) and (x + 3) fully\n2) Halve 8', '1 2'],
  ['Choose the right word.\n1. She ___ (go/goes) home.\n2. We ___ (is/are) late.', '1 2'],
  ['Can you solve these?\n1. $2x = 4$\n2. $3x = 9$', '1 2'],
])('%j has the problems %s', (page, labels) => {
  expect(labelsOf(page)).toBe(labels);
});

test.each([
  ['one problem', '1. Halve 8.'],
  ['prose', 'The war ended in 1918. Peace came in 1919. It held for 20. Then it broke.'],
  ['decimals', '1.5 + 2\n2.5 + 3'],
  ['lettered options', 'Which is a gas?\nA) Iron\nB) Neon\nC) Tin\nD) Salt'],
  ['options that end a sentence', 'Plants make food by\na. breathing\nb. photosynthesis\nc. drinking'],
  ['options after a long stem', 'A plant needs all of these, except\nA) light\nB) water\nC) sand'],
  ['numbered options', 'Which number is prime?\n1) 4\n2) 6\n3) 7\n4) 9'],
  ['circled options', '3. 다음 중 소수인 것은?\n① 4 ② 6 ③ 7 ④ 9 ⑤ 10'],
  ['the parts of one problem', '4. A tank holds 60 litres.\n(a) How much is half?\n(b) How much is a third?'],
  ['the parts of an unnumbered problem', 'Let $f(x) = x^2$.\n(1) Find $f(3)$.\n(2) Solve $f(x) = 4$.'],
  ["the learner's numbered working", 'Solve $2x + 3 = 11$.\n> 1. $2x = 8$\n> 2. $x = 4$'],
  ['initials', 'A. Lincoln spoke first.\nJ. Davis replied.'],
])('a page of %s is not split', (_, page) => {
  expect(splitProblems(page)).toEqual([]);
});

test('a numbered list of sums is split into exactly those sums', async () => {
  const sums = fc.array(
    fc.tuple(fc.nat(99), fc.nat(99)).map(([a, b]) => `(${a} + ${b}) × 2`),
    { minLength: 2, maxLength: 30 },
  );
  await fc.assert(
    fc.property(sums, fc.constantFrom('.', ')'), fc.constantFrom('\n', '\n\n', '   '), (texts, mark, gap) => {
      const page = texts.map((text, index) => `${index + 1}${mark} ${text}`).join(gap);
      expect(splitProblems(page).map(({ text }) => text)).toEqual(texts);
    }),
  );
});

const labelled = (labels) => [...labels].map((label) => ({ label, text: 'Halve 8.' }));

test.each([
  '3',
  '#3',
  '③',
  'Q3',
  'I did 2 already, help with number 3',
  'stuck on 3.',
  'the third one',
  'the 3rd',
  'el ejercicio 3',
  'la troisième',
  'Aufgabe 3 bitte',
  'questão 3',
  '問３がわかりません',
  '3번 문제',
  '第三题',
  '第3题',
])('the note "%s" names the third problem', (note) => {
  expect(chooseProblemIndex(labelled('1234'), note)).toBe(2);
});

test.each(['c', 'C)', 'I need a hand with part c', 'help with c', 'the last one'])(
  'the note "%s" names problem c',
  (note) => {
    expect(chooseProblemIndex(labelled('abc'), note)).toBe(2);
  },
);

test.each(['', 'why is x = 3?', 'is 2 + 2 the start?', 'what is 3/4', 'number 9'])(
  'the note "%s" leaves the first problem',
  (note) => {
    expect(chooseProblemIndex(labelled('1234'), note)).toBe(0);
  },
);

test('a Chinese numeral past ten names its problem', () => {
  expect(chooseProblemIndex(labelled(['2', '10', '12']), '第十二题')).toBe(2);
});

test('a note names a problem by its label, not by its place', () => {
  expect(chooseProblemIndex(labelled('234'), 'number 3')).toBe(1);
});

test('a page without problems has no chosen one', () => {
  expect(chooseProblemIndex([], 'number 3')).toBeNull();
});

test.each([
  ['a heading', '## Part B'],
  ['the next photo', '---\n\nSheet two'],
])('a problem does not run on into %s', (_name, between) => {
  const problems = splitProblems(`1. x + 1 = 2\n2. x + 2 = 5\n\n${between}\n\n3. x + 3 = 9`);
  expect(problems[1].text).toBe('x + 2 = 5');
});
