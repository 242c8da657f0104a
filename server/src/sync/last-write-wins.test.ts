import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { winningEdits } from './last-write-wins';

const now = new Date('2027-03-10T12:00:00Z');
const book = { title: 'Untitled', examDate: null, editTimes: {} };

const afterEdit = (record, { at, ...fields }) => ({
  ...record,
  ...winningEdits(record, fields, { at, now }),
});

// Few distinct times, so that ties are common.
const anyEdit = fc.record(
  {
    at: fc.constantFrom(
      '2027-03-09T08:00:00Z',
      '2027-03-09T09:00:00+01:00',
      '2027-03-10T08:00:00Z',
      '2031-01-01T00:00:00Z',
    ),
    title: fc.constantFrom('Algebra', 'Biology', 'Chemistry'),
    examDate: fc.constantFrom(null, '2027-06-01'),
  },
  { requiredKeys: ['at'] },
);

test('edits in any order, some of them repeated, give the same record', async () => {
  await fc.assert(
    fc.property(fc.array(anyEdit), fc.array(anyEdit), (phone, tablet) => {
      expect([...tablet, ...phone, ...tablet].reduce(afterEdit, book)).toEqual(
        [...phone, ...tablet].reduce(afterEdit, book),
      );
    }),
  );
});

test('a phone whose clock is ahead does not beat a later edit', () => {
  const ahead = afterEdit(book, { title: 'From the future', at: '2031-01-01T00:00:00Z' });
  const later = { at: '2027-03-10T12:05:00Z', now: new Date('2027-03-10T12:06:00Z') };
  expect(winningEdits(ahead, { title: 'Biology' }, later)).toMatchObject({ title: 'Biology' });
});
