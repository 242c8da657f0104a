import { expect, test } from 'vitest';
import { startOfWeek, weeksOfMonth } from './weeks';

test.each([
  ['Sunday', 0, '2027-08-01'],
  ['Monday', 1, '2027-07-26'],
])('a week can start on %s', (_name, firstWeekday, start) => {
  expect(startOfWeek('2027-08-01', firstWeekday)).toBe(start);
});

test.each([
  ['2027-02-01', 4],
  ['2027-03-01', 5],
  ['2027-08-01', 6],
])('the month from %s takes %i rows', (month, rows) => {
  expect(weeksOfMonth(month, 1)).toHaveLength(rows);
});
