import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startHeldRun } from '../../../test/support/held-model-calls';
import { race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

test('a finished run costs one', async () => {
  const learner = await signIn(server);
  await learner.explain();
  expect(await learner.runsLeft()).toBe(4);
});

test('of fifty submits at once with one run left, one is accepted', async () => {
  const learner = await signIn(server);
  await race(4, () => learner.explain());
  expect(await race(50, () => learner.explain())).toEqual({ accepted: 1, no_runs_left: 49 });
});

test('a submit that arrives ten times at once is charged once', async () => {
  const learner = await signIn(server);
  const id = randomUUID();
  expect(await race(10, () => learner.explain({ id }))).toEqual({ accepted: 10 });
  expect(await learner.runsLeft()).toBe(4);
});

test('repeating the submit that took the last run is not refused', async () => {
  const learner = await signIn(server);
  await race(4, () => learner.explain());
  const last = await learner.explain();
  expect(await learner.submit({ id: last.id })).toEqual(last);
});

test('runs come back at the learner’s own midnight', async () => {
  const learner = await signIn(server, { timeZone: 'Asia/Tokyo' });
  await learner.explain();
  server.clock.set('2027-03-11T00:00:00+09:00');
  expect(await learner.get('/quota')).toMatchObject({ date: '2027-03-11', runsLeft: 5 });
});

test('a day of 25 hours is one day', async () => {
  server.clock.set('2027-10-31T00:10:00+02:00');
  const learner = await signIn(server, { timeZone: 'Europe/Paris' });
  await learner.explain();
  server.clock.advance({ hours: 24, minutes: 30 });
  expect(await learner.get('/quota')).toMatchObject({ date: '2027-10-31', runsLeft: 4 });
});

test('flying back into a date does not grant it again', async () => {
  const learner = await signIn(server, { timeZone: 'Pacific/Honolulu' });
  await learner.explain();
  await learner.patch('/me', { timeZone: 'Pacific/Auckland' });
  await race(2, () => learner.explain());
  await learner.patch('/me', { timeZone: 'Pacific/Honolulu' });
  expect(await learner.get('/quota')).toMatchObject({ date: '2027-03-10', runsLeft: 4 });
});

test('a run that fails after midnight is refunded to the day that paid', async () => {
  server.clock.set('2027-03-10T23:59:00Z');
  const learner = await signIn(server);
  const { id, call } = await startHeldRun(server, learner);
  server.clock.advance({ minutes: 2 });
  call.fail();
  await learner.settled(id);

  expect(await learner.get('/quota')).toMatchObject({ date: '2027-03-11', runsLeft: 5 });
  server.clock.advance({ hours: -1 });
  expect(await learner.get('/quota')).toMatchObject({ date: '2027-03-10', runsLeft: 5 });
});

test('free runs are spent before ad runs', async () => {
  const learner = await signIn(server);
  await learner.watchAd();
  await race(5, () => learner.explain());
  expect(await learner.get('/quota')).toMatchObject({ freeRunsUsed: 5, adRunsUsed: 0, runsLeft: 1 });
});

test('a refund goes to the allowance that paid', async () => {
  const learner = await signIn(server);
  await learner.watchAd();
  const freeRun = await startHeldRun(server, learner);
  await race(5, () => learner.explain());
  await learner.post(`/explanations/${freeRun.id}/cancel`);
  expect(await learner.get('/quota')).toMatchObject({ freeRunsUsed: 4, adRunsUsed: 1 });
});

// Last, as it leaves the workers a long backlog.
test('premium stops at the fair-use ceiling of 200', async () => {
  const learner = await signIn(server, { premium: true });
  for (let run = 0; run < 199; run += 1) await learner.submit();
  expect(await race(5, () => learner.submit())).toEqual({ accepted: 1, fair_use_reached: 4 });
});
