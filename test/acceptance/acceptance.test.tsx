import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { aBookOf, dateInDays, explainAll, spendRuns, topics } from '../screens/given';
import { takeQuiz } from '../screens/quiz-steps';
import { aLearner, server } from '../screens/server';
import {
  aPhone,
  askFollowUp,
  fill,
  find,
  goBack,
  openAppAs,
  openResultAs,
  openTab,
  photograph,
  query,
  signInOnScreen,
  submitPhoto,
  tap,
  tapDay,
} from '../screens/steps';

test('1. a new account is empty', async () => {
  await (await aPhone()).openApp();
  await signInOnScreen('new-learner@example.test');

  expect(await find('Runs left today: 5')).toBeOnTheScreen();
  await openTab('History');
  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  await openTab('Books');
  expect(await screen.findByText('No books yet')).toBeOnTheScreen();
});

test('2. a photo becomes an explanation, for one run', async () => {
  const phone = await openAppAs(await aLearner());
  await tap('Capture');
  await photograph(phone);
  await tap('Standard', 'radio');
  await tap('Submit');

  expect(await find('Show answer')).toBeOnTheScreen();
  expect(screen.getByText('Step by step')).toBeOnTheScreen();
  await goBack();
  expect(await find('Runs left today: 4')).toBeOnTheScreen();
  await openTab('History');
  expect(await find(/^Solving 2x/)).toBeOnTheScreen();
});

test('3. a completed ad grants one run, and the fourth ad of a day is refused', async () => {
  const learner = await aLearner();
  await Promise.all([learner.watchAd(), learner.watchAd()]);
  await spendRuns(learner, 7);
  const phone = await openAppAs(learner);

  await tap('Capture');
  await tap('Watch ad for 1 run');
  await tap('Watch to the end');
  await photograph(phone);
  expect(await learner.runsLeft()).toBe(1);
  await tap('Submit');
  await find('Show answer');
  await goBack();

  await find('Runs left today: 0');
  await tap('Capture');
  await tap('Watch ad for 1 run');
  expect(await screen.findByText(/You have had all of today's ad runs/)).toBeOnTheScreen();
  expect(query('Watch to the end')).not.toBeOnTheScreen();
});

test('4. typing stops at 300 characters on free and at 1000 on premium', async () => {
  await openAppAs(await aLearner());
  await fill('Type a question', 'a'.repeat(301));
  expect(screen.getByLabelText('Type a question')).toHaveDisplayValue('a'.repeat(300));

  await tap('Runs left today: 5');
  await tap('Subscribe annually');
  await tap('Done');
  await fill('Type a question', 'a'.repeat(1001));
  expect(screen.getByLabelText('Type a question')).toHaveDisplayValue('a'.repeat(1000));
  expect(screen.getByText('1000/1000')).toBeOnTheScreen();
});

test('5. three photos are read and explained together on premium', async () => {
  const phone = await openAppAs(await aLearner({ premium: true }));
  await tap('Capture');
  for (const page of ['The first page', 'The second page', 'The third page']) await photograph(phone, page);
  await tap('Submit');
  await find('Show answer');
  await tap('Recognized text');

  expect(screen.getAllByText(/Sample worksheet/)).toHaveLength(3);
  const [{ request }] = await server.modelCalls('explain');
  expect(new Set(request.pageText.match(/Sample worksheet \d+/g)).size).toBe(3);
});

test('5. a free learner cannot add a second photo', async () => {
  const phone = await openAppAs(await aLearner());
  await tap('Capture');
  await photograph(phone);
  await find('Remove photo 1');

  expect(query(/Camera|Gallery/)).not.toBeOnTheScreen();
  await tap('Add another photo');
  expect(await find('Go Premium')).toBeOnTheScreen();
});

test('6. another angle is linked to its parent and costs one run', async () => {
  const learner = await aLearner();
  const { explanation } = await openResultAs(learner);
  await tap('Another angle');

  expect(await screen.findByText('Picture it')).toBeOnTheScreen();
  expect((await learner.get('/explanations')).items[0].parentExplanationId).toBe(explanation.id);
  expect(await learner.runsLeft()).toBe(3);
});

test('7. the fourth follow-up on free shows the upgrade prompt', async () => {
  await openResultAs(await aLearner());
  await tap('Ask follow-up');
  for (const number of [1, 2, 3]) {
    await askFollowUp(`What about step ${number}?`);
    await screen.findByText(`${number} of 3`);
  }
  await askFollowUp('And one more thing?');

  expect(await screen.findByText(/The free plan has 3 follow-ups/)).toBeOnTheScreen();
});

test('8. four of five in a quiz offers the memorized mark, which makes the item due the next day', async () => {
  const learner = await aLearner();
  const { explanation } = await openResultAs(learner);
  await takeQuiz([2]);
  expect(await screen.findByText('4 of 5 correct')).toBeOnTheScreen();
  await tap('Mark memorized');
  await waitFor(async () =>
    expect((await learner.get('/sync')).marks).toMatchObject([{ kind: 'memorized' }]),
  );

  await tap('Done');
  await goBack();
  await openTab('Review');
  expect(await find(`${explanation.title}, Memorized`)).toBeOnTheScreen();
  await tapDay(dateInDays(1));
  expect(await find(`${explanation.title}, Due`)).toBeOnTheScreen();
});

test('9. a book of three explanations is shared as a PDF whose contents list them', async () => {
  const learner = await aLearner();
  await explainAll(learner, ['Magnets', 'Circuits', 'Lenses']);
  const phone = await openAppAs(learner);
  await openTab('Books');
  await tap('New book');
  await fill('Book title', 'Physics');
  await tap('Create book');
  await openTab('History');
  for (const title of ['Magnets', 'Circuits', 'Lenses']) {
    await tap(title);
    await tap('Save to book');
    await tap('Physics');
    await goBack();
  }
  await openTab('Books');
  await tap('Physics');
  await tap('Export PDF');

  await waitFor(() => expect(phone.sharedPdfs).toMatchObject([{ fileName: 'Physics.pdf' }]));
  const [contents, ...pages] = await server.pdfPages(phone.sharedPdfs[0].html);
  expect(contents).toMatch(/Contents.*Magnets.*Circuits.*Lenses/is);
  expect(pages).toHaveLength(3);
});

test('10. a 21st page on free is blocked with the premium prompt', async () => {
  const learner = await aLearner({ premium: true });
  const { book } = await aBookOf(learner, topics(20));
  await server.advanceClock({ days: 32 });
  await openResultAs(learner);
  await tap('Save to book');
  await tap('Maths');

  expect(await screen.findByText(/A book on the free plan holds 20 pages/)).toBeOnTheScreen();
  expect((await learner.get(`/books/${book.id}`)).pageCount).toBe(20);
});

test('11. a capture made offline waits, then completes and is charged once', async () => {
  const learner = await aLearner();
  const phone = await openAppAs(learner);
  phone.setOnline(false);
  await submitPhoto(phone);
  expect(await screen.findByText('Will send when online')).toBeOnTheScreen();
  expect(await learner.runsLeft()).toBe(5);

  phone.setOnline(true);
  expect(await find('Show answer')).toBeOnTheScreen();
  expect(await learner.runsLeft()).toBe(4);
});

test('12. a blank photo shows the retake message and costs nothing', async () => {
  const learner = await aLearner();
  await submitPhoto(await openAppAs(learner), '');

  await screen.findByText('No run was charged.');
  expect(screen.getByText("Couldn't read this. Retake with better light or crop closer.")).toBeOnTheScreen();
  expect(await learner.runsLeft()).toBe(5);
  await goBack();
  expect(await find('Runs left today: 5')).toBeOnTheScreen();
});
