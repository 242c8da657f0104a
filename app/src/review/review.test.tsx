import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { aBookOf, dateInDays, explainAll, markDaysAgo, topics } from '../../../test/screens/given';
import { answerQuestion } from '../../../test/screens/quiz-steps';
import { aLearner, server } from '../../../test/screens/server';
import {
  find,
  goBack,
  openAppAs,
  openResultAs,
  openTab,
  query,
  tap,
  tapDay,
} from '../../../test/screens/steps';

async function aLearnerWithDue(titles: string[]) {
  const learner = await aLearner({ premium: true });
  const explanations = await explainAll(learner, titles);
  await Promise.all(explanations.map(({ id }) => markDaysAgo(learner, id, 3)));
  const quizzes = await Promise.all(explanations.map(({ id }) => learner.quiz(id)));
  return { learner, quizzes };
}

test("after today's mark its button shows it as done", async () => {
  await openResultAs(await aLearner());
  await tap('Mark read');
  expect(await find('Read today')).toBeDisabled();
});

test('a mark made offline reaches the server once, with its own date, after a restart days later', async () => {
  const learner = await aLearner();
  const { phone } = await openResultAs(learner);
  phone.setOnline(false);
  await tap('Mark memorized');
  phone.clock.advance({ days: 2 });
  await phone.restartApp();
  await find('Due today: 1');

  phone.setOnline(true);
  const marks = [{ kind: 'memorized', localDate: dateInDays(0) }];
  await waitFor(async () => expect(await learner.get('/sync')).toMatchObject({ marks }));
});

test('a past day lists its marks, and each opens its Result', async () => {
  await openAppAs((await aLearnerWithDue(['Tides'])).learner);
  await openTab('Review');
  await tapDay(dateInDays(-3));
  await tap('Tides, Read');
  expect(await find('Show answer')).toBeOnTheScreen();
});

test('an overdue Result is due today, not on a day that has passed', async () => {
  await openAppAs((await aLearnerWithDue(['Tides'])).learner);
  await tap('Tides');
  await find('Mark read');
  expect(screen.getByText('Due today')).toBeOnTheScreen();
});

test('the progress record adds up every mark', async () => {
  const { learner, quizzes } = await aLearnerWithDue(['Tides', 'Magnets']);
  await markDaysAgo(learner, quizzes[0].explanationId, 100, 'memorized');
  await openAppAs(learner);
  await openTab('Review');
  expect(await screen.findByLabelText('Read: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Memorized: 1')).toBeOnTheScreen();
});

test('a sitting asks before it offers the marks, with no network', async () => {
  const phone = await openAppAs((await aLearnerWithDue(['Tides'])).learner);
  await find('Due today: 1');
  phone.setOnline(false);
  await tap('Due today: 1');
  await screen.findByText(/why must each step/);
  expect(query('Mark memorized')).not.toBeOnTheScreen();

  await answerQuestion(2);
  await tap('Mark memorized');
  expect(await screen.findByText('Nothing more is due today.')).toBeOnTheScreen();
});

test('a sitting begins with a question that was once missed', async () => {
  const { learner, quizzes } = await aLearnerWithDue(['Tides', 'Magnets', 'Lenses']);
  const { explanationId, questions } = quizzes[1];
  const at = new Date().toISOString();
  await learner.post('/grade', { explanationId, questionId: questions[2].id, answer: 'Subtract 5', at });
  await openAppAs(learner);
  await tap('Due today: 3');
  expect(await screen.findByText(/which step solves/)).toBeOnTheScreen();
  expect(screen.getByText('Magnets')).toBeOnTheScreen();
});

test('an item with no quiz asks for the method, then shows the explanation', async () => {
  await server.modelFails('quiz');
  await openAppAs((await aLearnerWithDue(['Tides'])).learner);
  await tap('Due today: 1');
  await screen.findByText(/Say it in your own words/);
  await tap('Show answer');
  expect(await screen.findByText('The idea')).toBeOnTheScreen();
});

test('a long backlog is offered twenty at a time', async () => {
  await openAppAs((await aLearnerWithDue(topics(22))).learner);
  await tap('Due today: 22');
  for (let number = 1; number <= 20; number += 1) {
    await screen.findByText(`Question ${number} of 20`);
    await answerQuestion(2);
    await tap('Mark read');
  }
  await tap('Review 2 more');
  expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
});

test("an exam date spreads a book's pages over the days before it", async () => {
  const learner = await aLearner();
  await aBookOf(learner, topics(4));
  await openAppAs(learner);
  await openTab('Books');
  await tap('Maths');
  await tap('Exam date');
  await tapDay(dateInDays(2));
  await goBack();
  await openTab('Home');
  expect(await find('Due today: 2')).toBeOnTheScreen();
});
