import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../app/src/app';
import type { Device } from '../../app/src/device/device';
import type { PickOutcome } from '../../app/src/device/photo-picker';
import type { PdfDocument } from '../../app/src/device/printer';
import type { Reminder } from '../../app/src/device/reminders';
import { TextField } from '../../app/src/ui/text-field';
import { createAskingAd } from '../../dev/app/asking-ad';
import { createDrawnDialogs } from '../../dev/app/drawn-dialogs';
import { TestHandset } from '../support/test-handset';

/** A phone on which the whole app runs. */
export class TestPhone extends TestHandset {
  session: string | null = null;
  languageTags = ['en-GB'];
  timeZone = 'UTC';
  nextPick: PickOutcome = { status: 'cancelled' };
  hasAdNetwork = true;
  allowsNotifications = true;
  reminders: Reminder[] = [];
  /** Slow signal: no call leaves the phone until this resolves. */
  signal: Promise<unknown> = Promise.resolve();
  readonly sharedPdfs: PdfDocument[] = [];

  async openApp() {
    const { dialogs, DialogHost } = createDrawnDialogs();
    const { server, ...handset } = this.launch();
    const device: Device = {
      ...handset,
      server: { ...server, adapter: (call) => this.signal.then(() => server.adapter(call)) },
      dialogs,
      sessionStore: {
        read: async () => this.session,
        write: async (session) => void (this.session = session),
        clear: async () => void (this.session = null),
      },
      locale: { languageTags: () => this.languageTags, country: () => 'GB', timeZone: () => this.timeZone },
      photoPicker: { pick: async () => this.nextPick },
      clearTemporaryFiles: async () => this.clearTemporaryFiles(),
      printer: { sharePdf: async (pdf) => void this.sharedPdfs.push(pdf) },
      reminders: {
        askPermission: async () => this.allowsNotifications,
        replaceAll: async (reminders) => void (this.reminders = reminders),
      },
      rewardedAd: this.hasAdNetwork ? createAskingAd(dialogs) : null,
      TimePicker: ({ label, time, onChange }) => (
        <TextField label={label} value={time} onChangeText={onChange} />
      ),
    };
    await render(
      <View>
        <App device={device} />
        <DialogHost />
      </View>,
    );
  }

  /** Kills the app, with no chance to tidy up, and opens it again. */
  async restartApp() {
    this.killApp();
    await screen.unmount();
    await this.openApp();
  }
}
