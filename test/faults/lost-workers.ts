import { range, uniq } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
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

/** A run that a phone follows, and whose first telling has begun. */
async function aRunInProgress() {
  const learner = await aLearner();
  const replies = [
    { text: lessonOf('first'), wordMs: 100 },
    { text: lessonOf('second'), wordMs: 15 },
  ];
  const { id, modelCalls } = await submitScripted(learner, () => replies.shift());
  const states = statesSent(onApi(1, learner), id);
  const untilShown = (telling) =>
    eventually(async () => expect(tellingsIn(await learner.get(`/explanations/${id}`))).toBe(telling));

  async function untilTakenOver() {
    await vi.waitFor(() => expect(modelCalls()).toHaveLength(2), PICKED_UP_WITHIN_MS);
    await untilShown('second');
  }

  await untilShown('first');
  return { learner, states, worker: workerThatMade(modelCalls()[0]), untilTakenOver };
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
    const { learner, states, worker, untilTakenOver } = await aRunInProgress();
    await worker.kill('SIGKILL');
    await Promise.all([untilTakenOver(), replaceWorker(worker)]);
    await expectSecondTellingAlone(learner, await states);
  });

  test('when its worker stalls, and wakes with more text while the other is writing', async () => {
    const { learner, states, worker, untilTakenOver } = await aRunInProgress();
    void worker.kill('SIGSTOP');
    await untilTakenOver().finally(() => void worker.kill('SIGCONT'));
    await expectSecondTellingAlone(learner, await states);
  });
});
