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
