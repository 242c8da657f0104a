import type { Quiz } from '@homework/core';
import type { Scope } from '../account/with-learner';
import { notFound } from '../refusal';

export type StoredQuiz = Quiz & { requested: boolean };

export async function findQuizzes({ db, userId }: Scope, explanationIds: string[]): Promise<StoredQuiz[]> {
  const rows = await db
    .selectFrom('quizzes')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', explanationIds)
    .execute();
  return rows.map((row) => ({
    ...row,
    explanationId: row.id,
    completedAt: row.completedAt?.toISOString() ?? null,
  }));
}

export async function findQuiz(scope: Scope, explanationId: string): Promise<StoredQuiz> {
  const [quiz] = await findQuizzes(scope, [explanationId]);
  if (!quiz) throw notFound();
  return quiz;
}
