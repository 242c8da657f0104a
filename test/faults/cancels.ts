import { randomUUID } from 'node:crypto';
import { delay } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { startHeldRun, statesSent, submitScripted, untilHungUp } from './support/scripted-runs';
import { aLearner, cluster, onApi, untilJobsEnd } from './support/servers';

const cancel = (learner, id) => onApi(1, learner).post(`/explanations/${id}/cancel`);

describe('a cancel', () => {
  test.each([0, 5, 10, 20, 40, 80])(
    'sent %i ms after the model finished leaves the run charged and readable, or refunded with no answer sent',
    async (headStartMs) => {
      const learner = await aLearner();
      const { id, release } = await startHeldRun(learner);
      const following = statesSent(learner, id);
      release();
      await delay(headStartMs);
      const reply = await cancel(learner, id);

      await untilJobsEnd(learner);
      expect((await learner.get('/sync')).explanations).toEqual([reply]);
      expect({
        status: reply.status,
        runsLeft: await learner.runsLeft(),
        isReadable: reply.bodyMarkdown !== '',
        wasAnswerSent: JSON.stringify([reply, await following]).includes('x = 4'),
      }).toBeOneOf([
        { status: 'done', runsLeft: 4, isReadable: true, wasAnswerSent: true },
        { status: 'cancelled', runsLeft: 5, isReadable: false, wasAnswerSent: false },
      ]);
    },
  );

  test('stops the model call of a worker in another process', async () => {
    const learner = await aLearner();
    const { id, modelCalls } = await startHeldRun(learner);
    await cancel(learner, id);
    await untilHungUp(modelCalls()[0]);
  });

  test('that arrives before its submit keeps it from being charged or reaching the model', async () => {
    const learner = await aLearner();
    const [id, typedText] = [randomUUID(), randomUUID()];
    await cancel(learner, id);

    expect(await learner.submit({ id, typedText })).toMatchObject({ status: 'cancelled' });
    expect(await learner.runsLeft()).toBe(5);
    await untilJobsEnd(learner);
    expect(cluster.model.requests.filter(({ prompt }) => prompt.includes(typedText))).toEqual([]);
  });

  test('that arrives together with its submit leaves no charge', async () => {
    const learner = await aLearner();
    const id = randomUUID();
    await Promise.all([submitScripted(learner, () => ({ end: 'hang' }), { id }), cancel(learner, id)]);

    expect(await learner.get(`/explanations/${id}`)).toMatchObject({ status: 'cancelled' });
    expect(await learner.runsLeft()).toBe(5);
  });
});
