import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { submitScripted, untilHungUp } from './support/scripted-runs';
import { aLearner, replaceWorker, workers } from './support/servers';

const IMPATIENT = { MODEL_FIRST_WORD_SECONDS: '3', MODEL_SILENCE_SECONDS: '3' };
const OPENING = 'METHOD:\nFirst take 3 from both sides, and then';

async function expectFreeFailureAndRecovery(learner, runId) {
  const failed = { status: 'failed', failureReason: 'busy', bodyMarkdown: '', answerMarkdown: null };
  expect(await learner.settled(runId)).toMatchObject(failed);
  expect(await learner.runsLeft()).toBe(5);
  expect(await learner.explain()).toMatchObject({ status: 'done' });
}

describe('a run fails at no cost, and the next is served, when the model', () => {
  test.each([
    ['loops without end', { text: OPENING, loop: ' do the same again, and then', end: 'hang' }],
    ['stops at its token limit', { end: 'length' }],
    ['stops with no reason', { end: 'silent' }],
    ['drops the connection', { end: 'reset' }],
    ['sends garbage in its stream', { end: 'garbage' }],
    ['talks garbage', { text: '\0\ud83d }}]] <|end|>' }],
    ['gives an answer and no method', { text: 'ANSWER: $x = 4$' }],
    ['is overloaded', { status: 503 }],
  ])('%s', async (_, reply) => {
    const learner = await aLearner();
    const { id } = await submitScripted(learner, () => reply);
    await expectFreeFailureAndRecovery(learner, id);
  });

  describe.concurrent('hangs', () => {
    beforeAll(() => Promise.all(workers.map((worker) => replaceWorker(worker, IMPATIENT))));
    afterAll(() => Promise.all(workers.map((worker) => replaceWorker(worker))));

    test.each([
      ['before its first word', ''],
      ['in mid-sentence', OPENING],
    ])('%s', async (_, text) => {
      const learner = await aLearner();
      const { id, modelCalls } = await submitScripted(learner, () => ({ text, end: 'hang' }));
      await expectFreeFailureAndRecovery(learner, id);
      await untilHungUp(modelCalls()[0]);
    });
  });
});
