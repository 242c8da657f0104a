import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterAnswer, offersMemorized, scoreOf } from './quiz-rules';

const unanswered = { userAnswer: null, correct: null, feedback: '', retry: null, reason: 'Half of 8 is 4.' };
const choice = { ...unanswered, kind: 'mcq', options: ['2', '4', '6', '16'], correctIndex: 1 };
const written = { ...unanswered, kind: 'written', options: [], correctIndex: null };

const answer = (text, isRetry = false, minute = 0) => ({
  answer: text,
  isRetry,
  at: new Date(minute * 60_000).toISOString(),
});
const marked = (...results) => results.map((correct) => ({ ...choice, correct }));
const anyAnswer = fc
  .tuple(fc.constantFrom(...choice.options), fc.boolean(), fc.nat(50))
  .map((parts) => answer(...parts));

test('multiple choice is graded at once, with the reason', () => {
  expect(afterAnswer(choice, answer('4'))).toMatchObject({ correct: true, feedback: choice.reason });
});

test('a written answer awaits grading', () => {
  expect(afterAnswer(written, answer('four'))).toMatchObject({ userAnswer: 'four', correct: null });
});

test('nothing changes a first attempt', async () => {
  const missed = afterAnswer(choice, answer('16'));
  await fc.assert(
    fc.property(fc.array(anyAnswer), (answers) => {
      expect(answers.reduce(afterAnswer, missed)).toMatchObject({ userAnswer: '16', correct: false });
    }),
  );
});

test('answers that arrive twice count once', async () => {
  await fc.assert(
    fc.property(fc.array(anyAnswer), (answers) => {
      expect([...answers, ...answers].reduce(afterAnswer, choice)).toEqual(
        answers.reduce(afterAnswer, choice),
      );
    }),
  );
});

test('the latest retry stands, whichever arrives last', () => {
  const retries = [answer('4', true, 9), answer('6', true, 3)];
  expect(retries.reduce(afterAnswer, choice).retry.userAnswer).toBe('4');
});

test('the score counts right first attempts', () => {
  expect(scoreOf(marked(true, false, true, true, false))).toBe(3);
});

test('there is no score while an answer awaits grading', () => {
  expect(scoreOf(marked(true, true, true, true, null))).toBeNull();
});

test('the memorized mark is offered from four right of five', async () => {
  await fc.assert(
    fc.property(fc.array(fc.constantFrom(true, false, null), { minLength: 5, maxLength: 5 }), (results) => {
      expect(offersMemorized(marked(...results))).toBe(results.filter(Boolean).length >= 4);
    }),
  );
});
