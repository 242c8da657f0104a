import { addDays } from './local-date';
import type { Mark, ReviewItem } from './marks';

/** Days until the next review, for stages 1 to 5. */
export const REVIEW_INTERVALS = [1, 3, 7, 14, 30] as const;

// The id settles ties, so that every device orders the same marks in the same way.
function later(a: Mark, b: Mark): Mark {
  const gap = Date.parse(a.at) - Date.parse(b.at);
  return gap > 0 || (gap === 0 && a.id > b.id) ? a : b;
}

/** The schedule that follows from all the marks of one explanation, given in any order. There must be one. */
export function reviewItemFrom(marks: Mark[]): ReviewItem {
  const latest = marks.reduce(later);
  const memorized = marks.filter((mark) => mark.kind === 'memorized');
  const stage = Math.min(memorized.length, REVIEW_INTERVALS.length);
  // Reading on the day of a memorized mark does not bring the item forward.
  const memorizedThatDay = memorized.some((mark) => mark.localDate === latest.localDate);
  const interval = memorizedThatDay ? REVIEW_INTERVALS[stage - 1] : undefined;
  return {
    explanationId: latest.explanationId,
    stage,
    nextDueDate: addDays(latest.localDate, interval ?? 1),
    readCount: marks.length - memorized.length,
    memorizedCount: memorized.length,
  };
}
