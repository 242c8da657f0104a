import { expect, test } from 'vitest';
import { dueByDay, marksByDay } from './review-plan';

function recordsWith(...marks) {
  return {
    explanations: new Map(marks.map(({ explanationId }) => [explanationId, {}])),
    markLogs: new Map(marks.map((mark) => [mark.explanationId, { id: mark.explanationId, marks: [mark] }])),
    books: new Map(),
    quizMisses: new Map(),
  };
}

const read = (explanationId, localDate, at = `${localDate}T10:00:00Z`) => ({
  explanationId,
  kind: 'read',
  localDate,
  at,
});

test('overdue items are due today, longest due first', () => {
  const records = recordsWith(read('recent', '2027-05-08'), read('old', '2027-04-01'));
  expect(dueByDay(records, '2027-05-10')).toEqual({ '2027-05-10': ['old', 'recent'] });
});

test('a mark stays on the day on which it was made, whatever day that was in UTC', () => {
  const records = recordsWith(read('a', '2027-06-21', '2027-06-20T23:10:00Z'));
  expect(Object.keys(marksByDay(records))).toEqual(['2027-06-21']);
});

test('a mark stays off the calendar until sync has brought its explanation', () => {
  expect(marksByDay({ ...recordsWith(read('a', '2027-06-21')), explanations: new Map() })).toEqual({});
});
