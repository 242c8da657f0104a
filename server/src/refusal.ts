import type { RefusalCode } from '@homework/core';

/** The server says no. Thrown inside a transaction, it also undoes whatever came before. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The one answer for a record that is missing, deleted or another learner's. */
export function notFound(): Refusal {
  return new Refusal('not_found', 'There is no such record.');
}

export function unauthorized(): Refusal {
  return new Refusal('unauthorized', 'Sign in again.');
}
