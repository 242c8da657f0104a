import type { LearnerTransaction } from '../account/with-learner';
import { type ExplanationRow, findExplanation } from '../explanations/find-explanation';
import { limitRate } from '../rate-limits/rate-limits';
import { recordCreation } from '../sync/changes';
import { abandonRun } from './settle-run';

/** The cancel has overtaken its submit, which will find this and take itself for a repeat. */
async function storePlaceholder(tx: LearnerTransaction, id: string): Promise<void> {
  const { defaultLevel: level, displayLanguage: language } = tx.learner;
  await limitRate(tx, 'smallRecords');
  await tx.db
    .insertInto('explanations')
    .values({ id, userId: tx.userId, status: 'cancelled', level, language, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A run that has already settled stays as it is. */
export async function cancelRun(tx: LearnerTransaction, id: string): Promise<ExplanationRow> {
  if (await recordCreation(tx, 'explanation', id)) await storePlaceholder(tx, id);
  else await abandonRun(tx, id, 'cancelled');
  return findExplanation(tx, id);
}
