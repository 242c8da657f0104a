import { onTestFinished, vi } from 'vitest';
import { type ModelCall, ModelFailure, type StudyModel } from '../../server/src/model/study-model';
import { createCannedStudyModel } from './canned-study-model';
import type { TestLearner } from './test-learner';
import type { Explanation } from '@homework/core';

export interface HeldCall {
  request: unknown;
  signal: AbortSignal;
  /** Streams a draft, as `explain` and `followUp` do. */
  write(draft: unknown): void;
  /** Lets the canned model answer. */
  finish(): void;
  fail(): void;
}

/** Keeps the next call of a model method waiting, and resolves to it once it is made. */
export function holdNextCall(model: StudyModel, method: keyof StudyModel): Promise<HeldCall> {
  const made = Promise.withResolvers<HeldCall>();
  const release = Promise.withResolvers<undefined>();
  const finish = (): void => release.resolve(undefined);
  onTestFinished(finish);

  async function held(request: unknown, call: ModelCall, write: HeldCall['write']) {
    const { signal } = call;
    signal.addEventListener('abort', () => release.reject(signal.reason));
    made.resolve({ request, signal, write, finish, fail: () => release.reject(new ModelFailure('Down')) });
    await release.promise;
    return Reflect.apply(createCannedStudyModel()[method], undefined, [request, call, write]);
  }
  vi.spyOn(model, method).mockImplementationOnce(held);
  return made.promise;
}

export function failNextCall(model: StudyModel, method: keyof StudyModel): void {
  vi.spyOn(model, method).mockRejectedValueOnce(new ModelFailure('Down'));
}

/** Submits a run, and resolves once the model has been asked to explain it and is being held. */
export async function startHeldRun(
  { model }: { model: StudyModel },
  learner: TestLearner,
  fields?: object,
): Promise<Explanation & { call: HeldCall }> {
  const nextCall = holdNextCall(model, 'explain');
  return { ...(await learner.submit(fields)), call: await nextCall };
}
