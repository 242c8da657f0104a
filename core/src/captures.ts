import { z } from 'zod';
import { Id } from './fields';
import { TIER_LIMITS } from './limits';

const MOST_PHOTOS = TIER_LIMITS.premium.photos;

/** The place of one photo in a capture. */
export const PhotoSlot = z.object({ captureId: Id, index: z.int().min(0).lt(MOST_PHOTOS) });
export type PhotoSlot = z.infer<typeof PhotoSlot>;

export const PhotoSlotParams = PhotoSlot.extend({ index: z.coerce.number().pipe(PhotoSlot.shape.index) });

export const UploadUrl = z.object({ url: z.string() });

/** Asks for a capture's photos to be read ahead of Submit. It costs no run. */
export const ReadingRequest = z.object({
  captureId: Id,
  imageCount: z.int().min(1).max(MOST_PHOTOS),
  highPrecision: z.boolean(),
});
export type ReadingRequest = z.infer<typeof ReadingRequest>;

export const ReadingProgress = z.object({
  status: z.enum(['pending', 'readable', 'unreadable', 'failed']),
});
export type ReadingProgress = z.infer<typeof ReadingProgress>;
