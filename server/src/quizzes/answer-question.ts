import { afterAnswer, type Question, type Quiz, type QuizAnswer, scoreOf } from '@homework/core';
import { uniq } from 'es-toolkit';
import type { LearnerTransaction, Scope } from '../account/with-learner';
import { enqueueJob } from '../jobs/enqueue';
import { dropJobs } from '../jobs/job-table';
import { limitRate } from '../rate-limits/rate-limits';
import { notFound, Refusal } from '../refusal';
import { recordChange } from '../sync/changes';
import { findQuiz } from './find-quiz';

/** Of the first attempt and the retry. */
export function answersAwaitingGrading(question: Question): string[] {
  const ungraded = [question, question.retry].filter((attempt) => attempt?.correct === null);
  return uniq(ungraded.flatMap((attempt) => attempt?.userAnswer ?? []));
}

export async function findQuestion(
  scope: Scope,
  explanationId: string,
  questionId: string,
): Promise<{ quiz: Quiz; question: Question }> {
  const quiz = await findQuiz(scope, explanationId);
  const question = quiz.questions.find(({ id }) => id === questionId);
  if (!question) throw notFound();
  return { quiz, question };
}

export async function storeQuestion(tx: LearnerTransaction, quiz: Quiz, changed: Question): Promise<void> {
  const questions = quiz.questions.map((question) => (question.id === changed.id ? changed : question));
  const score = scoreOf(questions);
  const isJustCompleted = score !== null && quiz.completedAt === null;
  await tx.db
    .updateTable('quizzes')
    .set({ questions: JSON.stringify(questions), score, completedAt: isJustCompleted ? tx.now : undefined })
    .where('id', '=', quiz.id)
    .execute();
  await recordChange(tx, 'quiz', quiz.id);
}

/** Stores the answer at once. A written one is graded on the queue, however full that is. */
export async function answerQuestion(tx: LearnerTransaction, answer: QuizAnswer): Promise<Quiz> {
  const { explanationId, questionId } = answer;
  const { quiz, question } = await findQuestion(tx, explanationId, questionId);
  const answered = afterAnswer(question, answer);
  if (answered === question) return quiz;

  if (question.kind === 'written') {
    await limitRate(tx, 'gradings');
    // One job grades all that a question has waiting, so it takes the place of any earlier one.
    const job = { kind: 'grading', recordId: questionId, explanationId } as const;
    await dropJobs(tx, job);
    await enqueueJob(tx, job, 'awaited');
  } else if (!question.options.includes(answer.answer)) {
    throw new Refusal('invalid_request', 'answer: Not the text of one of the options');
  }
  await storeQuestion(tx, quiz, answered);
  return findQuiz(tx, explanationId);
}
