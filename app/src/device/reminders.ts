import { Mutex } from 'es-toolkit';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';

export interface Reminder {
  at: Date;
  title: string;
  body: string;
}

/** Local notifications, which the system shows while the app is closed. */
export interface Reminders {
  askPermission(): Promise<boolean>;
  replaceAll(reminders: Reminder[]): Promise<void>;
}

const channelId = 'review';

// Two replacements at once would leave both sets scheduled.
const replacing = new Mutex();

export const localReminders: Reminders = {
  async askPermission() {
    // Android shows its prompt only once a channel exists. On iOS this call does nothing.
    await setNotificationChannelAsync(channelId, {
      name: t('settings.reminders'),
      importance: AndroidImportance.DEFAULT,
    });
    return (await requestPermissionsAsync()).granted;
  },

  async replaceAll(reminders) {
    await replacing.acquire();
    try {
      await cancelAllScheduledNotificationsAsync();
      for (const { at, title, body } of reminders) {
        await scheduleNotificationAsync({
          content: { title, body },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId },
        });
      }
    } finally {
      replacing.release();
    }
  },
};
