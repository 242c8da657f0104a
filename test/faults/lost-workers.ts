import { range, uniq } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { eventually } from '../support/server-for-file';
import { statesSent, submitScripted } from './support/scripted-runs';
import { aLearner, onApi, replaceWorker, untilJobsEnd, workerThatMade } from './support/servers';

const PICKED_UP_WITHIN_MS = 30_000;

/** Every sentence names its telling, so that a mix of two would show. */
const methodOf = (telling) =>
  range(1, 13)
    .map((step) => `Step ${step} of the ${telling} telling.`)
    .join(' ');
const lessonOf = (telling) =>
  `METHOD:\n${methodOf(telling)}\nTITLE: Steps\nSUBJECT: Algebra\nANSWER: $x = 4$`;
const tellingsIn = ({ bodyMarkdown }) => uniq(bodyMarkdown.match(/first|second/g) ?? []).join(' and ');

/** Sends a signal to the worker that is in the middle of a run, and waits until the other has taken over. */
async function runWhoseWorkerGets(signal) {
  const learner = await aLearner();
  const tellings = ['first', 'second'];
  const run = await submitScripted(learner, () => {
    const telling = tellings.shift();
    return { text: lessonOf(telling), wordMs: telling === 'first' ? 100 : 15 };
  });
  const states = statesSent(onApi(1, learner), run.id);
  const untilPhoneHas = (telling) =>
    eventually(async () => expect(tellingsIn(await learner.get(`/explanations/${run.id}`))).toBe(telling));

  await untilPhoneHas('first');
  const worker = workerThatMade(run.modelCalls()[0]);
  void worker.kill(signal);
  onTestFinished(() => (signal === 'SIGKILL' ? replaceWorker(worker) : void worker.kill('SIGCONT')));
  await vi.waitFor(() => expect(run.modelCalls()).toHaveLength(2), PICKED_UP_WITHIN_MS);
  await untilPhoneHas('second');
  return { learner, worker, states };
}

async function expectSecondTellingAlone(learner, states) {
  const sinceTakeover = states.slice(states.findIndex((state) => tellingsIn(state).includes('second')));
  expect(uniq(sinceTakeover.map(tellingsIn))).toEqual(['second']);

  const settled = states.at(-1);
  expect(settled).toMatchObject({ status: 'done', bodyMarkdown: methodOf('second') });
  await untilJobsEnd(learner);
  expect(await learner.get(`/explanations/${settled.id}`)).toEqual(settled);
  expect(await learner.runsLeft()).toBe(4);
}

describe('a run is picked up within 30 seconds and settles once, with no mixed text,', () => {
  test('when its worker is killed', async () => {
    const { learner, states } = await runWhoseWorkerGets('SIGKILL');
    await expectSecondTellingAlone(learner, await states);
  });

  test('when its worker stalls, and wakes with a whole reply while the other is writing', async () => {
    const { learner, worker, states } = await runWhoseWorkerGets('SIGSTOP');
    void worker.kill('SIGCONT');
    await expectSecondTellingAlone(learner, await states);
  });
});
