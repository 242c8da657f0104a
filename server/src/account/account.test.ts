import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startHeldRun } from '../../../test/support/held-model-calls';
import { outcomeOf } from '../../../test/support/http-client';
import { pagePhoto } from '../../../test/support/page-images';
import { serverForFile } from '../../../test/support/server-for-file';
import { filesOf, tablesHolding } from '../../../test/support/stored-data';
import { signIn } from '../../../test/support/test-learner';
import { keyedHash } from '../auth/keyed-hash';

const server = await serverForFile();

async function learnerWithEveryKindOfRecord() {
  const learner = await signIn(server);
  const { id: explanationId } = await learner.explain(await learner.upload([await pagePhoto()]));
  await learner.followUp(explanationId);
  await learner.quiz(explanationId);
  await learner.addPage((await learner.createBook()).id, explanationId);
  await learner.mark(explanationId);
  await learner.watchAd();
  await learner.post('/events', { id: randomUUID(), name: 'run_started' });
  await learner.post('/auth/code', { email: learner.email });
  await learner.upload([await pagePhoto('Never submitted')]);
  return learner;
}

test('settings are kept', async () => {
  const learner = await signIn(server);
  const settings = {
    displayLanguage: 'ko',
    defaultLevel: 'simple',
    reminderTime: '17:30',
    timeZone: 'Asia/Seoul',
  };
  await learner.patch('/me', settings);
  expect(await learner.get('/me')).toMatchObject(settings);
});

test('an older edit that arrives late wins only the fields that no newer one set', async () => {
  const learner = await signIn(server);
  await learner.patch('/me', { defaultLevel: 'detailed', at: '2027-03-10T11:00:00Z' });
  const me = await learner.patch('/me', {
    defaultLevel: 'simple',
    reminderTime: '08:00',
    at: '2027-03-10T10:00:00Z',
  });
  expect(me).toMatchObject({ defaultLevel: 'detailed', reminderTime: '08:00' });
});

test('"Delete my records" leaves no row, job or file', async () => {
  const learner = await learnerWithEveryKindOfRecord();
  await startHeldRun(server, learner);
  await learner.delete('/me');

  for (const trace of [learner.userId, learner.email, keyedHash(server.config, learner.email)]) {
    expect(await tablesHolding(server.db, trace)).toEqual([]);
  }
  expect(await filesOf(server.config.mediaDir, learner.userId)).toEqual([]);
});

test('"Delete my records" ends the tokens of every device', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, { email: phone.email });
  await phone.delete('/me');
  expect(await outcomeOf(tablet.createBook())).toBe('account_deleted');
});

test('"Delete my records" leaves other learners alone', async () => {
  const other = await learnerWithEveryKindOfRecord();
  const before = await other.get('/sync');
  await (await learnerWithEveryKindOfRecord()).delete('/me');
  expect(await other.get('/sync')).toEqual(before);
  expect(await filesOf(server.config.mediaDir, other.userId)).toHaveLength(2);
});

test("no cache may keep a learner's records", async () => {
  const { token } = await signIn(server);
  const reply = await fetch(`${server.url}/sync`, { headers: { authorization: `Bearer ${token}` } });
  expect(reply.headers.get('cache-control')).toBe('no-store');
});
