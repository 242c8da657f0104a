// The Expo config loads this file on Node, so nothing here may import React Native or i18next.
import type { Language } from '@homework/core';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { ptBR } from './pt-br';
import type { OneFormTranslation, Translation } from './translation';
import { zhHans } from './zh-hans';

/** English is the source, and the other languages are model-made. */
export const TRANSLATIONS: Record<Language, Translation | OneFormTranslation> = {
  en,
  es,
  fr,
  de,
  'pt-BR': ptBR,
  ja,
  ko,
  'zh-Hans': zhHans,
};
