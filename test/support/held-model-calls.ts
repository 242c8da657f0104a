import { onTestFinished, vi } from 'vitest';
import { type ModelCall, ModelFailure, type StudyModel } from '../../server/src/model/study-model';
import { createCannedStudyModel } from './canned-study-model';

export interface HeldCall {
  request: unknown;
  /** Resolves when the server stops the call. */
  aborted: Promise<unknown>;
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

  async function held(request: unknown, call: ModelCall, write: HeldCall['write']): Promise<never> {
    const aborted = new Promise((resolve) => call.signal.addEventListener('abort', resolve));
    void aborted.then(() => release.reject(call.signal.reason));
    made.resolve({ request, aborted, write, finish, fail: () => release.reject(new ModelFailure('Down')) });
    await release.promise;
    return Reflect.apply(createCannedStudyModel()[method], undefined, [request, call, write]);
  }
  vi.spyOn(model, method).mockImplementationOnce(held);
  return made.promise;
}
