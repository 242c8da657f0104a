import { needsCrop, PHOTO_LIMITS } from '@homework/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { openCamera, openPicker } from 'react-native-image-crop-picker';
import { z } from 'zod';
import { cropPhoto, type Crop } from './photo-crop';

export type PhotoSource = 'camera' | 'gallery';
export type PickProblem = 'camera_denied' | 'gallery_denied' | 'needs_crop' | 'failed';
export type PickOutcome = { status: 'picked'; uri: string } | { status: 'cancelled' | PickProblem };

export interface PhotoPicker {
  /** Lets the learner take or choose a photo and crop it. The result fits the size limit. */
  pick(source: PhotoSource): Promise<PickOutcome>;
}

const OPEN = { camera: openCamera, gallery: openPicker };
const QUALITY = 0.8;

const STATUS_BY_ERROR: Record<string, 'cancelled' | PickProblem> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'camera_denied',
  E_NO_LIBRARY_PERMISSION: 'gallery_denied',
};
const PickerError = z.object({ code: z.string() }).catch({ code: '' });

export const nativePhotoPicker: PhotoPicker = {
  async pick(source) {
    try {
      const crop = await cropPhoto(await OPEN[source]({ mediaType: 'photo', compressImageQuality: 1 }));
      return needsCrop(crop.size) ? { status: 'needs_crop' } : { status: 'picked', uri: await fit(crop) };
    } catch (error) {
      return { status: STATUS_BY_ERROR[PickerError.parse(error).code] ?? 'failed' };
    }
  },
};

/** Saves the crop within the size limits, and gives the file's URI. */
async function fit({ image, size, mayBeTransparent }: Crop): Promise<string> {
  const side = Math.min(Math.round(Math.max(size.width, size.height)), PHOTO_LIMITS.longSidePixels);
  const fitted = await ImageManipulator.manipulate(image, { maxWidth: side, maxHeight: side }).renderAsync();
  if (mayBeTransparent) {
    const { uri } = await fitted.saveAsync({ format: SaveFormat.PNG });
    // A PNG over the limit is a photograph, which has no transparency to lose.
    if (new File(uri).size <= PHOTO_LIMITS.bytes) return uri;
  }
  return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
}
