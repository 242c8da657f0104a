import sharp from 'sharp';
import { expect, test } from 'vitest';
import { aJpeg, aLessonRequest, call, hostedModelOnMock } from '../../../test/support/mock-hosted-model';
import { ModelFailure } from './study-model';

const photo = await aJpeg();

async function readingOf(...replies) {
  const { model, server } = await hostedModelOnMock();
  server.next('reading', ...replies);
  return model.recognize(photo, call);
}

test('a model that misreads the known picture never gets the photo', async () => {
  const { model, server } = await hostedModelOnMock();
  server.next('known-picture', 'The number is 10.');
  await expect(model.recognize(photo, call)).rejects.toThrow(ModelFailure);
  expect(server.requestsOf('reading')).toEqual([]);
});

test('photos read together and later share one known-picture check', async () => {
  const { model, server } = await hostedModelOnMock();
  await Promise.all([model.recognize(photo, call), model.recognize(photo, call)]);
  await model.recognize(photo, call);
  expect(server.requestsOf('known-picture')).toHaveLength(1);
});

test('each of the two models has its own known-picture check', async () => {
  const { model, server } = await hostedModelOnMock();
  await model.recognize(photo, call);
  await model.recognize(photo, { ...call, highPrecision: true });
  expect(server.requestsOf('known-picture').map(({ body }) => body.model)).toEqual(['standard', 'precise']);
});

test('a failed known-picture check is tried again with the next photo', async () => {
  const { model, server } = await hostedModelOnMock();
  server.next('known-picture', { status: 503 });
  await expect(model.recognize(photo, call)).rejects.toThrow(ModelFailure);
  await expect(model.recognize(photo, call)).resolves.toHaveProperty('text');
});

test('a learner who cancels during the known-picture check does not fail another', async () => {
  const { model } = await hostedModelOnMock();
  const readings = await Promise.allSettled([
    model.recognize(photo, { ...call, signal: AbortSignal.abort() }),
    model.recognize(photo, call),
  ]);
  expect(readings.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a typed question does not wait for the known-picture check', async () => {
  const { model, server } = await hostedModelOnMock();
  await model.explain(aLessonRequest(), call, () => {});
  expect(server.requests.map(({ kind }) => kind)).toEqual(['lesson']);
});

test.each([
  ['a page is shrunk to the set area', [800, 600], { width: 400, height: 300 }],
  ['a wide strip within that area keeps its size', [1500, 60], { width: 1500, height: 60 }],
])('%s', async (_, size, sent) => {
  const { model, server } = await hostedModelOnMock({ MODEL_PHOTO_PIXELS: 120_000 });
  await model.recognize(await aJpeg(...size), call);
  expect(await sharp(server.requestsOf('reading')[0].images[0]).metadata()).toMatchObject(sent);
});

test('a figure is flagged, and its mark is no part of the text', async () => {
  expect(await readingOf('Find the angle.\n[Figure: a triangle]')).toEqual({
    text: 'Find the angle.',
    hasFigure: true,
  });
});

test('a photo without writing reads as no text', async () => {
  expect(await readingOf('[NO TEXT]')).toEqual({ text: '', hasFigure: false });
});

test('a code fence around the whole reading is removed', async () => {
  expect(await readingOf('```markdown\nName two rivers.\n```')).toHaveProperty('text', 'Name two rivers.');
});

test.each([
  ['a row of dots', ' .'.repeat(120)],
  ['a row of underscores', '_'.repeat(300)],
  ['lines to write on', `\n${'_'.repeat(70)}`.repeat(12)],
  ['an empty table', `\n|${'----------|'.repeat(12)}${'\n|     |     |     |'.repeat(30)}`],
])('a page with %s is read to its end', async (_, filler) => {
  const { text } = await readingOf(`Fill in:${filler}\nGood luck`);
  expect(text).toMatch(/Good luck$/);
});

test('a long blank is shortened', async () => {
  expect(await readingOf(`Bees make ${'_'.repeat(90)}`)).toHaveProperty('text', 'Bees make __________');
});

test('a reading that loops is asked for once more', async () => {
  expect(await readingOf({ text: 'Bees make', loop: ' .' }, 'Bees make ___')).toHaveProperty(
    'text',
    'Bees make ___',
  );
});

test('a reading that loops twice fails', async () => {
  await expect(readingOf({ loop: ' . . .' }, { loop: ' . . .' })).rejects.toThrow(ModelFailure);
});
