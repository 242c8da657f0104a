import type { PhotoPicker } from '../../../app/src/device/photo-picker';

/** Stands in for the camera and the gallery. It has no crop step, so the server gets the file as it is. */
export const fileChooser: PhotoPicker = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' });
      };
      input.click();
    }),
};
