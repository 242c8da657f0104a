import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';
import type { Dialogs } from './dialogs';
import type { Locale } from './locale';
import type { Network } from './network';
import type { PhotoFiles } from './photo-files';
import type { PhotoPicker } from './photo-picker';
import type { Printer } from './printer';
import type { Reminders } from './reminders';
import type { RewardedAd } from './rewarded-ad';
import type { SessionStore } from './session-store';
import type { Storage } from './storage';
import type { TimePickerProps } from './time-picker';

/** All that the app needs from outside itself. An entry point hands it in. */
export interface Device {
  server: CreateAxiosDefaults;
  storage: Storage;
  sessionStore: SessionStore;
  network: Network;
  locale: Locale;
  dialogs: Dialogs;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  printer: Printer;
  reminders: Reminders;
  /** Null in a build that has no ad network. */
  rewardedAd: RewardedAd | null;
  TimePicker: ComponentType<TimePickerProps>;
  /** Deletes the photos and PDFs that the picker and the printer have left on the phone. */
  clearTemporaryFiles(): Promise<void>;
  newId(): string;
  now(): Date;
}
