import type { Attempt } from '@homework/core';

type Grade = 'right' | 'wrong' | 'awaiting';

export function gradeOf({ correct }: Pick<Attempt, 'correct'>): Grade {
  if (correct === null) return 'awaiting';
  return correct ? 'right' : 'wrong';
}
