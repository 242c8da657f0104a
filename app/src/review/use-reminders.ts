import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../account/use-account';
import { useSettings } from '../account/use-me';
import type { Reminder } from '../device/reminders';
import { useDevice } from '../device/use-device';
import { useToday } from '../device/use-today';
import { reminderDays } from './reminder-days';
import { dueByDay } from './review-plan';

/** Keeps the system's scheduled notifications in step with what is due. */
export function useReminders(): void {
  const { t } = useTranslation();
  const device = useDevice();
  const records = useRecords();
  const today = useToday();
  const time = useSettings().reminderTime;
  const scheduled = useRef<Reminder[] | null>(null);

  // Reminders may have been turned on with another phone, which gave this one no permission.
  const isOn = time !== null;
  useEffect(() => {
    if (isOn) void device.reminders.askPermission();
  }, [device, isOn]);

  useEffect(() => {
    const days = time ? reminderDays(dueByDay(records, today), { today, now: device.now(), time }) : [];
    const reminders = days.map(({ at, dueCount }) => ({
      at,
      title: t('reminder.title'),
      body: t('reminder.body', { count: dueCount }),
    }));
    if (isEqual(reminders, scheduled.current)) return;
    scheduled.current = reminders;
    // If the system refuses, the next change tries again.
    device.reminders.replaceAll(reminders).catch(() => (scheduled.current = null));
  }, [t, device, records, today, time]);
}
