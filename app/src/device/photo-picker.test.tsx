import { PHOTO_LIMITS } from '@homework/core';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { openCamera, openCropper, openPicker } from 'react-native-image-crop-picker';
import { nativePhotoPicker } from './photo-picker';

// These libraries ship no stand-ins. The ones here answer in the shapes that their native source gives.
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  openCropper: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SCREENSHOT = { path: 'screenshot', mime: 'image/png', width: 1000, height: 2000 };
const cut = jest.fn();

function learnerPicks(photo, cropRect = { x: 0, y: 0, width: photo.width, height: photo.height }) {
  const pixels = { ...photo, saveAsync: async ({ format }) => ({ uri: `saved.${format}` }) };
  const context = { renderAsync: async () => pixels, crop: cut };
  cut.mockReturnValue(context);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.mocked(openPicker).mockResolvedValue(photo);
  jest.mocked(openCropper).mockResolvedValue({ ...photo, cropRect });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(File).mockReturnValue({ size: 1000 });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'camera_denied'],
  ['E_CANNOT_LAUNCH_CAMERA', 'failed'],
])("the camera's %s is told as %s", async (code, status) => {
  jest.mocked(openCamera).mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await nativePhotoPicker.pick('camera')).toEqual({ status });
});

test("on iOS the crop frame starts in the photo's own shape", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  learnerPicks(SCREENSHOT);
  await nativePhotoPicker.pick('gallery');
  expect(openCropper).toHaveBeenCalledWith(expect.objectContaining({ width: 2048, height: 4096 }));
});

test('a very long image that was left whole needs a crop', async () => {
  learnerPicks({ ...SCREENSHOT, mime: 'image/jpeg', height: 12_000 });
  expect(await nativePhotoPicker.pick('gallery')).toEqual({ status: 'needs_crop' });
});

test('on Android a PNG stays a PNG, so that a transparent page does not turn black', async () => {
  learnerPicks(SCREENSHOT);
  expect(await nativePhotoPicker.pick('gallery')).toEqual({ status: 'picked', uri: 'saved.png' });
});

test('on Android a PNG over the size limit becomes a JPEG', async () => {
  learnerPicks(SCREENSHOT);
  jest.mocked(File).mockReturnValue({ size: PHOTO_LIMITS.bytes + 1 });
  expect(await nativePhotoPicker.pick('gallery')).toEqual({ status: 'picked', uri: 'saved.jpeg' });
});

test("on Android a crop that passes a PNG's edge is cut at the edge", async () => {
  learnerPicks(SCREENSHOT, { x: 401, y: -1, width: 600, height: 500 });
  await nativePhotoPicker.pick('gallery');
  expect(cut).toHaveBeenCalledWith({ originX: 401, originY: 0, width: 599, height: 500 });
});
