import { expect, test } from 'vitest';
import { launchAccount } from '../../../test/support/test-account';
import { TestHandset } from '../../../test/support/test-handset';

const [explanationId, bookId, runId, otherId] = [1, 2, 3, 4].map(
  (n) => `00000000-0000-4000-8000-00000000000${n}`,
);
const at = '2027-01-08T10:00:00.000Z';
const mark = { id: otherId, explanationId, kind: 'read', at, localDate: '2027-01-08' };
const request = { id: runId, captureId: otherId, imageCount: 1, level: 'simple' };

// What phones hold in format v1. Never edit this to suit new code: migrate from it instead.
const V1 = {
  cursor: 7,
  'summaries/1': [{ id: explanationId, status: 'done', title: 'Tides', bookmarked: false, createdAt: at }],
  [`explanation/${explanationId}`]: { id: explanationId, bodyMarkdown: 'The Moon pulls.' },
  'books/2': [
    { id: bookId, title: 'Sea', examDate: null, createdAt: at, pages: [{ id: otherId, explanationId }] },
  ],
  'marks/1': [{ id: explanationId, marks: [mark] }],
  'runs/3': [
    {
      id: runId,
      title: '',
      createdAt: at,
      wentUnanswered: false,
      submission: { request, photoIds: [otherId] },
    },
  ],
  'outbox/4': [
    { id: otherId, isAccepted: false, write: { kind: 'bookmark', explanationId, bookmarked: true, at } },
  ],
};

async function launchOnV1() {
  const handset = new TestHandset('http://127.0.0.1');
  handset.setOnline(false);
  await handset.storage.multiSet(
    Object.entries(V1).map(([key, value]) => [`v1/mia/${key}`, JSON.stringify(value)]),
  );
  return launchAccount(handset, { userId: 'mia', token: 'token' });
}

test('synced records in format v1 open whole', async () => {
  const { records, details } = await launchOnV1();
  expect(records.getState().books.get(bookId).pages).toMatchObject([{ explanationId }]);
  expect(records.getState().markLogs.get(explanationId).marks).toEqual([mark]);
  expect((await details.read('explanation', explanationId)).bodyMarkdown).toBe('The Moon pulls.');
});

test('unsent work in format v1 is still waiting', async () => {
  const { records, runs } = await launchOnV1();
  expect(records.getState().explanations.get(explanationId).bookmarked).toBe(true);
  expect(runs.progress.getState()[runId]).toMatchObject({
    stage: 'pending',
    run: { submission: { request } },
  });
});
