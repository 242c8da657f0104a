import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createHttpClient, race } from '../support/http-client';
import { aLearner, apis, cluster, onApi } from './support/servers';

/** Makes a call many times at once, half of them through each API server. */
const raceAs = (learner, times, call) => race(times, (turn) => call(onApi(turn, learner), turn));

describe('in a race through both API servers', () => {
  test('of fifty submits with one run left, one is accepted', async () => {
    const learner = await aLearner();
    await race(4, () => learner.explain());

    expect(await raceAs(learner, 50, (racer) => racer.submit())).toEqual({ accepted: 1, no_runs_left: 49 });
    expect((await learner.get('/explanations')).items).toHaveLength(5);
    expect(await learner.runsLeft()).toBe(0);
  });

  test('of fifty submits after premium’s 199th run, one is accepted', async () => {
    const learner = await aLearner({ premium: true });
    const { date } = await learner.get('/quota');
    const usedSoFar = { userId: learner.userId, date, premiumRunsUsed: 198 };
    await cluster.db.insertInto('dailyQuotas').values(usedSoFar).execute();
    await learner.explain();

    expect(await raceAs(learner, 50, (racer) => racer.submit())).toEqual({
      accepted: 1,
      fair_use_reached: 49,
    });
    expect(await learner.runsLeft()).toBe(0);
  });

  test('one submit that arrives ten times is charged once', async () => {
    const learner = await aLearner();
    const id = randomUUID();

    expect(await raceAs(learner, 10, (racer) => racer.explain({ id }))).toEqual({ accepted: 10 });
    expect(await learner.runsLeft()).toBe(4);
  });

  test('of ten ads, one becomes the third', async () => {
    const learner = await aLearner();
    await race(2, () => learner.watchAd());
    const tickets = await Promise.all(
      range(10).map(() => learner.post('/ads/tickets', { id: randomUUID() })),
    );
    const redeem = (racer, turn) =>
      racer.post(`/ads/tickets/${tickets[turn].id}/redeem`, { receipt: 'completed' });

    expect(await raceAs(learner, 10, redeem)).toEqual({ accepted: 1, ad_limit: 9 });
    expect(await learner.get('/quota')).toMatchObject({ adRunsEarned: 3, runsLeft: 8 });
  });

  test('of ten follow-ups, one becomes the third', async () => {
    const learner = await aLearner();
    const { id } = await learner.explain();
    await race(2, () => learner.followUp(id));

    expect(await raceAs(learner, 10, (racer) => racer.followUp(id))).toEqual({
      accepted: 1,
      follow_up_limit: 9,
    });
    expect((await learner.get(`/explanations/${id}/followups`)).followUps).toHaveLength(3);
  });

  test('of ten books, one becomes the second', async () => {
    const learner = await aLearner();
    await learner.createBook();

    expect(await raceAs(learner, 10, (racer) => racer.createBook())).toEqual({ accepted: 1, book_limit: 9 });
    expect((await learner.get('/books')).items).toHaveLength(2);
  });

  test('of ten pages, one becomes the twentieth', async () => {
    const learner = await aLearner({ premium: true });
    const explanations = await Promise.all(range(29).map(() => learner.explain()));
    cluster.clock.set((await learner.get('/me')).premiumExpiresAt);
    const book = await learner.createBook();
    const addNextPage = (racer) => racer.addPage(book.id, explanations.pop().id);
    await race(19, () => addNextPage(learner));

    expect(await raceAs(learner, 10, addNextPage)).toEqual({ accepted: 1, page_limit: 9 });
    expect(await learner.get(`/books/${book.id}`)).toMatchObject({ pageCount: 20 });
  });

  test('of ten sign-ins with one code, one succeeds', async () => {
    const visitors = apis.map(({ url }) => createHttpClient(url));
    const email = `${randomUUID()}@example.test`;
    await visitors[0].post('/auth/code', { email });
    const request = { email, code: await apis[0].mailer.codeFor(email), timeZone: 'UTC' };

    const outcomes = await race(10, (turn) => visitors[turn % 2].post('/auth/session', request));
    expect(outcomes).toEqual({ accepted: 1, expired_code: 9 });
  });
});
