import type { Attempt, Question, QuizAnswer } from './quizzes';

const MEMORIZED_FROM_SHARE = 0.8;

function attemptAt(question: Question, userAnswer: string): Attempt {
  if (question.kind === 'written') return { userAnswer, correct: null, feedback: '' };
  const correct = question.options.indexOf(userAnswer) === question.correctIndex;
  return { userAnswer, correct, feedback: question.reason };
}

/** Records an answer, and grades it if it is multiple choice. The same answer twice changes nothing. */
export function afterAnswer(question: Question, { answer, isRetry, at }: QuizAnswer): Question {
  if (!isRetry) {
    return question.userAnswer === null ? { ...question, ...attemptAt(question, answer) } : question;
  }
  const isLatest = question.retry === null || Date.parse(at) > Date.parse(question.retry.at);
  return isLatest ? { ...question, retry: { ...attemptAt(question, answer), at } } : question;
}

/** How many first attempts were right, or null while one is unanswered or awaiting grading. */
export function scoreOf(questions: Question[]): number | null {
  if (questions.length === 0 || questions.some((question) => question.correct === null)) return null;
  return questions.filter((question) => question.correct).length;
}

/** Holds as soon as enough first attempts are right, even while another awaits grading. */
export function offersMemorized(questions: Question[]): boolean {
  return questions.filter((question) => question.correct).length / questions.length >= MEMORIZED_FROM_SHARE;
}
