/** A place on a page that looks like the number or letter of a problem. */
export interface Label {
  style: LabelStyle;
  /** As printed, without its punctuation: `4` or `b`. */
  text: string;
  /** 4 for `4`, and 2 for `b`. */
  position: number;
  startsLine: boolean;
  start: number;
  end: number;
}

/** What "problem" is called in the eight languages, as it stands before a number. */
export const PROBLEM_WORDS = [
  'exercise|problem|question|task|ex\\.?|q',
  'ejercicio|problema|pregunta|actividad',
  'exercice|probl[eè]me|exo',
  'aufgabe|[uü]bung|frage',
  'exerc[ií]cio|quest[aã]o|atividade',
  '問題|問|练习|问题|习题|题|문제',
].join('|');

const NUMBER = '([0-9０-９]{1,3})(?![0-9０-９])';
const LETTER = '([a-zａ-ｚA-ZＡ-Ｚ])';

// A label follows a space or starts the line, and may be set as a heading, a list item or in bold.
const labelPattern = (source: string): RegExp =>
  new RegExp(`(?:^(?:#{1,6}|[-*]) +|(?<=^|[\\s。]))(?:\\*\\*)?(?:${source})(?:\\*\\*)?`, 'gimu');

const STYLES = {
  named: labelPattern(
    `(?:(?:${PROBLEM_WORDS}) ?(?:n[°º] ?)?${NUMBER}|第 ?${NUMBER} ?[問题]|${NUMBER}번(?=[.\\s]))(?: ?[.:：．)])?`,
  ),
  numbered: labelPattern(`${NUMBER}(?:[.．](?![0-9０-９])|[)）、])`),
  bracketed: labelPattern(`[(（]${NUMBER}[)）]`),
  circled: labelPattern('([①-⑳])'),
  lettered: labelPattern(`[(（]?${LETTER}(?:[)）]|[.．](?=\\s))`),
};
export type LabelStyle = keyof typeof STYLES;

// The learner's own lines, and formulas, hold numbers that only look like labels.
const NOT_LABELS = /^ *>.*$|\$\$[^$]*\$\$|\$(?=\S)[^$\n]*[^\s$]\$(?!\d)/gm;

function closesBracket(lineBefore: string, found: string): boolean {
  return /[(（][^)）]*$/.test(lineBefore) && /^[^(（]*[)）]/.test(found);
}

/** Every possible label, in page order. */
export function findLabels(page: string): Label[] {
  const print = page.replace(NOT_LABELS, (hidden) => '_'.repeat(hidden.length));
  const labels: Label[] = [];
  for (const [style, pattern] of Object.entries(STYLES) as [LabelStyle, RegExp][]) {
    for (const match of print.matchAll(pattern)) {
      const [found, ...groups] = match;
      const lineBefore = print.slice(print.lastIndexOf('\n', match.index) + 1, match.index);
      if (closesBracket(lineBefore, found)) continue;

      const text = groups.join('').normalize('NFKC');
      const position = style === 'lettered' ? parseInt(text, 36) - 9 : Number(text);
      const startsLine = lineBefore.trim() === '';
      labels.push({ style, text, position, startsLine, start: match.index, end: match.index + found.length });
    }
  }
  // The "3." of "Exercise 3." is no label of its own.
  return labels
    .sort((a, b) => a.start - b.start)
    .filter((label, index) => label.start >= (labels[index - 1]?.end ?? 0));
}
