import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as a person sees them, so that an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function splitCharacters(text: string): string[] {
  return [...splitGraphemes(text)];
}

export function clipToCharacters(text: string, limit: number): string {
  let clipped = '';
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (count === limit) break;
    clipped += character;
    count += 1;
  }
  return clipped;
}

// Only the accents of alphabets: the marks that voice kana change the word, so they stay.
const ACCENTS = /[\u0300-\u036f]/g;

/** The form in which texts are compared for search: no case, accents, width or stray spaces. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
}
