import type { LocalDate } from '@homework/core';
import { memoize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

type DateFormat = (date: LocalDate) => string;

interface Format {
  shortDate: DateFormat;
  numericDate: DateFormat;
  longDate: DateFormat;
  dayAndDate: DateFormat;
  month: DateFormat;
  weekdayInitial: DateFormat;
  time(hoursAndMinutes: string): string;
  money(amount: number, currency: string): string;
}

// Making an Intl formatter is slow on Hermes, so each is made once for a language, when first used.
export const formatFor = memoize((language: string): Format => {
  const inUtc = (options: Intl.DateTimeFormatOptions): DateFormat => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (date) => {
      formatter ??= new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
      return formatter.format(new Date(date));
    };
  };
  const clock = inUtc({ hour: 'numeric', minute: '2-digit' });

  return {
    shortDate: inUtc({ month: 'short', day: 'numeric' }),
    numericDate: inUtc({ month: 'numeric', day: 'numeric' }),
    longDate: inUtc({ year: 'numeric', month: 'long', day: 'numeric' }),
    dayAndDate: inUtc({ weekday: 'long', month: 'long', day: 'numeric' }),
    month: inUtc({ year: 'numeric', month: 'long' }),
    weekdayInitial: inUtc({ weekday: 'narrow' }),
    time: (hoursAndMinutes) => clock(`1970-01-01T${hoursAndMinutes}:00Z`),
    money: (amount, currency) => amount.toLocaleString(language, { style: 'currency', currency }),
  };
});

export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language);
}
