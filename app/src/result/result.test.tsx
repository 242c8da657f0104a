import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { aLearner, server } from '../../../test/screens/server';
import { fill, find, openAppAs, openResultAs, query, submitPhoto, tap } from '../../../test/screens/steps';

test('the final answer is covered until the learner asks for it', async () => {
  await openResultAs(await aLearner());
  expect(query('x = 5', 'img')).not.toBeOnTheScreen();
  await tap('Show answer');
  expect(await find('x = 5', 'img')).toBeOnTheScreen();
});

test('edited text is explained without reading the photo again, and the original stays', async () => {
  const learner = await aLearner();
  await submitPhoto(await openAppAs(learner));
  await tap('Recognized text');
  await tap('Edit and re-run');
  await fill('Text to explain', '4x + 1 = 9');
  await tap('Re-run (costs 1 run)');
  await find('Show answer');

  expect(await find('4x + 1 = 9', 'heading')).toBeOnTheScreen();
  expect(await server.modelCalls('recognize')).toHaveLength(1);
  expect((await learner.get('/explanations')).items).toHaveLength(2);
});

test('when only a little was read, the retake message offers to run that text', async () => {
  await server.modelReplies('recognize', { text: '2x+3=7', hasFigure: false });
  await submitPhoto(await openAppAs(await aLearner()));
  await tap('Edit this text and run it');
  await tap('Re-run (costs 1 run)');
  await tap('Show answer');
  expect(await find('x = 2', 'img')).toBeOnTheScreen();
});

test("one tap explains another of the page's problems, with no new reading", async () => {
  await submitPhoto(await openAppAs(await aLearner()));
  await tap(/Explain problem 3$/);
  expect(await find(/^Solving 5x/, 'heading')).toBeOnTheScreen();
  expect(await server.modelCalls('recognize')).toHaveLength(1);
});

test.each([
  ['sees the photo of a page with a figure', true, 1],
  ['gets only the text of a page without one', false, 0],
])('the model %s', async (_name, hasFigure, figures) => {
  await server.modelReplies('recognize', { text: 'Find the area of the triangle.', hasFigure });
  await submitPhoto(await openAppAs(await aLearner()));
  await find('Show answer');
  const [{ request }] = await server.modelCalls('explain');
  expect(request.figures).toHaveLength(figures);
});

test('an angle leads to its parent, and the parent back to it', async () => {
  const learner = await aLearner();
  const parent = await learner.explain({ typedText: 'Ratios' });
  await openResultAs(learner, { parentExplanationId: parent.id });
  await tap('Ratios, The explanation before this one');
  await tap('Another angle: Ratios');
  expect(await screen.findByText('Picture it')).toBeOnTheScreen();
});

test('High-Precision says when its two solutions agree', async () => {
  await openResultAs(await aLearner({ premium: true }), { highPrecision: true });
  expect(screen.getByText(/Solved a second time, with the same answer/)).toBeOnTheScreen();
});

test('High-Precision shows both answers when its two solutions differ', async () => {
  await server.modelReplies('solve', '$x = 8$');
  await openResultAs(await aLearner({ premium: true }), { highPrecision: true });
  await tap('Show answer');
  expect(screen.getByText(/At least one of them is wrong/)).toBeOnTheScreen();
  expect(await find('x = 5', 'img')).toBeOnTheScreen();
  expect(query('x = 8', 'img')).toBeOnTheScreen();
});

test("an edited question that was typed keeps to the plan's length", async () => {
  await openResultAs(await aLearner(), { typedText: 'Tides' });
  await tap('Your question');
  await tap('Edit and re-run');
  expect(await screen.findByText('5/300')).toBeOnTheScreen();
});
