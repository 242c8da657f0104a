import type { ExplanationEdit } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { recordChange } from '../sync/changes';
import { winningEdits } from '../sync/last-write-wins';
import { type ExplanationRow, findExplanation } from './find-explanation';

export async function editExplanation(
  tx: LearnerTransaction,
  id: string,
  { at, ...fields }: ExplanationEdit,
): Promise<ExplanationRow> {
  const explanation = await findExplanation(tx, id);
  const edits = winningEdits(explanation, fields, { at, now: tx.now });
  if (!edits) return explanation;
  await recordChange(tx, 'explanation', id);
  return tx.db
    .updateTable('explanations')
    .set(edits)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
