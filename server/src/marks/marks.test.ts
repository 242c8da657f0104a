import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

let learner, explanationId;
beforeEach(async () => {
  learner = await signIn(server);
  explanationId = (await learner.explain()).id;
});

const markOn = (localDate, kind, id = randomUUID()) =>
  learner.mark(explanationId, { id, kind, localDate, at: `${localDate}T09:00:00Z` });

test('a first memorized mark makes the item due the next day', async () => {
  expect(await markOn('2027-03-10', 'memorized')).toEqual({
    explanationId,
    stage: 1,
    nextDueDate: '2027-03-11',
    readCount: 0,
    memorizedCount: 1,
  });
});

test('a repeated mark counts once', async () => {
  const id = randomUUID();
  await race(3, () => markOn('2027-03-10', 'memorized', id));
  expect(await markOn('2027-03-10', 'memorized', id)).toMatchObject({ stage: 1, memorizedCount: 1 });
});

test('an old mark that arrives late takes its place in time', async () => {
  await markOn('2027-03-09', 'memorized');
  await markOn('2027-03-02', 'memorized');
  expect(await markOn('2027-03-05', 'read')).toMatchObject({ stage: 2, nextDueDate: '2027-03-12' });
});

test('a mark keeps the time and the local date on which it was made', async () => {
  const made = { at: '2027-03-01T00:20:00+01:00', localDate: '2027-03-01' };
  await learner.mark(explanationId, made);
  expect((await learner.get('/sync')).marks).toMatchObject([made]);
});
