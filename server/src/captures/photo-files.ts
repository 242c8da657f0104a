import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoSlot } from '@homework/core';
import type { Config } from '../config';

interface Owner {
  config: Config;
  userId: string;
}

export function learnersFolder({ mediaDir }: Config): string {
  return join(mediaDir, 'u');
}

export function learnerFolder({ config, userId }: Owner): string {
  return join(learnersFolder(config), userId);
}

export function captureFolder(owner: Owner, captureId: string): string {
  return join(learnerFolder(owner), captureId);
}

export function photoPath(owner: Owner, { captureId, index }: PhotoSlot): string {
  return join(captureFolder(owner, captureId), `${index}.jpg`);
}

export function readPhotoFile(owner: Owner, slot: PhotoSlot): Promise<Buffer> {
  return readFile(photoPath(owner, slot));
}

/** The photo gets its name only when all of it is on the disk. */
export async function writePhotoFile(owner: Owner, slot: PhotoSlot, jpeg: Buffer): Promise<void> {
  const path = photoPath(owner, slot);
  const unfinished = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(unfinished, jpeg, { flush: true });
    await rename(unfinished, path);
  } catch (error) {
    await removePath(unfinished);
    throw error;
  }
}

export function removePath(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true });
}
