import type { Account, AccountDevice } from '../account/account';
import { ApiProblem } from '../api/api-problem';
import { retriedIdOf, type Run } from './run';

/** Starts a run in the place of a failed one, and gives the id of the explanation to show. */
export async function retryRun(
  { runs, records, sync, write }: Account,
  { newId, photoFiles }: Pick<AccountDevice, 'newId' | 'photoFiles'>,
  failedId: string,
): Promise<string> {
  const earlierRetry = runs.unsent().find((run) => retriedIdOf(run) === failedId);
  if (earlierRetry) return earlierRetry.id;

  // A submit that went unanswered may have arrived after all. Settle that first, or it is charged twice.
  const findUnanswered = (): Run | undefined => runs.unsent().find((run) => run.id === failedId);
  if (findUnanswered()) {
    await write({ kind: 'cancelRun', explanationId: failedId });
    if (!(await sync.now())) throw new ApiProblem('no_answer');
  }
  const synced = records.getState().explanations.get(failedId);
  if (synced?.status === 'done') return failedId;

  const id = newId();
  const unanswered = findUnanswered();
  // A retry that arrived has replaced the run that it names, so it cannot be sent again.
  const retriedId = unanswered && retriedIdOf(unanswered);
  if (!unanswered?.submission || (retriedId && !records.getState().explanations.has(retriedId))) {
    await runs.start({ id, failedExplanationId: failedId }, synced?.title ?? '');
    await runs.forget(failedId);
    return id;
  }

  const { request, photoIds } = unanswered.submission;
  const photos = photoIds.map((photoId) => ({ id: newId(), uri: photoFiles.keptUri(photoId) }));
  const again = 'captureId' in request ? { ...request, id, captureId: newId() } : { ...request, id };
  await runs.start(again, unanswered.title, photos);
  await runs.forget(failedId);
  return id;
}
