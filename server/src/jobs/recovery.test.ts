import { expect, test, vi } from 'vitest';
import { holdNextCall, startHeldRun } from '../../../test/support/held-model-calls';
import { eventually, serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';
import { createLog } from '../log';
import { MODEL_QUEUE } from './model-job';

const server = await serverForFile({ log: createLog('silent') });

const lessonOf = (bodyMarkdown) => ({
  title: 'Sums',
  subject: 'Maths',
  bodyMarkdown,
  answerMarkdown: null,
  verdict: null,
});

/** Does to a running job what pg-boss does when its worker's heartbeat stops. */
async function giveToAnotherWorker(runId) {
  const nextCall = holdNextCall(server.model, 'explain');
  const [job] = await server.boss.findJobs(MODEL_QUEUE, { key: runId });
  await server.boss.fail(MODEL_QUEUE, job.id);
  return nextCall;
}

test.each(['finish', 'fail'])(
  'a stalled worker that wakes to %s after another took over changes nothing',
  async (end) => {
    const learner = await signIn(server);
    const { id, version, call: stalled } = await startHeldRun(server, learner);
    const successor = await giveToAnotherWorker(id);

    stalled.write(lessonOf('Stale'));
    stalled[end]();
    await eventually(() => expect(stalled.signal.aborted).toBe(true));
    expect(await learner.get(`/explanations/${id}`)).toMatchObject({ status: 'pending', version });

    successor.finish();
    expect(await learner.settled(id)).toMatchObject({ status: 'done' });
    expect(await learner.runsLeft()).toBe(4);
  },
);

test('a run that meets an unforeseen error is tried again', async () => {
  const learner = await signIn(server);
  vi.spyOn(server.model, 'explain').mockRejectedValueOnce(new TypeError('Unforeseen'));
  expect(await learner.explain()).toMatchObject({ status: 'done' });
});

test('a run whose result can never be stored fails and is refunded', async () => {
  const learner = await signIn(server);
  vi.spyOn(server.model, 'explain').mockResolvedValue(lessonOf('PostgreSQL refuses \0'));
  expect(await learner.explain()).toMatchObject({ status: 'failed', failureReason: 'busy' });
  expect(await learner.runsLeft()).toBe(5);
});
