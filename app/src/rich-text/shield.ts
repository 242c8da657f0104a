import { findFormulas } from './find-formulas';
import type { FormulaNode } from './tree';

/** A stretch of text that Markdown must not read: a formula, or signs that only look like markup. */
export interface Piece {
  source: string;
  formula?: FormulaNode;
}

export interface Shielded {
  /** The text with a numbered placeholder for each piece. */
  markdown: string;
  pieces: Piece[];
}

const OBJECT_SIGN = '\ufffc';
const PLACEHOLDER = /\ufffc(\d+)\ufffc/g;

const NOT_MARKUP = [
  // Products and powers: 4*5*6, (a+b)*(a-b), x**2
  /\*(?<=[\p{L}\p{N})\ufffc]\*)(?=[\p{L}\p{N}($\ufffc])/u,
  /\*\*(?<=[a-z\d)]\*\*)(?=\d)/,
  // Blanks to fill in
  /_{3,}|__(?<!\p{L}[.:!?]?__)(?!\p{L})/u,
  // The sign of a sum that is set in columns
  /[-+*](?= +[\d.,]+ *$)(?<=^ *[\d.,]+ *\n *.)/,
  // A comparison, as in the quiz option "> 5"
  /^>(?==| ?-?[\d.,]+ *$)/,
];
const ANY_NOT_MARKUP = new RegExp(NOT_MARKUP.map(({ source }) => source).join('|'), 'gmu');

export function shield(text: string): Shielded {
  const source = text.replaceAll(OBJECT_SIGN, '');
  const pieces: Piece[] = [];
  const placeholderFor = (piece: Piece): string => `${OBJECT_SIGN}${pieces.push(piece) - 1}${OBJECT_SIGN}`;

  let markdown = '';
  let position = 0;
  for (const { start, end, node } of findFormulas(source).formulas) {
    markdown +=
      source.slice(position, start) + placeholderFor({ source: source.slice(start, end), formula: node });
    position = end;
  }
  markdown += source.slice(position);
  return { markdown: markdown.replace(ANY_NOT_MARKUP, (signs) => placeholderFor({ source: signs })), pieces };
}

/** Splits shielded text into its own stretches and the pieces that its placeholders stand for. */
export function unshield(text: string, pieces: Piece[]): Piece[] {
  return text
    .split(PLACEHOLDER)
    .map((part, index) => (index % 2 === 1 && pieces[Number(part)]) || { source: part })
    .filter(({ source }) => source !== '');
}

/** Shielded text as it was written, for code. */
export function sourceOf(text: string, pieces: Piece[]): string {
  return unshield(text, pieces)
    .map(({ source }) => source)
    .join('');
}
