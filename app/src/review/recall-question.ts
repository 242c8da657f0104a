import type { Question } from '@homework/core';

/** A question that was once missed if there is one, and another at each review. */
export function recallQuestion(questions: Question[], timesMarked: number): Question | undefined {
  const missed = questions.filter((question) => question.correct === false);
  const candidates = missed.length > 0 ? missed : questions;
  return candidates[timesMarked % candidates.length];
}
