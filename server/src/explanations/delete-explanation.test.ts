import { beforeEach, expect, test } from 'vitest';
import { holdNextCall, startHeldRun } from '../../../test/support/held-model-calls';
import { outcomeOf, race } from '../../../test/support/http-client';
import { pagePhoto } from '../../../test/support/page-images';
import { eventually, serverForFile } from '../../../test/support/server-for-file';
import { filesOf, tablesHolding } from '../../../test/support/stored-data';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

let learner;
beforeEach(async () => {
  learner = await signIn(server);
});

const remove = (id) => learner.delete(`/explanations/${id}`);

test('a deleted explanation leaves only its tombstone', async () => {
  const { id } = await learner.explain();
  await learner.followUp(id);
  await learner.quiz(id);
  await learner.mark(id);
  await learner.addPage((await learner.createBook()).id, id);
  await remove(id);
  expect(await tablesHolding(server.db, id)).toEqual(['public.changes']);
});

test('its other angles stay', async () => {
  const parent = await learner.explain();
  const angle = await learner.explain({ parentExplanationId: parent.id });
  await remove(parent.id);
  expect(await learner.get(`/explanations/${angle.id}`)).toMatchObject({
    status: 'done',
    parentExplanationId: null,
  });
});

test('photos go with the last explanation that uses them', async () => {
  const parent = await learner.explain(await learner.upload([await pagePhoto()]));
  const angle = await learner.explain({ parentExplanationId: parent.id });
  await remove(parent.id);
  expect(await filesOf(server.config.mediaDir, learner.userId)).toHaveLength(1);
  await remove(angle.id);
  expect(await filesOf(server.config.mediaDir, learner.userId)).toEqual([]);
});

test('a finished run is not refunded', async () => {
  await remove((await learner.explain()).id);
  expect(await learner.runsLeft()).toBe(4);
});

test('a run in progress is stopped and refunded', async () => {
  const { id, call } = await startHeldRun(server, learner);
  await remove(id);
  await eventually(() => expect(call.signal.aborted).toBe(true));
  expect(await learner.runsLeft()).toBe(5);
});

test('a follow-up in progress is stopped, and the phone that waits for it is told', async () => {
  const { id } = await learner.explain();
  const nextCall = holdNextCall(server.model, 'followUp');
  const waiting = outcomeOf(learner.followUp(id));
  const call = await nextCall;
  await remove(id);
  await eventually(() => expect(call.signal.aborted).toBe(true));
  expect(await waiting).toBe('not_found');
});

test('deleting can be repeated', async () => {
  const { id } = await learner.explain();
  expect(await race(3, () => remove(id))).toEqual({ accepted: 3 });
});

test.each([
  ['submit', (id) => learner.submit({ id })],
  ['cancel', (id) => learner.post(`/explanations/${id}/cancel`)],
  ['bookmark', (id) => learner.patch(`/explanations/${id}`, { bookmarked: true })],
  ['mark', (id) => learner.mark(id)],
  ['follow-up', (id) => learner.followUp(id)],
  ['quiz', (id) => learner.quiz(id)],
])('a late %s brings nothing back', async (_, lateWrite) => {
  const { id } = await learner.explain();
  await remove(id);
  const before = await learner.get('/sync');
  expect(await outcomeOf(lateWrite(id))).toBe('not_found');
  expect(await learner.get('/sync')).toEqual(before);
});
