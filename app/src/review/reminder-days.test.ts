import { afterEach, expect, test, vi } from 'vitest';
import { reminderDays } from './reminder-days';

const morning = () => ({ today: '2027-10-29', now: new Date('2027-10-29T08:00'), time: '17:30' });

afterEach(() => vi.unstubAllEnvs());

test('nothing is scheduled while nothing is due', () => {
  expect(reminderDays({}, morning())).toEqual([]);
});

test('the first reminder is on the first day with something due', () => {
  expect(reminderDays({ '2027-11-02': ['a'] }, morning())[0].at).toEqual(new Date('2027-11-02T17:30'));
});

test('a time that has passed today is left out', () => {
  const evening = { ...morning(), now: new Date('2027-10-29T19:00') };
  expect(reminderDays({ '2027-10-29': ['a'] }, evening)[0].at).toEqual(new Date('2027-10-30T17:30'));
});

test('what is not reviewed stays in the next days’ counts', () => {
  const days = reminderDays({ '2027-10-30': ['a'], '2027-11-01': ['a', 'b'] }, morning());
  expect(days.slice(0, 3).map((day) => day.dueCount)).toEqual([1, 1, 2]);
});

test('a reminder keeps its time on the wall when the clocks change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const [before, after] = reminderDays({ '2027-10-30': ['a'] }, morning());
  expect([before.at, after.at]).toEqual([new Date('2027-10-30T15:30Z'), new Date('2027-10-31T16:30Z')]);
});
