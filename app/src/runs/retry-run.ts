import type { Account, AccountDevice } from '../account/account';
import { ApiProblem } from '../api/api-problem';

/** Starts a run in the place of a failed one, and gives the id of the explanation to show. */
export async function retryRun(account: Account, device: AccountDevice, failedId: string): Promise<string> {
  // A submit that went unanswered may have arrived after all. Settle that first, or it is charged twice.
  const unanswered = account.runs.unsent().find((run) => run.id === failedId);
  if (unanswered) await account.write({ kind: 'cancelRun', explanationId: failedId });
  if (!(await account.sync.now())) throw new ApiProblem('no_answer');
  const synced = account.records.getState().explanations.get(failedId);
  if (synced?.status === 'done') return failedId;

  const id = device.newId();
  if (!unanswered?.submission) {
    await account.runs.start({ id, failedExplanationId: failedId }, synced?.title ?? '');
    return id;
  }

  const { request, photoIds } = unanswered.submission;
  const photos = photoIds.map((photoId) => ({ id: device.newId(), uri: device.photoFiles.keptUri(photoId) }));
  const again = 'captureId' in request ? { ...request, id, captureId: device.newId() } : { ...request, id };
  await account.runs.start(again, unanswered.title, photos);
  await account.runs.forget(failedId);
  return id;
}
