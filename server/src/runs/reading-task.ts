import type { Updateable } from 'kysely';
import { type LearnerTransaction, withLearner } from '../account/with-learner';
import { readPhotoFile } from '../captures/photo-files';
import type { Tables } from '../db/tables';
import type { Task } from '../jobs/task';
import { notFound } from '../refusal';
import { advanceWaitingRuns } from './reading-step';

// Under the learner's lock, so that the file cannot be replaced between finding and opening it.
async function openPhoto(
  tx: LearnerTransaction,
  readingId: string,
): Promise<{ jpeg: Buffer; highPrecision: boolean }> {
  const { highPrecision, ...slot } = await tx.db
    .selectFrom('readings')
    .innerJoin('photos', (join) =>
      join
        .onRef('photos.captureId', '=', 'readings.captureId')
        .onRef('photos.digest', '=', 'readings.digest'),
    )
    .select(['photos.captureId', 'photos.index', 'readings.highPrecision'])
    .where('readings.id', '=', readingId)
    .executeTakeFirstOrThrow(notFound);
  return { jpeg: await readPhotoFile(tx, slot), highPrecision };
}

async function endReading(
  tx: LearnerTransaction,
  id: string,
  outcome: Updateable<Tables['readings']>,
): Promise<void> {
  const reading = await tx.db
    .updateTable('readings')
    .set(outcome)
    .where((eb) => eb.and({ id, status: 'pending' }))
    .returning(['captureId', 'highPrecision'])
    .executeTakeFirst();
  if (reading) await advanceWaitingRuns(tx, reading);
}

export const readingTask: Task = {
  async perform(attempt) {
    const { model, job, signal } = attempt;
    const { jpeg, highPrecision } = await withLearner(attempt, job.userId, (tx) =>
      openPhoto(tx, job.recordId),
    );
    const { text, hasFigure } = await model.recognize(jpeg, { highPrecision, signal });
    return (tx) => endReading(tx, job.recordId, { status: 'done', text: text.trim(), hasFigure });
  },

  fail: (tx, job) => endReading(tx, job.recordId, { status: 'failed' }),
};
