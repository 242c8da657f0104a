import { z } from 'zod';
import { Id, Instant, learnerText } from './fields';
import { TEXT_LIMITS } from './limits';

export const QUIZ_SHAPE = { questions: 5, options: 4 } as const;

/** An answer with `correct: null` is awaiting grading. */
export const Attempt = z.object({
  userAnswer: z.string().nullable(),
  correct: z.boolean().nullable(),
  feedback: z.string(),
});
export type Attempt = z.infer<typeof Attempt>;

/** A question holds its first attempt, which is the one that scores, and its latest retry. */
export const Question = Attempt.extend({
  id: Id,
  kind: z.enum(['mcq', 'written']),
  prompt: z.string(),
  options: z.array(z.string()),
  correctIndex: z.int().nullable(),
  modelAnswer: z.string(),
  reason: z.string(),
  retry: Attempt.extend({ at: Instant }).nullable(),
});
export type Question = z.infer<typeof Question>;

export const Quiz = z.object({
  id: Id,
  explanationId: Id,
  status: z.enum(['pending', 'done', 'failed']),
  version: z.int(),
  questions: z.array(Question),
  /** How many first attempts were right. Null until all are answered and graded. */
  score: z.int().nullable(),
  completedAt: Instant.nullable(),
});
export type Quiz = z.infer<typeof Quiz>;

/** An explanation has one quiz, so its id names the quiz too. */
export const QuizRequest = z.object({ explanationId: Id });
export type QuizRequest = z.infer<typeof QuizRequest>;

/** For multiple choice, `answer` is the text of the chosen option. */
export const QuizAnswer = z.object({
  explanationId: Id,
  questionId: Id,
  answer: learnerText(TEXT_LIMITS.quizAnswer).min(1),
  isRetry: z.boolean().default(false),
  at: Instant,
});
export type QuizAnswer = z.infer<typeof QuizAnswer>;
