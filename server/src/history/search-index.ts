// Search finds any substring, in any script. Each explanation is indexed by short runs of its characters
// (grams), hashed together with its learner's id, so a search never wades through other learners' entries.
// PostgreSQL's own trigrams depend on the database's locale, and cannot find a word of two characters.
import { crc32 } from 'node:zlib';
import { foldForSearch } from '@homework/core';
import type { Row } from '../db/tables';

function gramsOf(text: string, length: number): string[] {
  const grams = new Set<string>();
  for (let start = 0; start + length <= text.length; start += 1) grams.add(text.slice(start, start + length));
  return [...grams];
}

function keysOf(userId: string, text: string, shortLengths: number[]): number[] {
  const short = shortLengths.flatMap((length) => gramsOf(text, length));
  // A long text has every common gram of three. Longer pieces of its words tell such texts apart.
  const long = gramsOf(text, 5).filter((gram) => !gram.includes(' '));
  const seed = crc32(userId);
  // `| 0` makes it a signed integer, as PostgreSQL's are.
  return [...short, ...long].map((gram) => crc32(gram, seed) | 0);
}

/** The keys that an entry has if it holds `phrase`, which is already folded. A few others have them too. */
export function searchKeysOf(userId: string, phrase: string): number[] {
  return keysOf(userId, phrase, [Math.min(phrase.length, 3)]);
}

export function searchEntryOf(explanation: Row<'explanations'>): Row<'searchEntries'> {
  const { id, userId, serial, title, subject, typedText, ocrText, bodyMarkdown } = explanation;
  const text = [title, subject, typedText, ocrText, bodyMarkdown].map(foldForSearch).join('\n');
  return { id, userId, serial, text, keys: keysOf(userId, text, [1, 2, 3]) };
}
