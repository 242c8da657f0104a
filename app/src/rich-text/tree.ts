export type TextMark = 'bold' | 'italic' | 'struck' | 'code';

/** A line break is a newline in `text`. */
export interface TextNode {
  type: 'text';
  text: string;
  marks: TextMark[];
}

export interface FormulaNode {
  type: 'formula';
  tex: string;
  /** Whether it stands on a line of its own. */
  display: boolean;
}

export type Inline = TextNode | FormulaNode;

export interface ListItem {
  /** As written, such as `4.` or `4)`, because a worksheet's numbers may skip. Null for a bullet. */
  number: string | null;
  children: Block[];
}

export interface TableCell {
  align: 'left' | 'center' | 'right';
  children: Inline[];
}

export interface TableNode {
  type: 'table';
  head: TableCell[];
  rows: TableCell[][];
}

export type Block =
  | { type: 'paragraph'; children: Inline[] }
  | { type: 'heading'; level: number; children: Inline[] }
  | { type: 'list'; items: ListItem[] }
  | { type: 'quote'; children: Block[] }
  | { type: 'code'; text: string }
  | { type: 'rule' }
  | TableNode;
