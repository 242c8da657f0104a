import type { Reading } from '../study-model';
import { unfenced } from './reply-text';

const FIGURE_MARK = /\**!?\[(?:figure|diagram|graph|map)\b[^\]\n]*\](?:\([^)\n]*\))?\**/gi;
const NO_TEXT_MARK = /\[no text\]|^\W*no text\W*$/gi;
const LONG_BLANK = /(\\?[._…·] ?)\1{10,}/g;

export function readingFrom(reply: string): Reading {
  const page = unfenced(reply);
  const withoutFigures = page.replace(FIGURE_MARK, '');
  const text = withoutFigures
    .replace(NO_TEXT_MARK, '')
    .replace(LONG_BLANK, (_, mark: string) => mark.repeat(10));
  return { text: text.trim(), hasFigure: withoutFigures !== page };
}
