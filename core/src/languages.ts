import { z } from 'zod';

export const Language = z.enum(['en', 'es', 'fr', 'de', 'pt-BR', 'ja', 'ko', 'zh-Hans']);
export type Language = z.infer<typeof Language>;

const baseOf = (tag: string): string | undefined => tag.trim().toLowerCase().split(/[-_]/)[0];

/** The interface language for a person's language tags, given best first. */
export function closestLanguage(tags: string[]): Language {
  for (const tag of tags) {
    const match = Language.options.find((language) => baseOf(language) === baseOf(tag));
    if (match) return match;
  }
  return 'en';
}
