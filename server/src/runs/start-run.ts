import type { RunRequest } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { deleteExplanation } from '../explanations/delete-explanation';
import { type ExplanationRow, findExplanation } from '../explanations/find-explanation';
import { admitJob, requireRoomInQueue } from '../jobs/enqueue';
import { chargeRun } from '../quota/quota';
import { limitRate } from '../rate-limits/rate-limits';
import { notFound } from '../refusal';
import { recordCreation } from '../sync/changes';
import { provisionalTitle } from './material';
import { awaitReadings } from './reading-step';
import { inputsOf } from './run-inputs';

async function insertChargedRun(tx: LearnerTransaction, request: RunRequest): Promise<ExplanationRow> {
  const inputs = await inputsOf(tx, request);
  const charge = await chargeRun(tx);
  await limitRate(tx, tx.isPremium ? 'premiumRuns' : 'freeRuns');
  return tx.db
    .insertInto('explanations')
    .values({
      ...inputs,
      ...charge,
      id: request.id,
      userId: tx.userId,
      language: request.language ?? tx.learner.displayLanguage,
      problems: JSON.stringify(inputs.problems),
      title: provisionalTitle(inputs),
      status: 'pending',
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
}

/** Charges a run and queues its work. A repeat gets the run as it now stands. */
export async function startRun(tx: LearnerTransaction, request: RunRequest): Promise<ExplanationRow> {
  const { id } = request;
  if (!(await recordCreation(tx, 'explanation', id))) return findExplanation(tx, id);

  let run = await insertChargedRun(tx, request);
  if (run.step === 'ocr' && run.captureId) {
    await requireRoomInQueue(tx);
    await awaitReadings(tx, { ...run, captureId: run.captureId });
    run = await findExplanation(tx, id);
  } else {
    await admitJob(tx, { kind: 'explanation', recordId: id, explanationId: id });
  }
  // Only now, when the new run keeps the photos in use.
  if ('failedExplanationId' in request) await deleteExplanation(tx, request.failedExplanationId);
  return run;
}
