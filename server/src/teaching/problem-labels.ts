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
const NAMED = `(?:${PROBLEM_WORDS}) ?(?:n[°º] ?)?${NUMBER}|第 ?${NUMBER} ?[問题]|${NUMBER}번(?=[.\\s])`;

// A label follows a space or starts the line, and may be set as a heading, a list item or in bold.
const labelPattern = (source: string): RegExp =>
  new RegExp(`(?:^(?:#{1,6}|[-*]) +|(?<=^|[\\s。]))(?:\\*\\*)?(?:${source})(?:\\*\\*)?`, 'gimu');

const STYLES = [
  { style: 'named', pattern: labelPattern(`(?:${NAMED})(?: ?[.:：．)])?`) },
  { style: 'numbered', pattern: labelPattern(`${NUMBER}(?:\\.(?![0-9０-９])|[．)）、])`) },
  { style: 'bracketed', pattern: labelPattern(`[(（]${NUMBER}[)）]`) },
  { style: 'circled', pattern: labelPattern('([①-⑳])') },
  { style: 'lettered', pattern: labelPattern('[(（]?([a-zａ-ｚ])(?:[)）．]|\\.(?=\\s))') },
] as const;

/** A place on a page that looks like the number or letter of a problem. */
export interface Label {
  style: (typeof STYLES)[number]['style'];
  /** As printed, without its punctuation: `4` or `b`. */
  text: string;
  /** 4 for `4`, and 2 for `b`. */
  value: number;
  /** What stands before it on its line. */
  before: string;
  start: number;
  end: number;
}

// The learner's own lines, and formulas, hold numbers that only look like labels.
const NOT_LABELS = /^ *>.*$|\$\$[^$]*\$\$|\$(?=\S)[^$\n]*[^\s$]\$(?!\d)/gm;

/** Whether a number is the end of a sum, like the `2)` of `(x + 2)`. */
const endsSum = ({ before }: Label): boolean => /[=+\-−×÷/,]$/.test(before.trimEnd());

/** Every possible label, in page order. */
export function findLabels(page: string): Label[] {
  const print = page.replace(NOT_LABELS, (hidden) => '_'.repeat(hidden.length));
  const labels = STYLES.flatMap(({ style, pattern }) =>
    [...print.matchAll(pattern)].map((match): Label => {
      const text = match.slice(1).join('').normalize('NFKC');
      const value = style === 'lettered' ? parseInt(text, 36) - 9 : Number(text);
      const before = print.slice(print.lastIndexOf('\n', match.index) + 1, match.index);
      return { style, text, value, before, start: match.index, end: match.index + match[0].length };
    }),
  ).sort((a, b) => a.start - b.start);
  // The "3." of "Exercise 3." is no label of its own.
  return labels.filter((label, index) => label.start >= (labels[index - 1]?.end ?? 0) && !endsSum(label));
}

/** Whether a label opens a line, a column, a table cell, or a list after a colon. */
export function standsApart({ before, value }: Label): boolean {
  return (
    before.trim() === '' || /\s\s|\t|\| /.test(before.slice(-2)) || (value === 1 && /[:：] $/.test(before))
  );
}

const lineOf = ({ start, before }: Label): number => start - before.length;

/** Of labels in one style, those that really number a list. */
export function listAmong(labels: Label[]): Label[] {
  const valuesApart = new Set(labels.filter(standsApart).map(({ value }) => value));
  const list: Label[] = [];
  for (const label of labels) {
    const previous = list.at(-1);
    const continuesLine = previous?.value === label.value - 1 && lineOf(previous) === lineOf(label);
    if (standsApart(label) || (continuesLine && !valuesApart.has(label.value))) list.push(label);
  }
  // "2. Divide by 3. Explain" is one problem, where "1. cat 2. dog 3. hen" is three.
  const endsSentence = (label: Label): boolean =>
    /[a-z] $/i.test(label.before) && list.filter((other) => lineOf(other) === lineOf(label)).length < 3;
  return list.filter((label) => !endsSentence(label));
}
