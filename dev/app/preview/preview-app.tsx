import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';
import { App } from '../../../app/src/app';
import type { Device } from '../../../app/src/device/device';
import { createAskingAd } from '../asking-ad';
import { devServerOn } from '../dev-server';
import { createDrawnDialogs } from '../drawn-dialogs';
import { browserPrinter } from './browser-printer';
import { browserPhotoFiles, browserSessionStore, browserStorage } from './browser-storage';
import { fileChooser } from './file-chooser';

const { dialogs, DialogHost } = createDrawnDialogs();

const network = createStore(() => ({ isOnline: navigator.onLine }));
for (const event of ['online', 'offline']) {
  window.addEventListener(event, () => network.setState({ isOnline: navigator.onLine }));
}

const device: Device = {
  server: devServerOn(location.hostname),
  storage: browserStorage,
  sessionStore: browserSessionStore,
  network,
  locale: {
    languageTags: () => [...navigator.languages],
    country: () => navigator.language.split('-')[1] ?? '',
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  dialogs,
  photoPicker: fileChooser,
  photoFiles: browserPhotoFiles,
  printer: browserPrinter,
  reminders: {
    askPermission: async () => true,
    replaceAll: async (reminders) => console.info('Reminders that a phone would schedule:', reminders),
  },
  rewardedAd: createAskingAd(dialogs),
  TimePicker: ({ label, time, onChange }) => (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ minHeight: 44, fontSize: 17, colorScheme: 'light dark' }}
    />
  ),
  clearTemporaryFiles: () => Promise.resolve(),
  newId: randomUUID,
  now: () => new Date(),
};

const PHONE_WIDTH = { flex: 1, width: '100%', maxWidth: 440, marginHorizontal: 'auto' } as const;

// On a phone a covered screen keeps its layout. Without one, a list takes its rows for flat and draws them all.
const KEEP_LAYOUT = '[aria-hidden][style*="display: none"] { display: flex !important; visibility: hidden }';

export default function PreviewApp(): ReactElement {
  return (
    <View style={PHONE_WIDTH}>
      <style>{KEEP_LAYOUT}</style>
      <App device={device} />
      <DialogHost />
    </View>
  );
}
