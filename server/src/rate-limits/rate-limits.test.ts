import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { startHeldRun } from '../../../test/support/held-model-calls';
import { createHttpClient, outcomeOf, race } from '../../../test/support/http-client';
import { pagePhoto } from '../../../test/support/page-images';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';
import { ModelFailure } from '../model/study-model';

const server = await serverForFile({
  rateLimits: {
    freeRuns: 2,
    freeEarlyReadings: 1,
    uploads: 2,
    followUps: 1,
    quizzes: 1,
    gradings: 1,
    smallRecords: 2,
    codesPerNetwork: 30,
  },
});

async function learnerWhoCancelledTwice() {
  const learner = await signIn(server);
  for (let run = 0; run < 2; run += 1) {
    const { id } = await startHeldRun(server, learner);
    await learner.post(`/explanations/${id}/cancel`);
  }
  return learner;
}

test('cancelling is no source of free work', async () => {
  const learner = await learnerWhoCancelledTwice();
  await expect(learner.submit()).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  expect(await learner.runsLeft()).toBe(5);
});

test('a limit lifts after an hour', async () => {
  const learner = await learnerWhoCancelledTwice();
  server.clock.advance({ hours: 1 });
  expect(await outcomeOf(learner.explain())).toBe('accepted');
});

test('uploads are limited', async () => {
  const learner = await signIn(server);
  expect(await race(3, async () => learner.upload([await pagePhoto()]))).toEqual({
    accepted: 2,
    rate_limited: 1,
  });
});

test('early readings are limited', async () => {
  const learner = await signIn(server);
  const readEarly = async () =>
    learner.post('/readings', { ...(await learner.upload([await pagePhoto()])), highPrecision: false });
  expect(await race(2, readEarly)).toEqual({ accepted: 1, rate_limited: 1 });
});

test('follow-ups are limited', async () => {
  const learner = await signIn(server);
  const { id } = await learner.explain();
  expect(await race(2, () => learner.followUp(id))).toEqual({ accepted: 1, rate_limited: 1 });
});

test('restarting a failed quiz is limited', async () => {
  vi.spyOn(server.model, 'quiz').mockRejectedValue(new ModelFailure('Down'));
  const learner = await signIn(server);
  const { id } = await learner.explain();
  await learner.quiz(id);
  expect(await outcomeOf(learner.quiz(id))).toBe('rate_limited');
});

test('written answers are limited', async () => {
  const learner = await signIn(server);
  const { explanationId, questions } = await learner.quiz((await learner.explain()).id);
  const written = questions.filter(({ kind }) => kind === 'written');
  const answer = (index) =>
    learner.post('/grade', {
      explanationId,
      questionId: written[index].id,
      answer: '12',
      at: server.clock.now(),
    });
  expect(await race(2, answer)).toEqual({ accepted: 1, rate_limited: 1 });
});

test('repeats of one write count once', async () => {
  const learner = await signIn(server);
  const book = { id: randomUUID(), title: 'Physics' };
  expect(await race(5, () => learner.post('/books', book))).toEqual({ accepted: 5 });
});

// Last, as it uses up the limit that every sign-in here shares.
test('one network address shares a limit on codes', async () => {
  server.clock.advance({ days: 1 });
  const askForCode = (pupil) =>
    createHttpClient(server.url).post('/auth/code', { email: `pupil${pupil}@example.test` });
  expect(await race(31, askForCode)).toEqual({ accepted: 30, rate_limited: 1 });
});
