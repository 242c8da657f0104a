import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { outcomeOf, race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

const takeTicket = (learner, id = randomUUID()) => learner.post('/ads/tickets', { id });
const redeem = (learner, ticket, receipt = 'completed') =>
  learner.post(`/ads/tickets/${ticket.id}/redeem`, { receipt });

test('a completed ad grants one run', async () => {
  const learner = await signIn(server);
  await learner.watchAd();
  expect(await race(7, () => learner.explain())).toEqual({ accepted: 6, no_runs_left: 1 });
});

test('the fourth ad of a day is refused before it is shown', async () => {
  const learner = await signIn(server);
  await race(3, learner.watchAd);
  await expect(takeTicket(learner)).rejects.toMatchObject({ code: 'ad_limit', status: 403 });
});

test('a skipped ad grants nothing', async () => {
  const learner = await signIn(server);
  expect(await outcomeOf(redeem(learner, await takeTicket(learner), 'skipped'))).toBe('ad_not_completed');
  expect(await learner.runsLeft()).toBe(5);
});

test('the calls for the third ad can be repeated, and grant nothing more', async () => {
  const learner = await signIn(server);
  await race(2, learner.watchAd);
  const ticket = await takeTicket(learner);
  expect(await race(5, () => redeem(learner, ticket))).toEqual({ accepted: 5 });
  expect(await takeTicket(learner, ticket.id)).toEqual(ticket);
  expect(await learner.runsLeft()).toBe(8);
});

test('ad runs do not carry over', async () => {
  const learner = await signIn(server);
  await learner.watchAd();
  server.clock.advance({ days: 1 });
  expect(await learner.runsLeft()).toBe(5);
});

test('premium learners get no ads', async () => {
  const learner = await signIn(server, { premium: true });
  expect(await learner.get('/quota')).toMatchObject({ adsOffered: false });
  expect(await outcomeOf(takeTicket(learner))).toBe('ads_unavailable');
});
