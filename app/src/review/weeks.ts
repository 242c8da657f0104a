import { addDays, type LocalDate } from '@homework/core';
import { range } from 'es-toolkit';

/** `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function startOfWeek(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((new Date(date).getUTCDay() - firstWeekday + 7) % 7));
}

export function startOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function daysOfWeek(start: LocalDate): LocalDate[] {
  return range(7).map((day) => addDays(start, day));
}

/** The whole weeks that cover the month that begins on `month`. */
export function weeksOfMonth(month: LocalDate, firstWeekday: number): LocalDate[][] {
  const start = startOfWeek(month, firstWeekday);
  const sixWeeks = range(6).map((week) => daysOfWeek(addDays(start, week * 7)));
  return sixWeeks.filter((week) => week.some((day) => startOfMonth(day) === month));
}
