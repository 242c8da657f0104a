import { countCharacters, splitCharacters } from '@homework/core';

/** How far unconverted letters may run past the limit. */
const LONGEST_COMPOSITION = 30;

// React Native does not report composition, so it is known by its look: pinyin straight after Chinese
// or Japanese text, or hiragana that has yet to become kanji.
const COMPOSING = /[\u3000-\u30ff\u4e00-\u9fff\uff01-\uff1f][a-z][a-z' \u2006]*$|[\u3041-\u3096]$/;

/** What a field holds after an edit. Past the limit it is the new text that is cut, wherever it was put in. */
export function acceptTyping(before: string, after: string, limit: number): string {
  const excess = countCharacters(after) - limit;
  if (excess <= 0) return after;

  const characters = splitCharacters(after);
  const cursor = characters.length - untouchedAtEnd(splitCharacters(before), characters);
  const isComposing = excess <= LONGEST_COMPOSITION && COMPOSING.test(characters.slice(0, cursor).join(''));
  if (isComposing) return after;

  characters.splice(Math.max(cursor - excess, 0), excess);
  return characters.join('');
}

function untouchedAtEnd(before: string[], after: string[]): number {
  const shorter = Math.min(before.length, after.length);
  let atStart = 0;
  while (atStart < shorter && before[atStart] === after[atStart]) atStart += 1;
  let atEnd = 0;
  while (atStart + atEnd < shorter && before.at(-1 - atEnd) === after.at(-1 - atEnd)) atEnd += 1;
  return atEnd;
}
