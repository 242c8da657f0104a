import type { LocalDate } from './fields';

const DAY_MS = 24 * 60 * 60 * 1000;

export function localDateAt(instant: Date, timeZone: string): LocalDate {
  const format = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = instant.toLocaleDateString('en-US', format).split('/');
  return `${year}-${month}-${day}`;
}

// A date alone parses as midnight UTC, where every day has 24 hours.
export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isTimeZone(name: string): boolean {
  try {
    localDateAt(new Date(0), name);
    return true;
  } catch {
    return false;
  }
}
