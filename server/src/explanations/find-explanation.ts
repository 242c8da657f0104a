import type { Explanation } from '@homework/core';
import type { Scope } from '../account/with-learner';
import type { Row } from '../db/tables';
import { notFound, Refusal } from '../refusal';

export type ExplanationRow = Row<'explanations'>;

export function toExplanation(row: ExplanationRow): Explanation {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function findExplanations({ db, userId }: Scope, ids: string[]): Promise<ExplanationRow[]> {
  return db
    .selectFrom('explanations')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
}

export async function findExplanation(scope: Scope, id: string): Promise<ExplanationRow> {
  const [explanation] = await findExplanations(scope, [id]);
  if (!explanation) throw notFound();
  return explanation;
}

export async function findFinishedExplanation(scope: Scope, id: string): Promise<ExplanationRow> {
  const explanation = await findExplanation(scope, id);
  if (explanation.status !== 'done') throw new Refusal('not_finished', 'This explanation is not finished.');
  return explanation;
}
