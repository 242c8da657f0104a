import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import { chunk, range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { AndroidStorage } from '../../../test/support/android-storage';
import { AccountStorage } from './account-storage';
import { Details } from './details';
import { openPhoneCopy } from './phone-copy';

const anExplanation = () => ({
  id: randomUUID(),
  parentExplanationId: null,
  status: 'done',
  failureReason: null,
  mode: 'explain',
  level: 'standard',
  subject: '数学',
  title: '題'.repeat(80),
  bookmarked: false,
  createdAt: '2027-02-01T10:00:00.000Z',
  bodyMarkdown: 'x'.repeat(6000),
});

const aMarkOn = ({ id }) => ({
  id: randomUUID(),
  explanationId: id,
  kind: 'read',
  at: '2027-02-02T10:00:00.000Z',
  localDate: '2027-02-02',
});

function aPage(cursor, news) {
  const nothing = { explanations: [], threads: [], quizzes: [], books: [], marks: [] };
  return { cursor, more: false, deletedExplanationIds: [], deletedBookIds: [], ...nothing, ...news };
}

async function open(android) {
  const storage = new AccountStorage(android, 'learner');
  const details = new Details(storage, new QueryClient());
  return { details, copy: await openPhoneCopy(storage, details) };
}

test('a page that is applied again after a failure adds nothing twice', async () => {
  const { copy } = await open(new AndroidStorage());
  const mark = aMarkOn(anExplanation());
  await copy.apply(aPage(1, { marks: [mark] }));
  await copy.apply(aPage(2, { marks: [mark] }));
  expect(copy.records().markLogs.get(mark.explanationId).marks).toEqual([mark]);
});

test('the cursor stays where it was when a page cannot be stored', async () => {
  const android = Object.assign(new AndroidStorage(), { capacity: 1000 });
  const { copy } = await open(android);
  await expect(copy.apply(aPage(1, { explanations: [anExplanation()] }))).rejects.toThrow('full');
  expect((await open(android)).copy.cursor()).toBe(0);
});

test('a deleted explanation leaves no trace in storage', async () => {
  const android = new AndroidStorage();
  const { copy } = await open(android);
  const explanation = anExplanation();
  const threads = [{ explanationId: explanation.id, followUps: [] }];
  await copy.apply(aPage(1, { explanations: [explanation], threads, marks: [aMarkOn(explanation)] }));
  await copy.apply(aPage(2, { deletedExplanationIds: [explanation.id] }));
  expect([...android.values].join()).not.toContain(explanation.id);
});

describe('with 5,000 explanations of 6 KB in one book, and 20,000 marks', () => {
  const android = new AndroidStorage();
  const all = range(5000).map(anExplanation);

  beforeAll(async () => {
    const { copy } = await open(android);
    const pages = all.map(({ id }) => ({ id: randomUUID(), explanationId: id }));
    await copy.apply(aPage(1, { books: [{ id: randomUUID(), title: 'All', pages }] }));
    for (const explanations of chunk(all, 1000)) {
      const marks = range(4).flatMap(() => explanations.map(aMarkOn));
      await copy.apply(aPage(copy.cursor() + 1, { explanations, marks }));
    }
  });

  test('all of it opens after a restart', async () => {
    const { copy, details } = await open(android);
    expect(copy.records().explanations.size).toBe(5000);
    expect([...copy.records().markLogs.values()].flatMap((log) => log.marks)).toHaveLength(20_000);
    expect(await details.read('explanation', all[4999].id)).toEqual(all[4999]);
  });

  test('no stored value passes 1 MB', () => {
    const sizes = [...android.values.values()].map((value) => value.length);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });
});
