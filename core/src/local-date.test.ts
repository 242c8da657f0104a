import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween, isTimeZone, localDateAt } from './local-date';

const anyInstant = fc.date({ min: new Date('2024-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });

test.each([
  ['the first minute of a 25-hour day', 'America/Denver', '2027-11-07T06:00:00Z', '2027-11-07'],
  ['the last minute of a 25-hour day', 'America/Denver', '2027-11-08T06:59:00Z', '2027-11-07'],
  ['the minute after a 23-hour day', 'Europe/Berlin', '2027-03-28T22:00:00Z', '2027-03-29'],
  ['a summer night', 'Europe/Rome', '2027-08-02T22:10:00Z', '2027-08-03'],
  ['the same hour in winter', 'Europe/Rome', '2027-12-02T22:10:00Z', '2027-12-02'],
  ['midnight at an offset of 5:45', 'Asia/Kathmandu', '2027-12-31T18:15:00Z', '2028-01-01'],
])('%s falls on its own local date', (_, zone, instant, date) => {
  expect(localDateAt(new Date(instant), zone)).toBe(date);
});

test('across a change of the clocks, no local date is skipped or comes back', async () => {
  const anyChange = fc.constantFrom(
    ['America/New_York', '2027-03-14'],
    ['America/Havana', '2027-11-07'],
    ['America/Santiago', '2027-04-04'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['Europe/Lisbon', '2027-10-31'],
  );
  await fc.assert(
    fc.property(anyChange, fc.integer({ min: -1440, max: 2880 }), fc.nat(1380), ([zone, day], start, gap) => {
      const dateAt = (minute) => localDateAt(new Date(Date.parse(day) + minute * 60_000), zone);
      expect(daysBetween(dateAt(start), dateAt(start + gap))).toBeOneOf([0, 1]);
    }),
  );
});

test('adding days and counting them agree', async () => {
  await fc.assert(
    fc.property(anyInstant, fc.integer({ min: -800, max: 800 }), (instant, days) => {
      const date = localDateAt(instant, 'UTC');
      expect(daysBetween(date, addDays(date, days))).toBe(days);
    }),
  );
});

test('a leap year has a 29 February', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('only a real time zone counts as one', () => {
  expect(['Asia/Seoul', 'Middle/Earth', ''].map(isTimeZone)).toEqual([true, false, false]);
});
