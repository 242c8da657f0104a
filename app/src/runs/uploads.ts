import type { PhotoSlot } from '@homework/core';
import { noop } from 'es-toolkit';
import type { Api } from '../api/api';
import type { Photo, PhotoFiles } from '../device/photo-files';

interface SlotState {
  slot: PhotoSlot;
  /** The photo that the server has in the slot. */
  photoId: string | null;
}

/** Remembers what was sent, so that Submit joins an upload that began when the crop was confirmed. */
export class Uploads {
  private readonly slots = new Map<string, SlotState>();
  private lastCall = Promise.resolve();

  constructor(
    private readonly api: Api,
    private readonly files: Pick<PhotoFiles, 'read'>,
  ) {}

  /** Resolves when the server has these photos, in this order. */
  async send(captureId: string, photos: Photo[]): Promise<void> {
    await Promise.all(photos.map((photo, index) => this.sendOne({ captureId, index }, photo)));
  }

  /** Deletes the photo at this index and those after it. If that fails, the server's sweep does it. */
  removeFrom(captureId: string, firstIndex: number): void {
    for (const { slot } of this.slots.values()) {
      if (slot.captureId !== captureId || slot.index < firstIndex) continue;
      this.inTurn(slot, async (state) => {
        state.photoId = null;
        await this.api.removePhoto(slot);
      }).catch(noop);
    }
  }

  /** For when the server has swept photos that waited too long. */
  forgetAll(): void {
    for (const state of this.slots.values()) state.photoId = null;
  }

  private sendOne(slot: PhotoSlot, photo: Photo): Promise<void> {
    return this.inTurn(slot, async (state) => {
      if (state.photoId === photo.id) return;
      state.photoId = null;
      await this.api.uploadPhoto(slot, await this.files.read(photo.uri));
      state.photoId = photo.id;
    });
  }

  // Calls go one after another. Side by side they would share a slow connection and all time out,
  // and a slow upload could overwrite its replacement.
  private inTurn(slot: PhotoSlot, call: (state: SlotState) => Promise<void>): Promise<void> {
    const key = `${slot.captureId}/${slot.index}`;
    const state = this.slots.get(key) ?? { slot, photoId: null };
    this.slots.set(key, state);
    const done = this.lastCall.then(() => call(state));
    this.lastCall = done.catch(noop);
    return done;
  }
}
