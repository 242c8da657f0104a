import type { Explanation, RunRequest } from '@homework/core';
import type { ProblemKind } from '../api/api-problem';

export interface Submission {
  request: RunRequest;
  photoIds: string[];
}

/** What the phone stores of a run, from Submit until sync has brought its outcome. */
export interface Run {
  id: string;
  /** For History, until the model has written one. It may be empty. */
  title: string;
  createdAt: string;
  /** Null once the server has accepted it. */
  submission: Submission | null;
  /** The submit and its retries got no answer, so the run failed and a cancel was queued. */
  wentUnanswered: boolean;
}

export type RunStage = 'pending' | 'uploading' | 'ocr' | 'explaining' | 'done' | 'failed' | 'cancelled';

export interface RunContext {
  run: Run;
  /** The latest that the server has said. */
  explanation: Explanation | null;
  /** Why a pending run is not being sent, other than being offline. */
  heldBy: ProblemKind | null;
}

export interface RunProgress extends RunContext {
  stage: RunStage;
}

/** The failed run whose place this one takes, if it is a retry. */
export function retriedIdOf({ submission }: Run): string | null {
  const request = submission?.request;
  return request && 'failedExplanationId' in request ? request.failedExplanationId : null;
}
