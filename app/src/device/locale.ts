import { memoize } from 'es-toolkit';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

export interface Locale {
  /** The learner's languages, best first. */
  languageTags(): string[];
  /** A two-letter code, such as `BR`. */
  country(): string;
  timeZone(): string;
}

// On iOS, Hermes can refuse the phone's own zone by name (Asia/Kolkata, US/Pacific) until it has made
// one formatter with no zone given.
const madeKnownToHermes = memoize((timeZone: string): string => {
  Intl.DateTimeFormat();
  return timeZone;
});

export const systemLocale: Locale = {
  languageTags: () => getLocales().map((locale) => locale.languageTag),
  country: getCountry,
  timeZone: () => madeKnownToHermes(getTimeZone()),
};
