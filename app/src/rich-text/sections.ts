import { findFormulas } from './find-formulas';

export interface Section {
  markdown: string;
  /** What parts it from the section before. */
  follows: 'nothing' | 'block' | 'line';
}

const FENCE = /^[ \t]*(?:(?:[-*+]|\d+[.)]) +)?(`{3,}(?=[^`]*$)|~{3,})/;
const HEADING_OR_ITEM = /^(?:#{1,6}|\d{1,9}[.)]) +\S|^[-*+] +(?![\d., ]*$)/;
// Not indented, and no part of a list, quote, table or code block.
const PLAIN_LINE = /^(?![\s>|:`~+-]|\* |\d+[.)] )./;
const LONG_PARAGRAPH = 200;

/**
 * Cuts Markdown into stretches that can each be parsed alone: at outermost blocks and list items, and between
 * the lines of a long paragraph. As text streams in, only the last stretch is parsed and drawn again.
 */
export function splitSections(markdown: string): Section[] {
  const sections: Section[] = [];
  let openFence: string | undefined;
  let followsBlankLine = false;
  let isPlain = true;

  for (const line of linesOf(markdown)) {
    const current = sections.at(-1);
    const isBlank = line.trim() === '';
    const startsBlock = !openFence && (followsBlankLine ? /^\S/ : HEADING_OR_ITEM).test(line);
    if (!current || startsBlock) {
      if (!isBlank) sections.push({ markdown: line, follows: current ? 'block' : 'nothing' });
      isPlain = true;
    } else if (isPlain && PLAIN_LINE.test(line) && current.markdown.length > LONG_PARAGRAPH) {
      sections.push({ markdown: line, follows: 'line' });
    } else {
      current.markdown += `\n${line}`;
    }
    isPlain &&= PLAIN_LINE.test(line);
    openFence = fenceAfter(line, openFence);
    followsBlankLine = isBlank;
  }
  return sections.map((section) => ({ ...section, markdown: section.markdown.trimEnd() }));
}

function fenceAfter(line: string, openFence: string | undefined): string | undefined {
  const fence = FENCE.exec(line)?.[1];
  if (!openFence) return fence;
  return fence?.startsWith(openFence) ? undefined : openFence;
}

/** A newline inside a formula ends no line. */
function linesOf(markdown: string): string[] {
  const { formulas } = findFormulas(markdown);
  const lines: string[] = [];
  let lineStart = 0;
  let nextFormula = 0;
  for (const { index } of markdown.matchAll(/\n/g)) {
    while ((formulas[nextFormula]?.end ?? Infinity) <= index) nextFormula += 1;
    if ((formulas[nextFormula]?.start ?? Infinity) < index) continue;
    lines.push(markdown.slice(lineStart, index));
    lineStart = index + 1;
  }
  return [...lines, markdown.slice(lineStart)];
}
