import { glob } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Id } from '@homework/core';
import { type LearnerTransaction, withLearnerIfAny } from '../account/with-learner';
import { learnerFolder, learnersFolder, photoPath, removePath } from '../captures/photo-files';
import type { Context } from '../context';

// Photos are written under the learner's lock, so under it a file without a row is no upload in progress.
async function removeStrays(tx: LearnerTransaction, found: string[]): Promise<void> {
  const photos = await tx.db
    .selectFrom('photos')
    .select(['captureId', 'index'])
    .where('userId', '=', tx.userId)
    .execute();
  const files = photos.map((photo) => photoPath(tx, photo));
  const wanted = new Set([...files, ...files.map((file) => dirname(file))]);
  for (const path of found) if (!wanted.has(path)) await removePath(path);
}

/** Removes the files that have no row, which a crash in the middle of an upload leaves behind. */
export async function sweepFiles(context: Context): Promise<void> {
  const { config } = context;
  for await (const userId of glob('*', { cwd: learnersFolder(config) })) {
    if (!Id.safeParse(userId).success) continue;
    const folder = learnerFolder({ config, userId });
    const found = await Array.fromAsync(glob(['*', '*/*'], { cwd: folder }), (path) => join(folder, path));
    const hasAccount = await withLearnerIfAny(context, userId, (tx) => removeStrays(tx, found));
    if (!hasAccount) await removePath(folder);
  }
}
