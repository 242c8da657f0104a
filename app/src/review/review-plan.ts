import { reviewItemFrom, type LocalDate, type Mark, type ReviewItem } from '@homework/core';
import { groupBy, mapValues, uniq } from 'es-toolkit';
import type { MarkLog, Records } from '../offline/records';
import { examPractice, type DueDate } from './exam-practice';

// A log is replaced when it grows, so only the item that was just marked is worked out again.
const items = new WeakMap<MarkLog, ReviewItem>();

export function reviewItemOf(log: MarkLog): ReviewItem {
  const item = items.get(log) ?? reviewItemFrom(log.marks);
  items.set(log, item);
  return item;
}

/** The explanations that are due on each day from today on. Today has the overdue ones too, longest due first. */
export function dueByDay(records: Records, today: LocalDate): Record<LocalDate, string[]> {
  const scheduled = [...records.markLogs.values()]
    .map((log): DueDate => ({ explanationId: log.id, date: reviewItemOf(log).nextDueDate }))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const due = [...practiceForExams(records, today), ...scheduled].filter(({ explanationId }) =>
    records.explanations.has(explanationId),
  );
  const byDay = groupBy(due, ({ date }) => (date < today ? today : date));
  return mapValues(byDay, (day) => uniq(day.map(({ explanationId }) => explanationId)));
}

/** In the order of a sitting: those with a missed quiz question first. */
export function dueToday(records: Records, today: LocalDate): string[] {
  const due = dueByDay(records, today)[today] ?? [];
  const wasMissed = (id: string): boolean => records.quizMisses.has(id);
  return [...due.filter(wasMissed), ...due.filter((id) => !wasMissed(id))];
}

export function marksByDay({ markLogs, explanations }: Records): Record<LocalDate, Mark[]> {
  // A first sync may bring a mark before its explanation.
  const marks = [...markLogs.values()].filter(({ id }) => explanations.has(id)).flatMap((log) => log.marks);
  return groupBy(marks, (mark) => mark.localDate);
}

function practiceForExams({ books, markLogs, quizMisses }: Records, today: LocalDate): DueDate[] {
  return [...books.values()].flatMap(({ pages, examDate }) => {
    if (!examDate) return [];
    const examPages = pages.map(({ explanationId }) => ({
      explanationId,
      marks: markLogs.get(explanationId)?.marks ?? [],
      quizMisses: quizMisses.get(explanationId)?.count ?? 0,
    }));
    return examPractice(examPages, examDate, today);
  });
}
