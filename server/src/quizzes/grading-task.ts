import assert from 'node:assert';
import type { Attempt as QuizAttempt } from '@homework/core';
import { findExplanation } from '../explanations/find-explanation';
import { enqueueJob } from '../jobs/enqueue';
import type { Task } from '../jobs/task';
import type { Grade } from '../model/study-model';
import { gradeAnswer } from '../teaching/grade-answer';
import { answersAwaitingGrading, findQuestion, storeQuestion } from './answer-question';
import { findQuizzes } from './find-quiz';

const LONGEST_PAUSE_SECONDS = 3600;

function graded<Answered extends QuizAttempt>(
  answered: Answered,
  grades: Map<string | null, Grade>,
): Answered {
  return answered.correct === null ? { ...answered, ...grades.get(answered.userAnswer) } : answered;
}

export const gradingTask: Task = {
  async perform(attempt) {
    const { model, job, signal } = attempt;
    assert(job.explanationId);
    const { id, language, highPrecision } = await findExplanation(attempt, job.explanationId);
    const { question: asked } = await findQuestion(attempt, id, job.recordId);

    const grades = new Map<string | null, Grade>();
    for (const answer of answersAwaitingGrading(asked)) {
      const request = { prompt: asked.prompt, modelAnswer: asked.modelAnswer, answer, language };
      const { correct, feedback } = await gradeAnswer(model, request, { highPrecision, signal });
      grades.set(answer, { correct, feedback: feedback || asked.reason });
    }

    return async (tx) => {
      // Read again, as the learner has gone on answering meanwhile.
      const { quiz, question } = await findQuestion(tx, id, job.recordId);
      const retry = question.retry && graded(question.retry, grades);
      await storeQuestion(tx, quiz, { ...graded(question, grades), retry });
    };
  },

  /** The answer stays "awaiting grading", and is tried again after a pause that doubles each time. */
  async fail(tx, job) {
    assert(job.explanationId);
    const [quiz] = await findQuizzes(tx, [job.explanationId]);
    const failures = (job.failures ?? 0) + 1;
    const pauseSeconds = Math.min(2 ** failures, LONGEST_PAUSE_SECONDS);
    if (quiz) await enqueueJob(tx, { ...job, failures }, 'early', pauseSeconds);
  },
};
