import { addDays, daysBetween, type LocalDate, type Mark } from '@homework/core';
import { orderBy, uniq } from 'es-toolkit';

/** How many days before an exam get extra practice. */
export const PRACTICE_DAYS = 14;

interface ExamPage {
  explanationId: string;
  marks: Mark[];
  quizMisses: number;
}

export interface DueDate {
  explanationId: string;
  date: LocalDate;
}

/**
 * Spreads the least practised pages over the days that are left before the exam, weakest first.
 * It is worked out anew each day, so a missed day's pages still come up, and a finished round starts another.
 */
export function examPractice(pages: ExamPage[], examDate: LocalDate, today: LocalDate): DueDate[] {
  const opening = addDays(examDate, -PRACTICE_DAYS);
  const firstDay = today > opening ? today : opening;
  const daysLeft = daysBetween(firstDay, examDate);
  if (daysLeft <= 0) return [];

  const standings = pages.map(({ explanationId, marks, quizMisses }) => {
    // Today's marks are left out, so that today's share does not change while it is worked through.
    const earlier = marks.filter((mark) => mark.localDate < today);
    return {
      explanationId,
      quizMisses,
      memorized: earlier.filter((mark) => mark.kind === 'memorized').length,
      practised: uniq(earlier.map((mark) => mark.localDate)).filter((date) => date >= opening).length,
      isDoneToday: earlier.length < marks.length,
    };
  });
  const ranked = orderBy(standings, ['practised', 'quizMisses', 'memorized'], ['asc', 'desc', 'asc']);
  const round = ranked.filter(({ practised }) => practised === ranked[0]?.practised);
  const perDay = Math.ceil(round.length / daysLeft);

  return round.flatMap(({ explanationId, isDoneToday }, rank) => {
    const date = addDays(firstDay, Math.floor(rank / perDay));
    return isDoneToday && date === today ? [] : [{ explanationId, date }];
  });
}
