import type { LearnerTransaction } from '../account/with-learner';
import type { ExplanationRow } from '../explanations/find-explanation';
import { dropJobs } from '../jobs/job-table';

/** Runs share readings when they have the same capture and the same model. */
export interface SharedReadings {
  captureId: string;
  highPrecision: boolean;
}

export function findWaitingRuns(
  { db, userId }: LearnerTransaction,
  { captureId, highPrecision }: SharedReadings,
): Promise<ExplanationRow[]> {
  return db
    .selectFrom('explanations')
    .selectAll()
    .where((eb) => eb.and({ userId, captureId, highPrecision, status: 'pending', step: 'ocr' }))
    .execute();
}

export async function stopUnwantedReadings(tx: LearnerTransaction, shared: SharedReadings): Promise<void> {
  if ((await findWaitingRuns(tx, shared)).length > 0) return;
  const { captureId, highPrecision } = shared;
  const unwanted = await tx.db
    .deleteFrom('readings')
    .where((eb) => eb.and({ userId: tx.userId, captureId, highPrecision, status: 'pending' }))
    .returning('id')
    .execute();
  for (const { id } of unwanted) await dropJobs(tx, { kind: 'reading', recordId: id });
}
