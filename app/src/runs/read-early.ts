import type { ReadingProgress } from '@homework/core';
import type { Photo } from '../device/photo-files';
import type { SubmitParts } from './submit-run';

interface Draft {
  captureId: string;
  photos: Photo[];
  highPrecision: boolean;
}

/** Uploads a capture's photos before Submit, and waits until they are read. It costs no run. */
export async function readEarly(
  { api, uploads }: Pick<SubmitParts, 'api' | 'uploads'>,
  { captureId, photos, highPrecision }: Draft,
  signal?: AbortSignal,
): Promise<ReadingProgress['status']> {
  await uploads.send(captureId, photos);
  for (;;) {
    const { status } = await api.waitForReading(
      { captureId, imageCount: photos.length, highPrecision },
      signal,
    );
    if (status !== 'pending') return status;
  }
}
