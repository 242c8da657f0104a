import { isDollarFormula, mayBecomeDollarFormula } from './dollar-signs';
import type { FormulaNode } from './tree';

export interface FoundFormula {
  start: number;
  end: number;
  node: FormulaNode;
}

export interface FormulaScan {
  formulas: FoundFormula[];
  /** Where a formula opens that the end of the text cuts short. */
  unfinishedAt: number | null;
}

const ENVIRONMENT =
  /(?:align(?:ed|at)?|gather(?:ed)?|equation|eqnarray|multline|split|d?cases|array|[pbBvV]?matrix)\*?/;
// Escaped backslashes and dollars are matched so that they are passed over. No formula holds a backtick.
const DELIMITER = new RegExp(
  String.raw`\\[\\$()[\]]|\\boxed(?=\{)|\\(?:begin|end)\{${ENVIRONMENT.source}\}|\$\$?|\n[ \t]*(?=\n)|` + '`',
  'g',
);
const CLOSERS: Record<string, string> = { $: '$', $$: '$$', '\\(': '\\)', '\\[': '\\]' };
// Models often box a result without opening a formula first.
const BARE_BOX = /\\boxed\{(?:[^{}\n`]|\{(?:[^{}\n`]|\{[^{}\n`]*\})*\})*\}/y;
const END_OF_LINE = /[ \t.,;:*。，、]*(?:\n|$)/y;

/** Finds formulas before Markdown is parsed, which would take their bars, stars and lines for its own. */
export function findFormulas(markdown: string): FormulaScan {
  const scan: FormulaScan = { formulas: [], unfinishedAt: null };
  let opener = nextDelimiter(markdown, 0);
  while (opener) {
    const found = opener.sign === '\\boxed' ? readBareBox(markdown, opener) : readFormula(markdown, opener);
    let position = opener.end;
    if (found === 'unfinished') {
      scan.unfinishedAt ??= opener.start;
    } else if (found) {
      scan.formulas.push(found);
      position = found.end;
    }
    opener = nextDelimiter(markdown, position);
  }
  return scan;
}

interface Delimiter {
  sign: string;
  start: number;
  end: number;
}

function nextDelimiter(markdown: string, from: number): Delimiter | null {
  DELIMITER.lastIndex = from;
  const match = DELIMITER.exec(markdown);
  return match && { sign: match[0], start: match.index, end: DELIMITER.lastIndex };
}

function readBareBox(markdown: string, { start }: Delimiter): FoundFormula | null {
  BARE_BOX.lastIndex = start;
  const tex = BARE_BOX.exec(markdown)?.[0];
  return tex ? { start, end: start + tex.length, node: { type: 'formula', tex, display: false } } : null;
}

function readFormula(markdown: string, opener: Delimiter): FoundFormula | 'unfinished' | null {
  const { sign, start } = opener;
  const isEnvironment = sign.startsWith('\\begin');
  const closer = isEnvironment ? sign.replace('begin', 'end') : CLOSERS[sign];
  if (!closer) return null;

  const closerAt = findCloser(markdown, opener, closer);
  if (closerAt === null) return null;
  const between = markdown.slice(opener.end, closerAt);
  if (closerAt === markdown.length)
    return sign !== '$' || mayBecomeDollarFormula(between) ? 'unfinished' : null;

  const end = closerAt + closer.length;
  if (sign === '$' && !isDollarFormula(between, markdown.charAt(start - 1), markdown.charAt(end)))
    return null;
  const source = isEnvironment ? markdown.slice(start, end) : between;
  const spansQuotedLines = source.includes('\n') && isInQuote(markdown, start);
  const tex = (spansQuotedLines ? source.replace(/\n[ >]*>/g, '\n') : source).trim();
  if (tex === '') return null;

  END_OF_LINE.lastIndex = end;
  const display = sign !== '$' && sign !== '\\(' && END_OF_LINE.test(markdown);
  return { start, end, node: { type: 'formula', tex, display } };
}

/**
 * The closer's position, the text's length if it ends first, or null if the formula cannot close.
 * Giving up at the next opener of the same kind keeps the whole scan linear.
 */
function findCloser(markdown: string, opener: Delimiter, closer: string): number | null {
  for (let next = nextDelimiter(markdown, opener.end); next; next = nextDelimiter(markdown, next.end)) {
    if (next.sign.startsWith(closer)) return next.start;
    const isBlankLine = next.sign.startsWith('\n');
    if (isBlankLine ? !mayHoldBlankLines(markdown, opener) : interrupts(next.sign, opener.sign)) return null;
  }
  return markdown.length;
}

function isInQuote(markdown: string, position: number): boolean {
  const lineStart = markdown.lastIndexOf('\n', position) + 1;
  return markdown.slice(lineStart, position).trimStart().startsWith('>');
}

function mayHoldBlankLines(markdown: string, { sign, end }: Delimiter): boolean {
  return sign === '$$' ? markdown[end] === '\n' : sign !== '$' && sign !== '\\(';
}

function interrupts(sign: string, opener: string): boolean {
  return sign === opener || sign === '`' || (opener === '$' && (sign === '\\(' || sign === '\\['));
}
