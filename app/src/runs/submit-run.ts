import type { Explanation } from '@homework/core';
import type { Api } from '../api/api';
import { problemKindOf, type ProblemKind } from '../api/api-problem';
import type { Device } from '../device/device';
import type { Submission } from './run';
import type { Uploads } from './uploads';

export type SubmitOutcome =
  | { type: 'accepted'; explanation: Explanation }
  | { type: 'held'; reason: ProblemKind }
  | { type: 'unanswered' }
  | { type: 'deleted' };

export interface SubmitParts {
  api: Api;
  uploads: Uploads;
  device: Pick<Device, 'photoFiles' | 'network'>;
}

/** Uploads the photos that the server lacks, then starts the run. */
export async function submitRun(
  parts: SubmitParts,
  submission: Submission,
  signal: AbortSignal,
): Promise<SubmitOutcome> {
  const outcome = await trySubmit(parts, submission, signal);
  if (outcome.type !== 'held' || outcome.reason !== 'photo_missing') return outcome;
  parts.uploads.forgetAll();
  return trySubmit(parts, submission, signal);
}

async function trySubmit(
  { api, uploads, device }: SubmitParts,
  { request, photoIds }: Submission,
  signal: AbortSignal,
): Promise<SubmitOutcome> {
  try {
    const photos = photoIds.map((id) => ({ id, uri: device.photoFiles.keptUri(id) }));
    if ('captureId' in request) await uploads.send(request.captureId, photos);
  } catch (error) {
    return { type: 'held', reason: problemKindOf(error) };
  }

  try {
    return { type: 'accepted', explanation: await api.startRun(request, signal) };
  } catch (error) {
    const reason = problemKindOf(error);
    // An earlier submit of this capture arrived, and the learner has deleted it since.
    if (reason === 'not_found' && 'captureId' in request) return { type: 'deleted' };
    // A phone that knows it is offline keeps the capture pending.
    const isUnanswered = reason === 'no_answer' && device.network.getState().isOnline;
    return isUnanswered ? { type: 'unanswered' } : { type: 'held', reason };
  }
}
