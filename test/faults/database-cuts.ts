import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { eventually } from '../support/server-for-file';
import { holdWritesTo } from './support/held-writes';
import { startHeldRun, untilHungUp } from './support/scripted-runs';
import { aLearner, cluster, onApi } from './support/servers';

// A call that meets a cut connection gets a 500, so these tests repeat their calls as the app does.
describe('when every database connection is cut', () => {
  test('a run in progress ends, and is charged once', async () => {
    const learner = await aLearner();
    const { id, release } = await startHeldRun(learner);
    release({ wordMs: 5 });
    await cluster.database.cutConnections();

    expect(await eventually(() => learner.settled(id))).toMatchObject({ status: 'done' });
    expect(await eventually(() => learner.runsLeft())).toBe(4);
  });

  test('a run that fails just then is refunded', async () => {
    const learner = await aLearner();
    const { id, release } = await startHeldRun(learner);
    await cluster.database.cutConnections();
    release({ status: 503 });

    expect(await eventually(() => learner.settled(id))).toMatchObject({ status: 'failed' });
    expect(await eventually(() => learner.runsLeft())).toBe(5);
  });

  test('a cancel that the worker could not hear still stops the model call', async () => {
    const learner = await aLearner();
    const { id, modelCalls } = await startHeldRun(learner);
    await cluster.database.cutConnections();
    await eventually(() => learner.post(`/explanations/${id}/cancel`));
    await untilHungUp(modelCalls()[0]);
  });

  test('a submit that breaks off after its charge costs nothing, and is served when repeated', async () => {
    const learner = onApi(1, await aLearner());
    const id = randomUUID();
    const hold = await holdWritesTo('explanations');
    const submit = learner.submit({ id }).catch((refused) => refused);
    await hold.untilWaiting(1);
    await cluster.database.cutConnections();

    expect(await submit).toMatchObject({ status: 500 });
    expect(await eventually(() => learner.runsLeft())).toBe(5);
    expect(await eventually(() => learner.explain({ id }))).toMatchObject({ status: 'done' });
    expect(await learner.runsLeft()).toBe(4);
  });
});
