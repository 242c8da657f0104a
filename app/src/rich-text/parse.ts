import { buildTree } from './build-tree';
import { shield } from './shield';
import { tokenize } from './tokenize';
import type { Block } from './tree';
import { visibleMarkdown } from './visible-markdown';

// A quiz option may be just `>` or `+`, which Markdown reads as an empty quote or list.
const LONE_SIGN = /^[>+*#-]$/;

/** Reads Markdown with TeX formulas. With `streaming`, markup that is half written at the end is left out. */
export function parseRichText(text: string, { streaming = false }: { streaming?: boolean } = {}): Block[] {
  const visible = visibleMarkdown(text, streaming);
  const { markdown, pieces } = shield(LONE_SIGN.test(visible.trim()) ? `\\${visible.trim()}` : visible);
  return buildTree(tokenize(markdown), pieces);
}
