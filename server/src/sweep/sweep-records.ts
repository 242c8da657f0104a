import { type LearnerTransaction, withLearnerIfAny } from '../account/with-learner';
import { removePhotos } from '../captures/photos';
import { DAY_MS, MINUTE_MS, shifted } from '../clock';
import type { Context } from '../context';
import { deleteExplanation } from '../explanations/delete-explanation';
import { dropJobs } from '../jobs/job-table';
import { TASKS } from '../jobs/tasks';

const STUCK_AFTER_MS = 30 * MINUTE_MS;
const UNUSED_PHOTO_KEPT_MS = 50 * MINUTE_MS;

const WORK = [
  { kind: 'explanation', table: 'explanations' },
  { kind: 'reading', table: 'readings' },
  { kind: 'followUp', table: 'followUps' },
  { kind: 'quiz', table: 'quizzes' },
] as const;

/** A record that cannot be tidied must not hold up the rest. */
async function tidyEach<Found extends { userId: string }>(
  context: Context,
  records: Found[],
  tidy: (tx: LearnerTransaction, record: Found) => Promise<void>,
): Promise<void> {
  for (const record of records) {
    await withLearnerIfAny(context, record.userId, (tx) => tidy(tx, record)).catch((err: unknown) =>
      context.log.error({ err }, 'A record could not be swept'),
    );
  }
}

async function failStuckWork(context: Context, startedBefore: Date): Promise<void> {
  for (const { kind, table } of WORK) {
    const stuck = await context.db
      .selectFrom(table)
      .select(['id', 'userId'])
      .where('status', '=', 'pending')
      .where('createdAt', '<', startedBefore)
      .execute();
    await tidyEach(context, stuck, async (tx, { id, userId }) => {
      const job = { kind, userId, recordId: id };
      await dropJobs(tx, job);
      await TASKS[kind].fail(tx, job);
    });
  }
}

async function removeUnusedPhotos(context: Context, sentBefore: Date): Promise<void> {
  const captures = await context.db
    .selectFrom('photos')
    .select(['userId', 'captureId'])
    .distinct()
    .where('usedByRun', '=', false)
    .where('createdAt', '<', sentBefore)
    .execute();
  await tidyEach(context, captures, (tx, { captureId }) =>
    removePhotos(tx, captureId, (photo) => !photo.usedByRun && photo.createdAt < sentBefore),
  );
}

/** History does not show these, so the learner cannot delete them. */
async function removeHiddenRuns(context: Context, startedBefore: Date): Promise<void> {
  const hidden = await context.db
    .selectFrom('explanations')
    .select(['id', 'userId'])
    .where((eb) => eb.or({ status: 'cancelled', failureReason: 'unreadable' }))
    .where('createdAt', '<', startedBefore)
    .execute();
  await tidyEach(context, hidden, (tx, { id }) => deleteExplanation(tx, id));
}

/** Safe to run in several processes at once. */
export async function sweepRecords(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const dayAgo = shifted(now, -DAY_MS);
  await failStuckWork(context, shifted(now, -STUCK_AFTER_MS));
  await removeUnusedPhotos(context, shifted(now, -UNUSED_PHOTO_KEPT_MS));
  await removeHiddenRuns(context, dayAgo);
  await db.deleteFrom('adTickets').where('redeemed', '=', false).where('createdAt', '<', dayAgo).execute();
  for (const table of ['signInCodes', 'sessions', 'rateLimits'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
