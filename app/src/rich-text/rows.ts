import type { FormulaNode, Inline } from './tree';

export type Row =
  { type: 'text'; inlines: Inline[] } | { type: 'formula'; formula: FormulaNode; punctuation: string };

const LEADING_PUNCTUATION = /^ *(?:[.,;:?!](?!\S)|[。，、？！])/;

/** Breaks a paragraph around the formulas that need a line of their own. Each keeps the full stop after it. */
export function splitRows(inlines: Inline[], standsAlone: (formula: FormulaNode) => boolean): Row[] {
  const isAlone = (inline?: Inline): boolean => inline?.type === 'formula' && standsAlone(inline);
  const rows: Row[] = [];
  const addInline = (inline: Inline): void => {
    const row = rows.at(-1);
    if (row?.type === 'text') row.inlines.push(inline);
    else rows.push({ type: 'text', inlines: [inline] });
  };

  inlines.forEach((inline, index) => {
    if (inline.type === 'formula') {
      if (standsAlone(inline)) rows.push({ type: 'formula', formula: inline, punctuation: '' });
      else addInline(inline);
      return;
    }
    let { text } = inline;
    const row = rows.at(-1);
    if (row?.type === 'formula') {
      row.punctuation += LEADING_PUNCTUATION.exec(text)?.[0].trim() ?? '';
      text = text.replace(LEADING_PUNCTUATION, '').trimStart();
    }
    if (isAlone(inlines[index + 1])) text = text.trimEnd();
    if (text !== '') addInline({ ...inline, text });
  });
  return rows;
}
