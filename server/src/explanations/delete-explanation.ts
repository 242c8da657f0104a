import type { LearnerTransaction } from '../account/with-learner';
import { removePhotos } from '../captures/photos';
import { dropJobs } from '../jobs/job-table';
import { abandonRun } from '../runs/settle-run';
import { recordChange, requireOnceOwned } from '../sync/changes';
import { findExplanations } from './find-explanation';

/** Tells sync about what the cascade is about to do to other records. */
async function recordCascade(tx: LearnerTransaction, id: string): Promise<void> {
  const { db } = tx;
  const pages = await db.selectFrom('bookPages').select('bookId').where('explanationId', '=', id).execute();
  for (const { bookId } of pages) await recordChange(tx, 'book', bookId);

  const angles = await db
    .selectFrom('explanations')
    .select('id')
    .where('parentExplanationId', '=', id)
    .execute();
  for (const angle of angles) await recordChange(tx, 'explanation', angle.id);

  // The explanation's own tombstone stands for its thread, quiz and marks.
  const ownChanges = db.deleteFrom('changes').where('userId', '=', tx.userId);
  const markIds = db.selectFrom('marks').select('id').where('explanationId', '=', id);
  await ownChanges.where('kind', 'in', ['thread', 'quiz']).where('recordId', '=', id).execute();
  await ownChanges.where('kind', '=', 'mark').where('recordId', 'in', markIds).execute();
}

async function removePhotosNoLongerUsed(tx: LearnerTransaction, captureId: string): Promise<void> {
  const others = await tx.db
    .selectFrom('explanations')
    .select('imageCount')
    .where((eb) => eb.and({ captureId, userId: tx.userId }))
    .execute();
  await removePhotos(tx, captureId, ({ index }) => others.every(({ imageCount }) => index >= imageCount));
  if (others.length === 0) await recordChange(tx, 'capture', captureId, { deleted: true });
}

/** A run in progress is cancelled and refunded first. A finished one stays charged. */
export async function deleteExplanation(tx: LearnerTransaction, id: string): Promise<void> {
  const [explanation] = await findExplanations(tx, [id]);
  if (!explanation) return requireOnceOwned(tx, 'explanation', id);

  await abandonRun(tx, id, 'cancelled');
  await dropJobs(tx, { explanationId: id });
  await recordCascade(tx, id);
  await tx.db.deleteFrom('explanations').where('id', '=', id).execute();
  await recordChange(tx, 'explanation', id, { deleted: true });
  if (explanation.captureId && explanation.imageCount > 0)
    await removePhotosNoLongerUsed(tx, explanation.captureId);
}
