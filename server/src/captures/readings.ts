import { randomUUID } from 'node:crypto';
import {
  countCharacters,
  MIN_READABLE_CHARACTERS,
  type ReadingProgress,
  type ReadingRequest,
} from '@homework/core';
import { sumBy, uniq } from 'es-toolkit';
import type { LearnerTransaction, Scope } from '../account/with-learner';
import type { Row } from '../db/tables';
import { enqueueJob } from '../jobs/enqueue';
import type { Urgency } from '../jobs/model-job';
import { Refusal } from '../refusal';
import { findPhotos } from './photos';

/** A photo, with its reading by the model in question if that was started. */
export type Page = Row<'photos'> & { reading: Row<'readings'> | undefined };

/** A reading goes with a photo's digest, so it follows a photo that moves and not one that is replaced. */
export async function findPages(scope: Scope, request: ReadingRequest): Promise<Page[]> {
  const { captureId, imageCount, highPrecision } = request;
  const photos = (await findPhotos(scope, captureId)).filter(({ index }) => index < imageCount);
  if (photos.length < imageCount)
    throw new Refusal('photo_missing', 'Upload every photo of the capture first.');

  const readings = await scope.db
    .selectFrom('readings')
    .selectAll()
    .where((eb) => eb.and({ captureId, highPrecision, userId: scope.userId }))
    .execute();
  return photos.map((photo) => ({
    ...photo,
    reading: readings.find(({ digest }) => digest === photo.digest),
  }));
}

export function textsOf(pages: Page[]): string[] {
  return pages.flatMap(({ reading }) => (reading?.text ? [reading.text] : []));
}

export function readingIdsOf(pages: Page[], status: Row<'readings'>['status']): string[] {
  return uniq(pages.flatMap(({ reading }) => (reading?.status === status ? [reading.id] : [])));
}

export function progressOf(pages: Page[]): ReadingProgress['status'] {
  if (pages.some(({ reading }) => reading?.status === 'failed')) return 'failed';
  if (pages.some(({ hasInk, reading }) => hasInk && reading?.status !== 'done')) return 'pending';
  return sumBy(textsOf(pages), countCharacters) < MIN_READABLE_CHARACTERS ? 'unreadable' : 'readable';
}

/** A page without ink is never shown to the model. */
export function unreadDigestsOf(pages: Page[]): string[] {
  return uniq(pages.filter(({ hasInk, reading }) => hasInk && !reading).map(({ digest }) => digest));
}

/** Each photo is a job of its own, so that several are read side by side. */
export async function startReadings(
  tx: LearnerTransaction,
  { captureId, highPrecision }: ReadingRequest,
  digests: string[],
  urgency: Urgency,
): Promise<void> {
  for (const digest of digests) {
    const id = randomUUID();
    await tx.db
      .insertInto('readings')
      .values({
        id,
        userId: tx.userId,
        captureId,
        digest,
        highPrecision,
        status: 'pending',
        createdAt: tx.now,
      })
      .execute();
    await enqueueJob(tx, { kind: 'reading', recordId: id }, urgency);
  }
}
