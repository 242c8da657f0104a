import { expect, test } from 'vitest';
import { areTwins, isSound, tidyQuestion } from './question-checks';

const question = {
  kind: 'mcq',
  prompt: 'Which organ pumps blood?',
  options: ['Heart', 'Lung', 'Skin', 'Brain'],
  correctIndex: 0,
  modelAnswer: 'Heart',
  reason: 'It is a muscle.',
};

test.each([
  ['an answer that is no option', { modelAnswer: 'Liver' }],
  ['three options', { options: ['Heart', 'Lung', 'Skin'] }],
  ['options that differ in case and spaces', { options: ['Heart', 'Lung', ' heart ', 'Skin'] }],
  ['one number in two forms', { options: ['0.5', '$\\frac{1}{2}$', '2', '5'], modelAnswer: '0.5' }],
  ['an empty option', { options: ['Heart', 'Lung', ' ', 'Skin'] }],
  ['an option too long to send back', { options: ['Heart', 'Lung', 'Skin', 'x'.repeat(501)] }],
  ['no reason', { reason: ' ' }],
])('a question with %s is unsound', (_, changes) => {
  expect(isSound(tidyQuestion({ ...question, ...changes }))).toBe(false);
});

test.each([[['$CO$', '$Co$', 'C', 'O']], [['AA', 'Aa', 'aa', 'A']], [['$\\Delta$', '$\\delta$', 'd', 'D']]])(
  'the symbols %j are different options',
  (options) => {
    expect(isSound({ ...question, options, modelAnswer: options[0] })).toBe(true);
  },
);

test('letters before the options are dropped', () => {
  const lettered = {
    ...question,
    options: ['A) Heart', 'B) Lung', 'C) Skin', 'D) Brain'],
    modelAnswer: 'A) Heart',
  };
  expect(tidyQuestion(lettered)).toEqual(question);
});

test.each([
  ['Which organ pumps blood at rest?', 'At rest, which organ pumps blood?', true],
  ['血液を送る器官はどれですか。', 'どれが血液を送る器官ですか。', true],
  ['Solve $2x = 8$.', 'Solve $3x = 12$.', false],
  ['Which organ pumps blood?', 'What does an ECG record?', false],
])('with one answer, "%s" and "%s" are twins: %s', (first, second, twins) => {
  expect(areTwins({ ...question, prompt: first }, { ...question, prompt: second })).toBe(twins);
});

test.each([1, 4, null])('the key %s, which disagrees with the answer, is pointed at it', (correctIndex) => {
  expect(tidyQuestion({ ...question, correctIndex })).toEqual(question);
});
