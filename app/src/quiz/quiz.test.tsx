import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { answerQuestion, takeQuiz } from '../../../test/screens/quiz-steps';
import { aLearner, server } from '../../../test/screens/server';
import { fill, goBack, openAppAs, openResultAs, query, tap } from '../../../test/screens/steps';

async function answerFirst(count: number) {
  for (let number = 1; number <= count; number += 1) {
    await answerQuestion(number);
    await tap('Next');
  }
}

test('multiple choice is graded on the phone, with the reason', async () => {
  const { phone } = await openResultAs(await aLearner());
  await tap('Quiz');
  await screen.findByText('Question 1 of 5');
  phone.setOnline(false);
  await answerQuestion(1, 'wrongly');
  expect(await screen.findByText('Incorrect')).toBeOnTheScreen();
  expect(screen.getByText(/so it is the first thing to undo/)).toBeOnTheScreen();
});

test('a screen reader hears the feedback', async () => {
  await openResultAs(await aLearner());
  await tap('Quiz');
  await answerQuestion(1);
  await screen.findByText('Correct');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Correct. Adding 7 was/),
  );
});

test('a written answer given offline awaits grading until the phone is online', async () => {
  const { phone } = await openResultAs(await aLearner());
  await tap('Quiz');
  await answerFirst(3);
  phone.setOnline(false);
  await answerQuestion(4);
  expect(await screen.findByText('Awaiting grading')).toBeOnTheScreen();
  phone.setOnline(true);
  expect(await screen.findByText('Correct')).toBeOnTheScreen();
});

test('the server is not asked for a grade while the answer has not reached it', async () => {
  const learner = await aLearner();
  await learner.quiz((await learner.explain({ typedText: 'Tides' })).id);
  const phone = await openAppAs(learner, { loses: { requests: /grade$/ } });
  await tap('Tides');
  await tap('Quiz');
  await answerFirst(3);
  await answerQuestion(4);
  await screen.findByText('Awaiting grading');
  phone.calls.length = 0;
  await waitFor(() => expect(phone.calls).toContain('GET /sync'));
  expect(phone.calls.filter((call) => call.endsWith('/quiz'))).toEqual([]);
});

test('leaving a half-typed answer asks first', async () => {
  await openResultAs(await aLearner());
  await tap('Quiz');
  await answerFirst(3);
  await fill('Your answer', 'Add 4, then');
  await goBack();
  expect(await screen.findByText('Leave without sending?')).toBeOnTheScreen();
});

test('a half-finished quiz resumes after a restart with no network', async () => {
  const learner = await aLearner();
  await learner.quiz((await learner.explain({ typedText: 'Tides' })).id);
  const phone = await openAppAs(learner);
  await tap('Tides');
  phone.setOnline(false);
  await tap('Quiz');
  await answerFirst(2);

  await phone.restartApp();
  await tap('Tides');
  await tap('Quiz');
  expect(await screen.findByText('Question 3 of 5')).toBeOnTheScreen();
});

test('three of five does not offer the memorized mark', async () => {
  await openResultAs(await aLearner());
  await takeQuiz([1, 5]);
  await screen.findByText('3 of 5 correct');
  expect(query('Mark memorized')).not.toBeOnTheScreen();
});

test('retrying the wrong ones asks only those, and leaves the score', async () => {
  await openResultAs(await aLearner());
  await takeQuiz([4]);
  await tap('Retry wrong ones');
  await answerQuestion(4);
  await tap('See score');
  expect(await screen.findByText('On retry: Correct')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5 correct')).toBeOnTheScreen();
});

test('a completed quiz is reported', async () => {
  const learner = await aLearner();
  await openResultAs(learner);
  await takeQuiz([]);
  await waitFor(async () => expect(await server.eventsOf(learner.userId)).toEqual(['quiz_completed']));
});

test('a quiz that the model fails to write says Busy, and can be asked for again', async () => {
  await server.modelFails('quiz');
  await openResultAs(await aLearner());
  await tap('Quiz');
  await screen.findByText('Busy, try again shortly');
  await server.modelRecovers();
  await tap('Try again');
  expect(await screen.findByText('Question 1 of 5')).toBeOnTheScreen();
});
