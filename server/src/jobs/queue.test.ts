import { expect, onTestFinished, test, vi } from 'vitest';
import { holdNextCall, startHeldRun } from '../../../test/support/held-model-calls';
import { race } from '../../../test/support/http-client';
import { pagePhoto } from '../../../test/support/page-images';
import { eventually, serverForFile } from '../../../test/support/server-for-file';
import { tablesHolding } from '../../../test/support/stored-data';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile({ config: { modelConcurrency: 1, modelQueueLimit: 8 } });

/** The account is deleted after the test, so that none of its jobs is left for the next. */
async function newLearner() {
  const learner = await signIn(server, { premium: true });
  onTestFinished(() => learner.delete('/me'));
  return learner;
}

const occupyTheSlot = async () =>
  (await startHeldRun(server, await newLearner(), { typedText: 'held' })).call;
const notesExplained = () => server.model.explain.mock.calls.map(([request]) => request.note);

test('a learner’s first run goes before another’s backlog', async () => {
  const [busy, other] = [await newLearner(), await newLearner()];
  const slot = await occupyTheSlot();
  await busy.submit({ typedText: 'busy 1' });
  await busy.submit({ typedText: 'busy 2' });
  const last = await busy.submit({ typedText: 'busy 3' });
  await other.submit({ typedText: 'other' });
  slot.finish();
  await busy.settled(last.id);
  expect(notesExplained()).toEqual(['held', 'busy 1', 'other', 'busy 2', 'busy 3']);
});

test('a run goes before an early reading', async () => {
  const [browsing, waiting] = [await newLearner(), await newLearner()];
  const recognize = vi.spyOn(server.model, 'recognize');
  const slot = await occupyTheSlot();
  const capture = await browsing.upload([await pagePhoto()]);
  const reading = browsing.post('/readings', { ...capture, highPrecision: false });
  await eventually(async () =>
    expect(await tablesHolding(server.db, capture.captureId)).toContain('public.readings'),
  );
  await waiting.submit();
  slot.finish();
  await reading;
  expect(server.model.explain.mock.invocationCallOrder[1]).toBeLessThan(
    recognize.mock.invocationCallOrder[0],
  );
});

test('one learner fills at most half the queue', async () => {
  const learner = await newLearner();
  await occupyTheSlot();
  expect(await race(6, () => learner.submit())).toEqual({ accepted: 4, busy: 2 });
});

test('a full queue answers "Busy" and charges nothing', async () => {
  await occupyTheSlot();
  await race(8, async () => (await newLearner()).submit());
  const learner = await newLearner();
  await expect(learner.submit()).rejects.toMatchObject({ status: 429, code: 'busy' });
  expect(await learner.runsLeft()).toBe(200);
});

test('three photos are read and explained with a single slot', async () => {
  const learner = await newLearner();
  const capture = await learner.upload(await Promise.all(['Top', 'Middle', 'Bottom'].map(pagePhoto)));
  expect(await learner.explain(capture)).toMatchObject({ status: 'done' });
});

test('a quiz that is being prepared gives way to a run, and is finished afterwards', async () => {
  const learner = await newLearner();
  const nextCall = holdNextCall(server.model, 'quiz');
  const { id } = await learner.explain();
  const preparing = await nextCall;

  const { call } = await startHeldRun(server, learner);
  expect(preparing.signal.aborted).toBe(true);
  call.finish();
  await eventually(async () =>
    expect(await learner.get(`/explanations/${id}/quiz`)).toMatchObject({ status: 'done' }),
  );
});

test('a quiz that is asked for no longer waits for an idle model', async () => {
  const learner = await newLearner();
  const nextCall = holdNextCall(server.model, 'quiz');
  const { id } = await learner.explain();
  await nextCall;
  const slot = await occupyTheSlot();
  await learner.post('/quiz', { explanationId: id });

  // This run takes the slot after the quiz and keeps it, so the model is never idle.
  holdNextCall(server.model, 'explain');
  await learner.submit();
  slot.finish();
  expect(await learner.quiz(id)).toMatchObject({ status: 'done' });
});
