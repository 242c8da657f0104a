import { describe, expect, test } from 'vitest';
import { race } from '../support/http-client';
import { startHeldRun } from './support/scripted-runs';
import { aLearner, cluster, onApi } from './support/servers';

/** Asks for more runs than a day has, and resolves to how many were granted. */
async function runsGrantedAt(instant, learner) {
  cluster.clock.set(instant);
  const { accepted = 0 } = await race(6, (turn) => onApi(turn, learner).explain());
  return accepted;
}

describe('as the day changes', () => {
  test('a run that is charged at 23:59 and fails at 00:01 is refunded to the day that paid', async () => {
    const learner = await aLearner({ timeZone: 'Asia/Tokyo' });
    cluster.clock.set('2027-03-10T23:59:00+09:00');
    const { id, release } = await startHeldRun(learner);
    cluster.clock.set('2027-03-11T00:01:00+09:00');
    await learner.explain();
    release({ status: 503 });
    await learner.settled(id);

    expect(await learner.get('/quota')).toMatchObject({ date: '2027-03-11', runsLeft: 4 });
    cluster.clock.set('2027-03-10T23:59:00+09:00');
    expect(await learner.get('/quota')).toMatchObject({ date: '2027-03-10', runsLeft: 5 });
  });

  test('a night on which the clocks go back from midnight grants its date once', async () => {
    const learner = await aLearner({ timeZone: 'America/Santiago' });
    expect(await runsGrantedAt('2027-04-03T00:10:00-03:00', learner)).toBe(5);
    expect(await runsGrantedAt('2027-04-03T23:30:00-04:00', learner)).toBe(0);
    expect(await runsGrantedAt('2027-04-04T00:00:00-04:00', learner)).toBe(5);
  });

  test('a day on which the clocks go forward ends after 23 hours', async () => {
    const learner = await aLearner({ timeZone: 'Europe/Paris' });
    expect(await runsGrantedAt('2027-03-28T00:00:00+01:00', learner)).toBe(5);
    expect(await runsGrantedAt('2027-03-28T23:50:00+02:00', learner)).toBe(0);
    expect(await runsGrantedAt('2027-03-29T00:00:00+02:00', learner)).toBe(5);
  });

  test('a flight over the date line and back grants no date twice', async () => {
    const learner = await aLearner({ timeZone: 'Pacific/Honolulu' });
    expect(await runsGrantedAt('2027-03-10T03:00:00-10:00', learner)).toBe(5);
    await learner.patch('/me', { timeZone: 'Pacific/Auckland' });
    expect(await runsGrantedAt('2027-03-11T11:00:00+13:00', learner)).toBe(5);
    await learner.patch('/me', { timeZone: 'Pacific/Honolulu' });
    expect(await runsGrantedAt('2027-03-10T22:00:00-10:00', learner)).toBe(0);
    expect(await runsGrantedAt('2027-03-11T08:00:00-10:00', learner)).toBe(0);
  });
});
