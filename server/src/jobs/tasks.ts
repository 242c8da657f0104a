import { followUpTask } from '../follow-ups/follow-up-task';
import { gradingTask } from '../quizzes/grading-task';
import { quizTask } from '../quizzes/quiz-task';
import { explanationTask } from '../runs/explanation-task';
import { readingTask } from '../runs/reading-task';
import type { ModelJob } from './model-job';
import type { Task } from './task';

export const TASKS: Record<ModelJob['kind'], Task> = {
  reading: readingTask,
  explanation: explanationTask,
  followUp: followUpTask,
  quiz: quizTask,
  grading: gradingTask,
};
