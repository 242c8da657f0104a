// Search finds any substring, in any script. Each explanation is indexed by all its runs of one to three
// characters, hashed together with its learner's id, so a search never meets another learner's entries.
// PostgreSQL's own trigrams depend on the database's locale, and cannot find a word of two characters.
import { crc32 } from 'node:zlib';
import { foldForSearch } from '@homework/core';
import { range } from 'es-toolkit';
import type { Row } from '../db/tables';

const LONGEST_GRAM = 3;

function keysOf(userId: string, text: string, gramLength: number): number[] {
  const grams = new Set<string>();
  for (let start = 0; start + gramLength <= text.length; start += 1) {
    grams.add(text.slice(start, start + gramLength));
  }
  const seed = crc32(userId);
  // `| 0` makes it a signed integer, as PostgreSQL's are.
  return Array.from(grams, (gram) => crc32(gram, seed) | 0);
}

/** The keys that an entry has if it holds `phrase`, which is already folded. Some others have them too. */
export function searchKeysOf(userId: string, phrase: string): number[] {
  return keysOf(userId, phrase, Math.min(phrase.length, LONGEST_GRAM));
}

type Searchable = Pick<
  Row<'explanations'>,
  'id' | 'userId' | 'serial' | 'title' | 'subject' | 'typedText' | 'ocrText' | 'bodyMarkdown'
>;

export function searchEntryOf(explanation: Searchable): Row<'searchEntries'> {
  const { id, userId, serial, title, subject, typedText, ocrText, bodyMarkdown } = explanation;
  const text = [title, subject, typedText, ocrText, bodyMarkdown].map(foldForSearch).join('\n');
  const keys = range(1, LONGEST_GRAM + 1).flatMap((gramLength) => keysOf(userId, text, gramLength));
  return { id, userId, serial, text, keys };
}
