import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

export interface Locale {
  /** The learner's languages, best first. */
  languageTags(): string[];
  /** A two-letter code, such as `BR`. */
  country(): string;
  timeZone(): string;
}

export const systemLocale: Locale = {
  languageTags: () => getLocales().map((locale) => locale.languageTag),
  country: getCountry,
  timeZone: getTimeZone,
};
