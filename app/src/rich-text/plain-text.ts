import { parseRichText } from './parse';
import { readableFormula } from './readable-formula';
import type { Block, Inline } from './tree';

/** The text on one line, with no markup and with readable formulas, for spoken labels and titles. */
export function plainTextOf(markdown: string): string {
  return textOfBlocks(parseRichText(markdown)).replace(/\s+/g, ' ').trim();
}

export function textOfInlines(inlines: Inline[]): string {
  return inlines
    .map((inline) => (inline.type === 'text' ? inline.text : readableFormula(inline.tex)))
    .join('');
}

function textOfBlocks(blocks: Block[]): string {
  return blocks.map(textOfBlock).join(' ');
}

function textOfBlock(block: Block): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return textOfInlines(block.children);
    case 'list':
      return block.items.map(({ number, children }) => `${number ?? ''} ${textOfBlocks(children)}`).join(' ');
    case 'quote':
      return textOfBlocks(block.children);
    case 'table':
      return [block.head, ...block.rows]
        .map((row) => row.map((cell) => textOfInlines(cell.children)).join(', '))
        .join('; ');
    case 'code':
      return block.text;
    case 'rule':
      return '';
  }
}
