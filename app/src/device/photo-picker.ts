import { needsCrop, PHOTO_LIMITS } from '@homework/core';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { openCamera, openCropper, openPicker } from 'react-native-image-crop-picker';
import { z } from 'zod';

export type PhotoSource = 'camera' | 'gallery';
export type PickProblem = 'camera_denied' | 'gallery_denied' | 'needs_crop' | 'failed';
export type PickOutcome = { status: 'picked'; uri: string } | { status: 'cancelled' | PickProblem };

export interface PhotoPicker {
  /** Lets the learner take or choose a photo and crop it. The result fits the size limit. */
  pick(source: PhotoSource): Promise<PickOutcome>;
}

interface Crop {
  image: ImageManipulatorContext;
  size: { width: number; height: number };
  format: SaveFormat;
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
      const crop = await (Platform.OS === 'ios' ? cropOnIos(source) : cropOnAndroid(source));
      return needsCrop(crop.size) ? { status: 'needs_crop' } : { status: 'picked', uri: await fit(crop) };
    } catch (error) {
      return { status: STATUS_BY_ERROR[PickerError.parse(error).code] ?? 'failed' };
    }
  },
};

async function cropOnIos(source: PhotoSource): Promise<Crop> {
  const cropped = await OPEN[source]({
    mediaType: 'photo',
    forceJpg: true,
    cropping: true,
    freeStyleCropEnabled: true,
    // The crop is scaled to fit this box, which is 200 by 200 if left out.
    width: 3072,
    height: 4096,
    cropperToolbarTitle: t('capture.cropTitle'),
    cropperChooseText: t('common.done'),
    cropperCancelText: t('common.cancel'),
  });
  const image = ImageManipulator.manipulate(`file://${cropped.path}`);
  return { image, size: cropped.cropRect ?? cropped, format: SaveFormat.JPEG };
}

// Android's cropper reads only JPEG and PNG, and stretches its result to any width and height that it is given.
async function cropOnAndroid(source: PhotoSource): Promise<Crop> {
  const picked = await OPEN[source]({ mediaType: 'photo' });
  const mayBeTransparent = /png|webp|gif/.test(picked.mime);
  const format = mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG;
  const isReadable = picked.mime === `image/${format}`;
  const path = isReadable ? picked.path : await save(ImageManipulator.manipulate(picked.path), format);

  const cropped = await openCropper({
    path,
    mediaType: 'photo',
    freeStyleCropEnabled: true,
    hideBottomControls: mayBeTransparent,
    cropperToolbarTitle: t('capture.cropTitle'),
  });
  if (!mayBeTransparent || !cropped.cropRect) {
    return { image: ImageManipulator.manipulate(cropped.path), size: cropped, format };
  }

  // The cropper's JPEG turns a transparent page black, so the same area is cut from the PNG instead.
  // That is why it offers no turning here: it reports the area, but not the angle.
  const { x: originX, y: originY, ...size } = cropped.cropRect;
  return { image: ImageManipulator.manipulate(path).crop({ originX, originY, ...size }), size, format };
}

function fit({ image, size, format }: Crop): Promise<string> {
  const longSide = size.width > size.height ? 'width' : 'height';
  return save(image.resize({ [longSide]: Math.min(size[longSide], PHOTO_LIMITS.longSidePixels) }), format);
}

async function save(image: ImageManipulatorContext, format: SaveFormat): Promise<string> {
  const rendered = await image.renderAsync();
  return (await rendered.saveAsync({ format, compress: QUALITY })).uri;
}
