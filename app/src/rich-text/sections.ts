import { findFormulas } from './find-formulas';

const FENCE = /^[ \t]*(?:(?:[-*+]|\d+[.)]) +)?(`{3,}(?=[^`]*$)|~{3,})/;
const HEADING_OR_ITEM = /^(?:#{1,6}|\d{1,9}[.)]) +\S|^[-*+] +(?![\d., ]*$)/;

/**
 * Cuts Markdown into stretches that can each be parsed alone: at outermost paragraphs, headings and list
 * items. As text streams in only the last stretch changes, so only that one is parsed and drawn again.
 */
export function splitSections(markdown: string): string[] {
  const { formulas } = findFormulas(markdown);
  const starts = [0];
  let position = 0;
  let nextFormula = 0;
  let openFence: string | undefined;
  let followsBlankLine = false;

  for (const line of markdown.split('\n')) {
    while ((formulas[nextFormula]?.end ?? Infinity) <= position) nextFormula += 1;
    const insideFormula = (formulas[nextFormula]?.start ?? Infinity) < position;
    const startsBlock = followsBlankLine ? /^\S/.test(line) : HEADING_OR_ITEM.test(line);
    if (startsBlock && !insideFormula && !openFence) starts.push(position);

    const fence = FENCE.exec(line)?.[1];
    if (!openFence) openFence = fence;
    else if (fence?.startsWith(openFence)) openFence = undefined;
    followsBlankLine = line.trim() === '';
    position += line.length + 1;
  }
  return starts
    .map((start, index) => markdown.slice(start, starts[index + 1]).trimEnd())
    .filter((section) => section !== '');
}
