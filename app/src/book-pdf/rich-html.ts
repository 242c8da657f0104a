import { sumBy } from 'es-toolkit';
import { columnWidths } from '../rich-text/column-widths';
import { parseRichText } from '../rich-text/parse';
import { plainTextOf } from '../rich-text/plain-text';
import { readableFormula } from '../rich-text/readable-formula';
import { splitRows, type Row } from '../rich-text/rows';
import type { Block, FormulaNode, Inline, TableCell, TableNode, TextMark } from '../rich-text/tree';
import { typeset } from '../rich-text/typeset';
import { CELL_PADDING_IN_EMS, LINE_WIDTH_IN_EMS } from './book-style';
import { safe, type Html } from './html';

const MARK_TAGS: Record<TextMark, string> = { bold: 'strong', italic: 'em', struck: 's', code: 'code' };

export function richHtml(markdown: string): Html[] {
  return parseRichText(markdown).map(blockHtml);
}

/** One line, for a heading or the contents. */
export function titleHtml(title: string): Html {
  const [block, ...others] = parseRichText(title);
  const isOneParagraph = block?.type === 'paragraph' && others.length === 0;
  return safe`${isOneParagraph ? block.children.map(inlineHtml) : plainTextOf(title)}`;
}

/** Content with a number, letter or bullet hanging before it. */
export function itemHtml(marker: string, content: Html | Html[]): Html {
  return safe`<div class="item"><span class="marker">${marker}</span>${content}</div>`;
}

function blockHtml(block: Block): Html {
  switch (block.type) {
    case 'paragraph':
      return safe`${splitRows(block.children, ({ display }) => display).map(rowHtml)}`;
    case 'heading': {
      const tag = block.level <= 3 ? 'h3' : 'h4';
      return safe`<${tag}>${block.children.map(inlineHtml)}</${tag}>`;
    }
    case 'list':
      return safe`${block.items.map(({ number, children }) => itemHtml(number ?? '•', children.map(blockHtml)))}`;
    case 'quote':
      return safe`<blockquote>${block.children.map(blockHtml)}</blockquote>`;
    case 'table':
      return tableHtml(block);
    case 'code':
      return safe`<pre>${block.text}</pre>`;
    case 'rule':
      return safe`<hr>`;
  }
}

function rowHtml(row: Row): Html {
  if (row.type === 'text') return safe`<p>${row.inlines.map(inlineHtml)}</p>`;
  return safe`<p class="display">${formulaHtml(row.formula)}${row.punctuation}</p>`;
}

function inlineHtml(inline: Inline): Html {
  if (inline.type === 'formula') return formulaHtml(inline);
  return inline.marks
    .map((mark) => MARK_TAGS[mark])
    .reduce((inner, tag) => safe`<${tag}>${inner}</${tag}>`, safe`${inline.text}`);
}

/** Only the width is set, so that a formula which is wider than the page shrinks in proportion. */
function formulaHtml(formula: FormulaNode): Html {
  const drawing = typeset(formula);
  if (!drawing) return safe`<code>${formula.tex}</code>`;
  const style = `width:${drawing.width.toFixed(3)}em;vertical-align:${(-drawing.depth).toFixed(3)}em`;
  const label = readableFormula(formula.tex);
  return safe`<span class="formula" role="img" aria-label="${label}" style="${style}">${{ markup: drawing.svg }}</span>`;
}

/** Paper cannot scroll, so a wide table gets smaller letters. */
function tableHtml(table: TableNode): Html {
  const leastWidth = sumBy(columnWidths(table), ({ least }) => least + 2 * CELL_PADDING_IN_EMS);
  const scale = Math.min(1, LINE_WIDTH_IN_EMS / leastWidth);
  return safe`<table style="font-size:${scale.toFixed(2)}em">
    <thead>${tableRowHtml(table.head, 'th')}</thead>
    <tbody>${table.rows.map((row) => tableRowHtml(row, 'td'))}</tbody>
  </table>`;
}

function tableRowHtml(row: TableCell[], tag: 'th' | 'td'): Html {
  const cells = row.map(
    ({ align, children }) => safe`<${tag} style="text-align:${align}">${children.map(inlineHtml)}</${tag}>`,
  );
  return safe`<tr>${cells}</tr>`;
}
