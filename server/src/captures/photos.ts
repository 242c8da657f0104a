import type { PhotoSlot } from '@homework/core';
import { partition } from 'es-toolkit';
import type { LearnerTransaction, Scope } from '../account/with-learner';
import type { Row } from '../db/tables';
import { dropJobs } from '../jobs/job-table';
import { notFound, Refusal } from '../refusal';
import { isRecorded } from '../sync/changes';
import { captureFolder, photoPath, removePath, writePhotoFile } from './photo-files';
import type { PreparedPhoto } from './prepare-photo';

/** A capture belongs to the learner who first uploads to it. */
export async function findPhotos({ db, userId }: Scope, captureId: string): Promise<Row<'photos'>[]> {
  const photos = await db
    .selectFrom('photos')
    .selectAll()
    .where('captureId', '=', captureId)
    .orderBy('index')
    .execute();
  if (photos.some((photo) => photo.userId !== userId)) throw notFound();
  return photos;
}

async function dropReadingsWithoutPhoto(tx: LearnerTransaction, captureId: string): Promise<void> {
  const dropped = await tx.db
    .deleteFrom('readings')
    .where((eb) => eb.and({ captureId, userId: tx.userId }))
    .where('digest', 'not in', tx.db.selectFrom('photos').select('digest').where('captureId', '=', captureId))
    .returning('id')
    .execute();
  for (const { id } of dropped) await dropJobs(tx, { kind: 'reading', recordId: id });
}

export async function storePhoto(
  tx: LearnerTransaction,
  slot: PhotoSlot,
  photo: PreparedPhoto,
): Promise<void> {
  // A capture is recorded when its last explanation is deleted. A stale phone may still send its photos.
  if (await isRecorded(tx, 'capture', slot.captureId)) throw notFound();

  const { jpeg, digest, hasInk } = photo;
  const present = (await findPhotos(tx, slot.captureId)).find(({ index }) => index === slot.index);
  if (present?.usedByRun) {
    if (present.digest === digest) return;
    throw new Refusal('photo_in_use', 'A run uses this photo. Send another photo as a new capture.');
  }

  const content = { digest, hasInk, createdAt: tx.now };
  await tx.db
    .insertInto('photos')
    .values({ ...slot, ...content, userId: tx.userId })
    .onConflict((conflict) =>
      conflict.columns(['captureId', 'index']).doUpdateSet(content).where('photos.userId', '=', tx.userId),
    )
    .returning('index')
    .executeTakeFirstOrThrow(notFound);
  if (present) await dropReadingsWithoutPhoto(tx, slot.captureId);
  // Last, so that a disk that refuses the file undoes the rows.
  await writePhotoFile(tx, slot, jpeg);
}

/** Removes the chosen photos of a capture, with their files and readings. */
export async function removePhotos(
  tx: LearnerTransaction,
  captureId: string,
  isUnwanted: (photo: Row<'photos'>) => boolean,
): Promise<void> {
  const [unwanted, kept] = partition(await findPhotos(tx, captureId), isUnwanted);
  if (unwanted.length === 0) return;
  const indexes = unwanted.map(({ index }) => index);
  await tx.db.deleteFrom('photos').where('captureId', '=', captureId).where('index', 'in', indexes).execute();
  await dropReadingsWithoutPhoto(tx, captureId);

  const paths =
    kept.length > 0 ? unwanted.map((photo) => photoPath(tx, photo)) : [captureFolder(tx, captureId)];
  await Promise.all(paths.map(removePath));
}
