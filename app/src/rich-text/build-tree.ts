import type { Token } from 'markdown-it';
import { sourceOf, unshield, type Piece } from './shield';
import type { Block, Inline, TableCell, TextMark } from './tree';

/** A token with all that stands between it and its closing token. */
interface Branch {
  token: Token;
  branches: Branch[];
}

const MARKS: Record<string, TextMark> = { strong: 'bold', em: 'italic', s: 'struck' };
const ALIGNMENTS: Record<string, TableCell['align']> = {
  'text-align:center': 'center',
  'text-align:right': 'right',
};

export function buildTree(tokens: Token[], pieces: Piece[]): Block[] {
  return nest(tokens).map((branch) => toBlock(branch, pieces));
}

function nest(tokens: Token[]): Branch[] {
  const outermost: Branch[] = [];
  const open: Branch[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) {
      open.pop();
      continue;
    }
    const branch: Branch = { token, branches: [] };
    (open.at(-1)?.branches ?? outermost).push(branch);
    if (token.nesting === 1) open.push(branch);
  }
  return outermost;
}

function toBlock(branch: Branch, pieces: Piece[]): Block {
  const { token, branches } = branch;
  const blocksIn = (parent: Branch): Block[] => parent.branches.map((child) => toBlock(child, pieces));
  switch (token.type) {
    case 'heading_open':
      return { type: 'heading', level: token.markup.length, children: inlinesIn(branch, pieces) };
    case 'bullet_list_open':
    case 'ordered_list_open':
      return {
        type: 'list',
        items: branches.map((item) => ({ number: numberOf(item.token), children: blocksIn(item) })),
      };
    case 'blockquote_open':
      return { type: 'quote', children: blocksIn(branch) };
    case 'table_open':
      return toTable(branch, pieces);
    case 'fence':
      return toFenced(token, pieces);
    case 'hr':
      return { type: 'rule' };
    default:
      return { type: 'paragraph', children: inlinesIn(branch, pieces) };
  }
}

function numberOf({ info, markup }: Token): string | null {
  return info === '' ? null : info + markup;
}

function toFenced({ content, info }: Token, pieces: Piece[]): Block {
  const text = sourceOf(content, pieces).trimEnd();
  if (info.trim() !== 'math' || text === '') return { type: 'code', text };
  return { type: 'paragraph', children: [{ type: 'formula', tex: text.trim(), display: true }] };
}

function toTable(table: Branch, pieces: Piece[]): Block {
  const toCell = (cell: Branch): TableCell => ({
    align: ALIGNMENTS[cell.token.attrGet('style') ?? ''] ?? 'left',
    children: inlinesIn(cell, pieces),
  });
  const [head = [], ...rows] = table.branches
    .flatMap((headOrBody) => headOrBody.branches)
    .map((row) => row.branches.map(toCell));
  return { type: 'table', head, rows };
}

function inlinesIn({ branches }: Branch, pieces: Piece[]): Inline[] {
  const inlines: Inline[] = [];
  const depths = { bold: 0, italic: 0, struck: 0, code: 0 };
  for (const token of branches.flatMap((branch) => leavesOf(branch.token))) {
    const mark = MARKS[token.tag];
    if (mark) depths[mark] += token.nesting;
    const marks = Object.values(MARKS).filter((name) => depths[name] > 0);

    if (token.tag === 'br') {
      addText(inlines, '\n', marks);
    } else if (token.tag === 'code') {
      addText(inlines, sourceOf(token.content, pieces), [...marks, 'code']);
    } else {
      for (const { source, formula } of unshield(token.content, pieces)) {
        if (formula) inlines.push(formula);
        else addText(inlines, source, marks);
      }
    }
  }
  return inlines;
}

/** An image's leaves are its description, which is all that is shown of it. */
function leavesOf(token: Token): Token[] {
  return token.children ? token.children.flatMap(leavesOf) : [token];
}

function addText(inlines: Inline[], text: string, marks: TextMark[]): void {
  const last = inlines.at(-1);
  if (last?.type === 'text' && last.marks.join() === marks.join()) last.text += text;
  else inlines.push({ type: 'text', text, marks });
}
