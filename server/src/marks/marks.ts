import { type Mark, type ReviewItem, reviewItemFrom } from '@homework/core';
import type { LearnerTransaction, Scope } from '../account/with-learner';
import { findFinishedExplanation } from '../explanations/find-explanation';
import { limitRate } from '../rate-limits/rate-limits';
import { notFound } from '../refusal';
import { recordCreation } from '../sync/changes';

export function findMarks({ db, userId }: Scope, ids: string[]): Promise<Mark[]> {
  return db.selectFrom('marks').selectAll().where('userId', '=', userId).where('id', 'in', ids).execute();
}

async function reviewItemOfMark(scope: Scope, markId: string): Promise<ReviewItem> {
  const [mark] = await findMarks(scope, [markId]);
  if (!mark) throw notFound();
  const marks = await scope.db
    .selectFrom('marks')
    .selectAll()
    .where('userId', '=', scope.userId)
    .where('explanationId', '=', mark.explanationId)
    .execute();
  return reviewItemFrom(marks);
}

export async function addMark(tx: LearnerTransaction, mark: Mark): Promise<ReviewItem> {
  if (await recordCreation(tx, 'mark', mark.id)) {
    await findFinishedExplanation(tx, mark.explanationId);
    await limitRate(tx, 'smallRecords');
    await tx.db
      .insertInto('marks')
      .values({ ...mark, userId: tx.userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return reviewItemOfMark(tx, mark.id);
}
