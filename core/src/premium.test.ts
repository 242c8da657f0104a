import { expect, test } from 'vitest';
import { annualSavingPercent, isPremiumByCache } from './premium';

test.each([
  ['2027-06-04T08:00:00Z', true],
  ['2027-06-04T08:00:01Z', false],
])('a cached entitlement lasts three days: at %s it is %s', (now, holds) => {
  expect(isPremiumByCache({ isPremium: true }, new Date('2027-06-01T08:00:00Z'), new Date(now))).toBe(holds);
});

test('the annual saving is rounded down', () => {
  expect(annualSavingPercent(5, 44)).toBe(26);
});
