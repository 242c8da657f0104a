import type { Updateable } from 'kysely';
import type { LearnerTransaction } from '../account/with-learner';
import type { Tables } from '../db/tables';
import type { ExplanationRow } from '../explanations/find-explanation';
import { searchEntryOf } from '../history/search-index';
import { dropJobs } from '../jobs/job-table';
import { prepareQuiz } from '../quizzes/start-quiz';
import { refundRun } from '../quota/quota';
import { recordChange } from '../sync/changes';
import { stopUnwantedReadings } from './waiting-runs';

type Outcome = Updateable<Tables['explanations']>;

/** Only a pending run settles, so each does once. Resolves to undefined for any other. */
async function settle(
  tx: LearnerTransaction,
  id: string,
  outcome: Outcome,
): Promise<ExplanationRow | undefined> {
  const run = await tx.db
    .updateTable('explanations')
    .set(outcome)
    .where((eb) => eb.and({ id, userId: tx.userId, status: 'pending' }))
    .returningAll()
    .executeTakeFirst();
  if (run) {
    await recordChange(tx, 'explanation', id);
    await tx.db.insertInto('searchEntries').values(searchEntryOf(run)).execute();
  }
  return run;
}

export async function finishRun(tx: LearnerTransaction, id: string, lesson: Outcome): Promise<void> {
  if (await settle(tx, id, { ...lesson, status: 'done' })) await prepareQuiz(tx, id);
}

/** Ends a run without a result: its text is wiped, its work stops, and it is refunded. */
export async function abandonRun(
  tx: LearnerTransaction,
  id: string,
  reason: 'cancelled' | 'unreadable' | 'busy',
): Promise<void> {
  const ending: Outcome =
    reason === 'cancelled' ? { status: 'cancelled' } : { status: 'failed', failureReason: reason };
  const run = await settle(tx, id, { ...ending, bodyMarkdown: '' });
  if (!run) return;
  await refundRun(tx, run);
  await dropJobs(tx, { explanationId: id });
  if (run.step === 'ocr' && run.captureId)
    await stopUnwantedReadings(tx, { ...run, captureId: run.captureId });
}
