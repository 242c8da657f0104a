import { randomUUID } from 'node:crypto';
import type { Question } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { findExplanation } from '../explanations/find-explanation';
import { toTaughtLesson } from '../explanations/taught-lesson';
import type { Task } from '../jobs/task';
import type { DraftQuestion } from '../model/study-model';
import { recordChange } from '../sync/changes';
import { writeQuiz } from '../teaching/write-quiz';

function unanswered(draft: DraftQuestion): Question {
  return { ...draft, id: randomUUID(), userAnswer: null, correct: null, feedback: '', retry: null };
}

async function endQuiz(
  tx: LearnerTransaction,
  id: string,
  status: 'done' | 'failed',
  questions: Question[],
): Promise<void> {
  const ended = await tx.db
    .updateTable('quizzes')
    .set({ status, questions: JSON.stringify(questions) })
    .where((eb) => eb.and({ id, userId: tx.userId, status: 'pending' }))
    .returning('requested')
    .executeTakeFirst();
  // The phone need not hear of a failure that nobody asked for.
  if (ended && (status === 'done' || ended.requested)) await recordChange(tx, 'quiz', id);
}

export const quizTask: Task = {
  async perform(attempt) {
    const { model, job, signal } = attempt;
    const explanation = await findExplanation(attempt, job.recordId);
    const call = { highPrecision: explanation.highPrecision, signal };
    const { questions } = await writeQuiz(model, toTaughtLesson(explanation), call);
    return (tx) => endQuiz(tx, job.recordId, 'done', questions.map(unanswered));
  },

  fail: (tx, job) => endQuiz(tx, job.recordId, 'failed', []),
};
