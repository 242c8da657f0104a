import { addDays, type LocalDate } from '@homework/core';
import { range } from 'es-toolkit';

/** Covers the longest interval, and stays under the 64 notifications that iOS keeps. */
const DAYS_AHEAD = 32;

interface ReminderDay {
  at: Date;
  dueCount: number;
}

/** When to remind if the app is not opened again: what is due then stays due, so the counts add up. */
export function reminderDays(
  dueByDay: Record<LocalDate, string[]>,
  { today, now, time }: { today: LocalDate; now: Date; time: string },
): ReminderDay[] {
  const due = new Set<string>();
  return range(DAYS_AHEAD).flatMap((offset) => {
    const date = addDays(today, offset);
    for (const id of dueByDay[date] ?? []) due.add(id);
    // With no offset, this is read on the phone's clock as it will stand on that day.
    const at = new Date(`${date}T${time}:00`);
    return due.size > 0 && at > now ? [{ at, dueCount: due.size }] : [];
  });
}
