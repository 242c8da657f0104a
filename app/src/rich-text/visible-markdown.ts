import { findFormulas } from './find-formulas';
import { shield, sourceOf } from './shield';

const END_OF_REASONING = /<\/think>(?!`)\s*/;
const HALF_AN_OPENER = /\\(?:b[a-z]{0,4}|begin\{[a-zA-Z*]*|boxed\{[^{}\n]*)?$|<\/?(?:t|th|thi|thin|think)?$/;
const OPEN_MATH_FENCE = /```math\n[^`]*`{0,2}$/;
const ONLY_MARKERS = /^[\s>#*+`~-]*(?:\d{1,2}[.)]?\s*)?$/;
const FENCE = /^[\s>]*(?:```|~~~)/;
const TABLE_ROW = /^[\s>]*\|/;
const HALF_A_LINK = /!?\[([^[\]]*)\]\([^\s()[\]]*$/;
const CODE_OR_EMPHASIS = /`[^`]*`?|\*{1,3}|~~|\b_{1,2}|_{1,2}\b/g;

/** The text without a model's reasoning and, while it streams, without markup that is half written. */
export function visibleMarkdown(markdown: string, streaming: boolean): string {
  const reply = (markdown.split(END_OF_REASONING).at(-1) ?? '').replace(/\r\n?/g, '\n');
  if (!streaming) return reply;
  if (reply.trimStart().startsWith('<think>')) return '';

  const lines = withoutUnfinishedFormula(reply).split('\n');
  const lastLine = lines.pop() ?? '';
  if (!TABLE_ROW.test(lastLine) && !ONLY_MARKERS.test(lastLine)) {
    lines.push(endsInsideCode([...lines, lastLine]) ? lastLine : closeMarkup(lastLine));
  } else if (endsInLoneTableHead(lines)) {
    lines.pop();
  }
  return lines.join('\n');
}

function withoutUnfinishedFormula(markdown: string): string {
  const end = findFormulas(markdown).unfinishedAt ?? markdown.length;
  return markdown.slice(0, end).replace(HALF_AN_OPENER, '').replace(OPEN_MATH_FENCE, '');
}

function endsInsideCode(lines: string[]): boolean {
  return lines.filter((line) => FENCE.test(line)).length % 2 === 1;
}

/** A head is no table until the line of dashes under it is whole. */
function endsInLoneTableHead(lines: string[]): boolean {
  return TABLE_ROW.test(lines.at(-1) ?? '') && !TABLE_ROW.test(lines.at(-2) ?? '');
}

/** Closes open emphasis and code, so that their words appear in the style that they will keep. */
function closeMarkup(line: string): string {
  const { markdown, pieces } = shield(
    line
      .replace(HALF_A_LINK, '$1')
      .replace(/[*_~`]{1,3}$/, '')
      .trimEnd(),
  );
  const closers: string[] = [];
  for (const { 0: sign, index } of markdown.matchAll(CODE_OR_EMPHASIS)) {
    if (sign.startsWith('`')) {
      if (!sign.endsWith('`')) closers.push('`');
    } else if (closers.at(-1) === sign) {
      closers.pop();
    } else if (/\S/.test(markdown.charAt(index + sign.length))) {
      closers.push(sign);
    }
  }
  return sourceOf(markdown, pieces) + closers.reverse().join('');
}
