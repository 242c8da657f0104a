import { clamp } from 'es-toolkit';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { openCropper, type CropRect, type Image } from 'react-native-image-crop-picker';

export interface Crop {
  /** A file's URI, or the pixels themselves. */
  image: string | ImageRef;
  /** In the pixels of the photo that it was cut from. */
  size: { width: number; height: number };
  mayBeTransparent: boolean;
}

/** Lets the learner crop a photo, starting from the whole of it. */
export function cropPhoto(photo: Image): Promise<Crop> {
  if (Platform.OS === 'ios') return cropOnIos(photo);
  // Android's picker has made a JPEG of all but PNG and GIF.
  return photo.mime === 'image/jpeg' ? cropJpegOnAndroid(photo) : cropTransparentOnAndroid(photo);
}

function askForCrop(path: string, options?: Partial<Parameters<typeof openCropper>[0]>): Promise<Image> {
  const cropperToolbarTitle = t('capture.cropTitle');
  return openCropper({
    ...options,
    path,
    mediaType: 'photo',
    freeStyleCropEnabled: true,
    cropperToolbarTitle,
  });
}

/** Large enough that a crop which was turned on its side still fits at full detail. */
const IOS_BOX_LONG_SIDE = 4096;

// The width and height are both the shape that the frame starts in, and a box that the result is scaled to.
async function cropOnIos({ path, width, height }: Image): Promise<Crop> {
  const scale = Math.max(1, IOS_BOX_LONG_SIDE / Math.max(width, height));
  const cropped = await askForCrop(path, {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    compressImageQuality: 1,
    cropperChooseText: t('common.done'),
    cropperCancelText: t('common.cancel'),
  });
  return { image: `file://${cropped.path}`, size: cropped.cropRect ?? cropped, mayBeTransparent: false };
}

// It gets no width and height, since it would stretch its result to them.
async function cropJpegOnAndroid({ path }: Image): Promise<Crop> {
  const cropped = await askForCrop(path);
  return { image: cropped.path, size: cropped, mayBeTransparent: false };
}

// The cropper's JPEG turns a transparent page black, so the same area is cut from the photo instead.
// That is why it offers no turning here: it reports the area, but not the angle.
async function cropTransparentOnAndroid({ path, mime }: Image): Promise<Crop> {
  const whole = await ImageManipulator.manipulate(path).renderAsync();
  // The cropper cannot read a GIF.
  const png = mime === 'image/png' ? path : (await whole.saveAsync({ format: SaveFormat.PNG })).uri;
  const { cropRect } = await askForCrop(png, { hideBottomControls: true });
  const image = cropRect ? await cut(whole, cropRect) : whole;
  return { image, size: image, mayBeTransparent: true };
}

// The cropper's rounding can put an edge just outside the photo, which Android refuses to cut.
function cut(whole: ImageRef, area: CropRect): Promise<ImageRef> {
  const originX = clamp(area.x, 0, whole.width - 1);
  const originY = clamp(area.y, 0, whole.height - 1);
  const width = Math.min(area.width, whole.width - originX);
  const height = Math.min(area.height, whole.height - originY);
  return ImageManipulator.manipulate(whole).crop({ originX, originY, width, height }).renderAsync();
}
