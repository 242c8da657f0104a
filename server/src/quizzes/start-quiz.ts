import type { Quiz } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { findFinishedExplanation } from '../explanations/find-explanation';
import { enqueueJob, hurryJob, requireRoomInQueue } from '../jobs/enqueue';
import type { Urgency } from '../jobs/model-job';
import { limitRate } from '../rate-limits/rate-limits';
import { findQuiz, findQuizzes } from './find-quiz';

function enqueueQuiz(tx: LearnerTransaction, id: string, urgency: Urgency): Promise<void> {
  return enqueueJob(tx, { kind: 'quiz', recordId: id, explanationId: id }, urgency);
}

async function storePendingQuiz(
  tx: LearnerTransaction,
  id: string,
  { requested }: { requested: boolean },
): Promise<void> {
  // The deadline for stuck work counts from `createdAt`, so it starts afresh.
  const pending = { status: 'pending', requested, createdAt: tx.now } as const;
  await tx.db
    .insertInto('quizzes')
    .values({ id, userId: tx.userId, ...pending })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(pending))
    .execute();
}

/** Has the quiz written when the model is idle, so that it is on the phone before the learner asks. */
export async function prepareQuiz(tx: LearnerTransaction, id: string): Promise<void> {
  await storePendingQuiz(tx, id, { requested: false });
  await enqueueQuiz(tx, id, 'whenIdle');
}

/** Puts back a quiz whose preparation gave way to other work. The learner may have asked for it meanwhile. */
export async function requeueQuiz(tx: LearnerTransaction, id: string): Promise<void> {
  const [quiz] = await findQuizzes(tx, [id]);
  if (quiz) await enqueueQuiz(tx, id, quiz.requested ? 'awaited' : 'whenIdle');
}

export async function requestQuiz(tx: LearnerTransaction, explanationId: string): Promise<Quiz> {
  const { id } = await findFinishedExplanation(tx, explanationId);
  const [quiz] = await findQuizzes(tx, [id]);
  const isUnderWay = quiz?.status === 'pending';
  if (quiz?.status === 'done' || (isUnderWay && quiz.requested)) return quiz;

  await limitRate(tx, 'quizzes');
  await requireRoomInQueue(tx);
  await storePendingQuiz(tx, id, { requested: true });
  await (isUnderWay ? hurryJob(tx, id) : enqueueQuiz(tx, id, 'awaited'));
  return findQuiz(tx, id);
}
