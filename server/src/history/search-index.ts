// Search finds any part of a word, in any script. Each explanation is indexed by short runs of characters
// (grams), hashed together with its learner's id, so a search never wades through other learners' entries.
// PostgreSQL's own trigrams depend on the database's locale, and cannot find a word of two characters.
import { crc32 } from 'node:zlib';
import { foldForSearch } from '@homework/core';
import { range, uniq } from 'es-toolkit';
import type { Row } from '../db/tables';

// A long text has every common gram of three. Longer pieces of its words tell such texts apart.
const LONG_GRAM = 5;

function gramsOf(word: string, length: number): string[] {
  return range(word.length - length + 1).map((start) => word.slice(start, start + length));
}

function keysOf(userId: string, grams: string[]): number[] {
  const seed = crc32(userId);
  // `| 0` makes it a signed integer, as PostgreSQL's are.
  return uniq(grams).map((gram) => crc32(gram, seed) | 0);
}

/** Each word once, in the form in which words are compared. In Chinese or Japanese, one may be a sentence. */
export function searchWordsOf(text: string): string[] {
  return uniq(foldForSearch(text).match(/\S+/g) ?? []);
}

/** The keys that an entry has if it holds all these words. A few others have them too. */
export function searchKeysOf(userId: string, words: string[]): number[] {
  const grams = words.flatMap((word) => [
    ...gramsOf(word, Math.min(word.length, 3)),
    ...gramsOf(word, LONG_GRAM),
  ]);
  return keysOf(userId, grams);
}

export function searchEntryOf(explanation: Row<'explanations'>): Row<'searchEntries'> {
  const { id, userId, serial, title, subject, typedText, ocrText, bodyMarkdown } = explanation;
  const words = searchWordsOf([title, subject, typedText, ocrText, bodyMarkdown].join(' '));
  const grams = words.flatMap((word) => [1, 2, 3, LONG_GRAM].flatMap((length) => gramsOf(word, length)));
  return { id, userId, serial, text: words.join(' '), keys: keysOf(userId, grams) };
}
