import { RefusalBody, type RefusalCode } from '@homework/core';
import { isAxiosError } from 'axios';

export type ProblemKind = RefusalCode | 'no_answer' | 'unexpected';

/** The only error that leaves the API client, so that screens and the outbox never see an axios one. */
export class ApiProblem extends Error {
  readonly kind: ProblemKind;

  constructor(kind: ProblemKind, options?: ErrorOptions) {
    super(kind, options);
    this.kind = kind;
  }
}

export function problemKindOf(error: unknown): ProblemKind {
  if (error instanceof ApiProblem) return error.kind;
  if (!isAxiosError(error)) return 'unexpected';
  if (!error.response) return 'no_answer';
  return RefusalBody.safeParse(error.response.data).data?.code ?? 'unexpected';
}

const PASSING: ProblemKind[] = [
  'no_answer',
  'unexpected',
  'unauthorized',
  'account_deleted',
  'rate_limited',
  'busy',
];

/** Whether the trouble lies with the connection, the server or the session, and not with the request. */
export function isPassing(kind: ProblemKind): boolean {
  return PASSING.includes(kind);
}

/** Sending the same photo again cannot mend these. */
export function isBadPhoto(kind: ProblemKind | null): boolean {
  return kind === 'photo_format' || kind === 'photo_too_large' || kind === 'photo_needs_crop';
}

export function needsRun(kind: ProblemKind | null): boolean {
  return kind === 'no_runs_left' || kind === 'fair_use_reached';
}

export function needsPremium(kind: ProblemKind | null): boolean {
  return kind === 'premium_required' || kind === 'too_many_photos' || kind === 'text_too_long';
}
