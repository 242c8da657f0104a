import { hash } from 'node:crypto';
import { needsCrop, PHOTO_LIMITS } from '@homework/core';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../refusal';
import { hasInk } from './ink';

/** What may be sent. What is stored is smaller: see `PHOTO_LIMITS`. */
export const UPLOAD_LIMITS = { megabytes: 30, megapixels: 120 } as const;

const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff']);

// Even pure noise at the largest size stays under the stored byte limit at this quality.
const JPEG_QUALITY = 85;

export interface PreparedPhoto {
  jpeg: Buffer;
  /** Of the bytes as they were sent. */
  digest: string;
  hasInk: boolean;
}

export function photoTooLarge(): Refusal {
  const { megabytes, megapixels } = UPLOAD_LIMITS;
  return new Refusal(
    'photo_too_large',
    `A photo may have at most ${megabytes} MB and ${megapixels} megapixels.`,
  );
}

function refuseFormat(): never {
  throw new Refusal('photo_format', 'This is not a whole JPEG, PNG, WebP, AVIF, GIF or TIFF image.');
}

function requireUsable({ format, compression, width, height }: Metadata): void {
  // AVIF and HEIC share a container, and only AVIF can be decoded.
  if (!FORMATS.has(format) && compression !== 'av1') refuseFormat();
  if (width * height > UPLOAD_LIMITS.megapixels * 1e6) throw photoTooLarge();
  if (needsCrop({ width, height })) {
    throw new Refusal(
      'photo_needs_crop',
      'This image is too long to stay readable. Crop it to the part you need.',
    );
  }
}

/** Judges an upload by its bytes, and makes it an upright JPEG on white that fits and has no metadata. */
export async function preparePhoto(upload: Buffer): Promise<PreparedPhoto> {
  if (upload.length === 0) refuseFormat();
  // Many cameras write JPEGs with harmless faults, so only a cut-off file fails.
  const source = sharp(upload, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  requireUsable(await source.metadata().catch(refuseFormat));

  const { longSidePixels } = PHOTO_LIMITS;
  const { data: pixels, info } = await source
    .flatten({ background: 'white' })
    .resize(longSidePixels, longSidePixels, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseFormat);
  const [jpeg, isWrittenOn] = await Promise.all([
    sharp(pixels, { raw: info }).jpeg({ quality: JPEG_QUALITY }).toBuffer(),
    hasInk(sharp(pixels, { raw: info })),
  ]);
  return { jpeg, digest: hash('sha256', upload), hasInk: isWrittenOn };
}
