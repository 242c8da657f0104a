import type { en } from './en';

type Texts<English, LeftOut = never> = {
  [Key in Exclude<keyof English, LeftOut>]: English[Key] extends string
    ? string
    : Texts<English[Key], LeftOut>;
};

/** Exactly the keys that English has, so a missing or extra one fails the type check. */
export type Translation = Texts<typeof en>;

/** For a language with one plural form, which i18next reads from the `_other` keys. */
export type OneFormTranslation = Texts<typeof en, `${string}_one`>;
