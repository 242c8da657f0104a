import { expect, test } from 'vitest';
import { holdWritesTo } from './support/held-writes';
import { aPhoneOf, sync } from './support/phones';
import { aLearner, onApi, untilJobsEnd } from './support/servers';

test('a write that commits late, during another device’s sync, is not skipped', async () => {
  const learner = await aLearner();
  const explanation = await learner.explain();
  await untilJobsEnd(learner);
  const { account } = await aPhoneOf(learner);

  // The book is held with its place in the sync feed. A write that overtook it would move the cursor past it.
  const hold = await holdWritesTo('books');
  const lateBook = learner.createBook();
  await hold.untilWaiting(1);
  const bookmark = onApi(1, learner).patch(`/explanations/${explanation.id}`, { bookmarked: true });
  await Promise.race([bookmark, hold.untilWaiting(2)]);
  await sync(account);
  const [book] = await Promise.all([lateBook, bookmark, hold.release()]);
  await sync(account);

  const { books, explanations } = account.records.getState();
  expect([...books.keys()]).toEqual([book.id]);
  expect(explanations.get(explanation.id)).toMatchObject({ bookmarked: true });
});
