import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './local-date';
import { MarkKind } from './marks';
import { reviewItemFrom } from './review-schedule';

const mark = (kind, localDate, time = '12:00') => ({
  id: `${kind} ${localDate} ${time}`,
  explanationId: 'fractions',
  kind,
  localDate,
  at: `${localDate}T${time}:00Z`,
});

// Few distinct times, so that ties are common. A local date may lie either side of the UTC date.
const anyMark = fc
  .record({
    id: fc.uuid(),
    kind: fc.constantFrom(...MarkKind.options),
    day: fc.nat(3),
    shift: fc.integer({ min: -1, max: 1 }),
  })
  .map(({ id, kind, day, shift }) => ({
    ...mark(kind, addDays('2027-05-01', day)),
    id,
    localDate: addDays('2027-05-01', day + shift),
  }));
const anyMarks = fc.uniqueArray(anyMark, { minLength: 1, selector: ({ id }) => id });

test.each([
  [1, 1, 1],
  [2, 2, 3],
  [3, 3, 7],
  [4, 4, 14],
  [5, 5, 30],
  [6, 5, 30],
])('memorized mark %i gives stage %i, due %i days later', (count, stage, days) => {
  const marks = Array.from({ length: count }, (_, daysAgo) =>
    mark('memorized', addDays('2027-05-20', -daysAgo)),
  );
  expect(reviewItemFrom(marks)).toMatchObject({ stage, nextDueDate: addDays('2027-05-20', days) });
});

test('a read mark keeps the stage and makes the item due the next day', () => {
  const marks = [
    mark('memorized', '2027-05-28'),
    mark('memorized', '2027-05-30'),
    mark('read', '2027-05-31'),
  ];
  expect(reviewItemFrom(marks)).toMatchObject({ stage: 2, nextDueDate: '2027-06-01' });
});

test('reading on the day of a memorized mark does not bring the item forward', () => {
  const marks = [
    mark('memorized', '2027-05-01'),
    mark('memorized', '2027-05-02'),
    mark('read', '2027-05-02', '18:00'),
  ];
  expect(reviewItemFrom(marks).nextDueDate).toBe('2027-05-05');
});

test('marks in any order give the same schedule', async () => {
  const inTwoOrders = anyMarks.chain((marks) =>
    fc.tuple(fc.constant(marks), fc.shuffledSubarray(marks, { minLength: marks.length })),
  );
  await fc.assert(
    fc.property(inTwoOrders, ([marks, shuffled]) => {
      expect(reviewItemFrom(shuffled)).toEqual(reviewItemFrom(marks));
    }),
  );
});

test('every mark is counted once', async () => {
  await fc.assert(
    fc.property(anyMarks, (marks) => {
      const { readCount, memorizedCount } = reviewItemFrom(marks);
      expect(readCount + memorizedCount).toBe(marks.length);
    }),
  );
});
