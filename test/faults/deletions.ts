import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { eventually } from '../support/server-for-file';
import { filesOf, tablesHolding } from '../support/stored-data';
import { launchAccount } from '../support/test-account';
import { signIn } from '../support/test-learner';
import { aBusyLearner, PHOTO } from './support/busy-learner';
import { aPhoneOf, submitPhoto, sync } from './support/phones';
import { startHeldRun, untilHungUp } from './support/scripted-runs';
import { aLearner, apis, cluster, onApi } from './support/servers';

const { db, mediaDir } = cluster;

/** A phone that knows the explanation, and has gone on working with it offline. */
async function aStalePhoneOf(learner, explanationId) {
  const book = await learner.createBook();
  const { handset, account } = await aPhoneOf(learner);
  handset.setOnline(false);
  await account.write({ kind: 'bookmark', explanationId, bookmarked: true });
  await account.write({ kind: 'addPage', bookId: book.id, page: { id: randomUUID(), explanationId } });
  const mark = { id: randomUUID(), explanationId, kind: 'read', localDate: '2027-03-10' };
  await account.write({ kind: 'mark', mark });
  await account.write({ kind: 'cancelRun', explanationId });
  return { handset, account };
}

describe('nothing comes back and no file is left', () => {
  test('when an explanation is deleted mid-run and a stale phone syncs', async () => {
    const learner = await aLearner();
    const run = await startHeldRun(learner, await learner.upload([PHOTO]));
    const { handset, account } = await aStalePhoneOf(learner, run.id);
    await learner.delete(`/explanations/${run.id}`);
    await untilHungUp(run.modelCalls()[0]);
    handset.setOnline(true);
    await sync(account);

    const { explanations, markLogs } = account.records.getState();
    expect([...explanations, ...markLogs]).toEqual([]);
    expect(await tablesHolding(db, run.id)).toEqual(['public.changes']);
    expect(await filesOf(mediaDir, learner.userId)).toEqual([]);
  });

  test('when an explanation is deleted and a phone that missed the reply submits it again', async () => {
    const learner = await aLearner();
    const phone = await aPhoneOf(learner);
    phone.handset.loses = { replies: /^POST \/explain$/ };
    const { id, captureId } = await submitPhoto(phone);
    await eventually(() => expect(phone.handset.calls).toContain('POST /explain'));
    phone.handset.killApp();
    await learner.delete(`/explanations/${id}`);

    phone.handset.loses = {};
    const account = await launchAccount(phone.handset, learner);
    await eventually(() => expect(account.runs.progress.getState()[id]?.stage).not.toBe('uploading'));
    await sync(account);

    expect(await tablesHolding(db, id)).toEqual(['public.changes']);
    expect(await tablesHolding(db, captureId)).toEqual(['public.changes']);
    expect(await filesOf(mediaDir, learner.userId)).toEqual([]);
  });

  test('when the account is deleted mid-run and a stale phone syncs', async () => {
    const learner = await aBusyLearner();
    const run = await startHeldRun(learner, await learner.upload([PHOTO]));
    const phone = await aStalePhoneOf(learner, learner.ids.explanation);
    await submitPhoto(phone);
    await learner.delete('/me');
    await untilHungUp(run.modelCalls()[0]);
    phone.handset.setOnline(true);
    await phone.account.sync.now();

    expect(phone.account.onSessionEnded).toHaveBeenCalled();
    expect(await tablesHolding(db, learner.userId)).toEqual([]);
    expect(await filesOf(mediaDir, learner.userId)).toEqual([]);
  });

  test('when the account is deleted and its address signs in again on a stale phone', async () => {
    const learner = await aLearner();
    const phone = await aStalePhoneOf(learner, (await learner.explain()).id);
    await submitPhoto(phone);
    await learner.delete('/me');

    const returned = await signIn(apis[1], { email: learner.email });
    const account = await launchAccount(phone.handset, returned);
    phone.handset.setOnline(true);
    await sync(account);

    const { explanations, books } = account.records.getState();
    expect([...explanations, ...books]).toEqual([]);
    expect(await tablesHolding(db, returned.userId)).toEqual(['public.sessions', 'public.users']);
  });

  test('when the account is deleted while photos arrive', async () => {
    const learner = await aLearner();
    const uploads = range(8).map(() => onApi(1, learner).upload([PHOTO]));
    await Promise.race(uploads);
    await learner.delete('/me');
    await Promise.allSettled(uploads);

    expect(await tablesHolding(db, learner.userId)).toEqual([]);
    expect(await filesOf(mediaDir, learner.userId)).toEqual([]);
  });
});
