import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Device } from './device';
import { nativeDialogs } from './dialogs';
import { systemLocale } from './locale';
import { watchNetwork } from './network';
import { documentPhotoFiles } from './photo-files';
import { nativePhotoPicker } from './photo-picker';
import { nativePrinter } from './printer';
import { localReminders } from './reminders';
import { secureSessionStore } from './session-store';
import { clearTemporaryFiles } from './temporary-files';
import { NativeTimePicker } from './time-picker';

/** The phone's own services. An entry point adds the server's address and the ad network. */
export function phoneServices(): Omit<Device, 'server' | 'rewardedAd'> {
  // At launch no screen holds a picked photo, and waiting runs have their own copies.
  void clearTemporaryFiles();

  return {
    storage: AsyncStorage,
    sessionStore: secureSessionStore,
    network: watchNetwork(),
    locale: systemLocale,
    dialogs: nativeDialogs,
    photoPicker: nativePhotoPicker,
    photoFiles: documentPhotoFiles,
    printer: nativePrinter,
    reminders: localReminders,
    TimePicker: NativeTimePicker,
    clearTemporaryFiles,
    newId: randomUUID,
    now: () => new Date(),
  };
}
