import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { inPageOrder, isPageReadOnly, refusalToAddPage } from './book-rules';
import { TIER_LIMITS } from './limits';

const { free, premium } = TIER_LIMITS;
const anyId = fc.constantFrom(...'abcdefgh');
const ordered = (ids, order) =>
  inPageOrder(
    ids.map((id) => ({ id })),
    order,
  ).map(({ id }) => id);

test.each([
  [{ ageRank: 1, pageCount: 19 }, null],
  [{ ageRank: 0, pageCount: 20 }, 'page_limit'],
  [{ ageRank: 2, pageCount: 0 }, 'book_limit'],
])('on the free plan, adding to a book with %j is refused with %s', (book, refusal) => {
  expect(refusalToAddPage(book, free)).toBe(refusal);
});

test('on premium, every book takes another page', async () => {
  await fc.assert(
    fc.property(fc.record({ ageRank: fc.nat(), pageCount: fc.nat() }), (book) => {
      expect(refusalToAddPage(book, premium)).toBeNull();
    }),
  );
});

test('on the free plan, the twenty-first page is the first that is read-only', () => {
  expect([19, 20].map((position) => isPageReadOnly(position, free))).toEqual([false, true]);
});

test('no order loses or repeats a page', async () => {
  await fc.assert(
    fc.property(fc.uniqueArray(anyId), fc.array(anyId), (ids, order) => {
      expect(ordered(ids, order).sort()).toEqual([...ids].sort());
    }),
  );
});

test('named pages come in their order, and the others follow as they were', async () => {
  await fc.assert(
    fc.property(fc.uniqueArray(anyId), fc.uniqueArray(anyId), (ids, order) => {
      const named = order.filter((id) => ids.includes(id));
      const others = ids.filter((id) => !order.includes(id));
      expect(ordered(ids, order)).toEqual([...named, ...others]);
    }),
  );
});
