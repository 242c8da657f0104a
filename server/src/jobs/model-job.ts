export const MODEL_QUEUE = 'model-work';

/** A job holds ids only, never study content. */
export interface ModelJob {
  kind: 'reading' | 'explanation' | 'followUp' | 'quiz' | 'grading';
  userId: string;
  /** The reading, explanation, follow-up, quiz or quiz question to work on. */
  recordId: string;
  /** The explanation whose deletion ends this job. A reading has none, as runs share it. */
  explanationId?: string;
  /** How often the model has failed at this grading. */
  failures?: number;
}

/** Higher goes first. The gaps are wider than any learner's backlog, which lowers a job within its class. */
export const PRIORITY = { awaited: 2_000_000, early: 1_000_000, whenIdle: 0 };
export type Urgency = keyof typeof PRIORITY;
