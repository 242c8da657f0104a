import { sum } from 'es-toolkit';
import type { Inline, TableNode } from './tree';
import { typeset } from './typeset';

/** In ems. */
export interface ColumnWidth {
  /** Breaks no word or formula. */
  least: number;
  /** Breaks no line. */
  ideal: number;
}

const WORD_OR_CJK = /[\u2e80-\uffef]|[^\s\u2e80-\uffef]{1,24}\s?/g;
// Sentences wrap into a column of this width before the table starts to scroll.
const NARROWEST_PROSE = 6;

/** Estimates, because the cells of a column lie in separate rows and layout cannot size them together. */
export function columnWidths({ head, rows }: TableNode): ColumnWidth[] {
  return head.map((_, column) => {
    const cells = [head, ...rows].map((row) => row[column]?.children.flatMap(unbreakableWidths) ?? []);
    const ideal = widest(cells.map(sum));
    return { least: Math.max(widest(cells.flat()), Math.min(ideal, NARROWEST_PROSE)), ideal };
  });
}

function widest(widths: number[]): number {
  return widths.reduce((most, width) => Math.max(most, width), 1);
}

function unbreakableWidths(inline: Inline): number[] {
  if (inline.type === 'formula') return [typeset(inline)?.width ?? NARROWEST_PROSE];
  return (inline.text.match(WORD_OR_CJK) ?? []).map((word) => 0.5 + word.length * 0.56);
}
