import { foldForSearch, type Problem } from '@homework/core';
import { findLabels, type Label, PROBLEM_WORDS } from './problem-labels';

/** The labels of one style that number a list. Within a line, only a run of numbers counts. */
function listOf(labels: Label[], style: Label['style']): Label[] {
  const alike = labels.filter((label) => label.style === style);
  const lineStarts = new Set(alike.filter((label) => label.startsLine).map((label) => label.position));
  // Sheets in columns read "1. … 4. …", then "2. … 5. …", so the run is followed by number, not by place.
  const inLine = new Map<number, Label>();
  for (const label of alike.toSorted((a, b) => a.position - b.position)) {
    const follows = lineStarts.has(label.position - 1) || inLine.has(label.position - 1);
    if (follows && !lineStarts.has(label.position)) inLine.set(label.position, label);
  }
  return alike.filter((label) => label.startsLine || inLine.get(label.position) === label);
}

const ASKS_TO_CHOOSE =
  /\b(which|choose|select|circle|cual|elige|laquelle|lequel|choisis|welche[rs]?|wahle|qual|assinale|escolha)\b|どれ|選|选|哪|고르|것은/;
const LEAVES_A_QUESTION = /[?？]|_{2,}|[(（]\s*[)）]|\b(is|are|es|est|ist|e|called|an?) ?:?$/;
const GIVES_A_TASK =
  /\b(solve|simplify|calcul|work out|evaluate|expand|factor|convert|translate|complet|resuelv|simplifi|tradu|resou|lose|berechne|vereinfache|ubersetze|resolva)|計算|解き|计算|解下列|계산|푸시오/;
const LONGEST_TASK_LINE = 100;
const MOST_OPTIONS = 5;

/** Whether a list belongs to the text above it, as its options or its parts, and is no list of problems. */
function belongsToStem(stemText: string, style: Label['style'], items: Problem[]): boolean {
  const stem = foldForSearch(stemText.replace(/^ *[#>].*$/gm, ''));
  if (style === 'named' || stem === '') return false;

  const itemsAsk = items.some(
    (item) => /[?？]/.test(item.text) || GIVES_A_TASK.test(foldForSearch(item.text)),
  );
  const stemAsks = ASKS_TO_CHOOSE.test(stem) || LEAVES_A_QUESTION.test(stem.slice(-12));
  if (stemAsks && !itemsAsk && items.length <= MOST_OPTIONS) return true;
  if (style === 'numbered') return false;
  // "Solve:" heads separate problems, where a story heads the parts of one.
  const lastLine = foldForSearch(stemText.trim().split('\n').at(-1) ?? '');
  const isTaskLine = GIVES_A_TASK.test(lastLine) && lastLine.length <= LONGEST_TASK_LINE;
  return items.length <= MOST_OPTIONS && !(isTaskLine && !/[=$]/.test(lastLine));
}

/** The problems of a page that holds several. Empty for any other page. */
export function splitProblems(text: string): Problem[] {
  const labels = findLabels(text).filter(
    (label) => label.startsLine || /^[^\S\n]*\S/.test(text.slice(label.end)),
  );
  const styles = new Set(labels.filter((label) => label.startsLine).map((label) => label.style));

  // The style that comes first is the outermost. Later ones number options and parts.
  for (const style of styles) {
    const list = listOf(labels, style);
    const items = list
      .map((label, index) => ({
        label: label.text,
        text: text.slice(label.end, list[index + 1]?.start).trim(),
      }))
      .filter((item) => item.text !== '');
    if (items.length > 1) return belongsToStem(text.slice(0, list[0]?.start), style, items) ? [] : items;
  }
  return [];
}

const NUMBER_WORDS = 'number|numero|nummer|no\\.?|nr\\.?|n°|#|part|item|letter|apartado|letra|teil|第';

// From the surest way to name a problem to the least sure.
const LABEL_MENTIONS = [
  new RegExp(`(?<![a-z])(?:${PROBLEM_WORDS}|${NUMBER_WORDS}) ?\\(?(\\d+|(?<![a-z])[a-z](?![a-z]))`, 'g'),
  /(\d+|\b[a-z]) ?(?:番|問|题|번)/g,
  /(?:^|[\s(])(\d+|[a-z])\)/g,
  /^([a-z])\.?$/g,
  /(?<![\w=+*/^-] ?[=+*/^-] ?|[\w.,/^-])(\d+)(?:st|nd|rd|th|e|eme|o|a)?(?![\w]|[.,]\d| ?[=+*/^-])/g,
];

const ORDINALS = [
  /\b(first|primer[oa]?|premiere?|erste[nrs]?|primeir[oa])\b|第一|一番|첫/,
  /\b(second|segund[oa]|deuxieme|zweite[nrs]?)\b|第二|二番|두 ?번째/,
  /\b(third|tercer[oa]?|troisieme|dritte[nrs]?|terceir[oa])\b|第三|三番|세 ?번째/,
  /\b(fourth|cuart[oa]|quatrieme|vierte[nrs]?|quart[oa])\b|第四|四番|네 ?번째/,
  /\b(fifth|quint[oa]|cinquieme|funfte[nrs]?)\b|第五|五番|다섯 ?번째/,
  /\b(sixth|sext[oa]|sixieme|sechste[nrs]?)\b|第六|六番|여섯 ?번째/,
];
const LAST = /\b(last|ultim[oa]|derniere?|letzte[nrs]?)\b|最後|最后|마지막/;

/** The problem that the note names, else the first. Null for a page without problems. */
export function chooseProblemIndex(problems: Problem[], note: string): number | null {
  if (problems.length === 0) return null;
  const words = foldForSearch(note);
  const labels = problems.map((problem) => problem.label.toLowerCase());

  const named = LABEL_MENTIONS.flatMap((mention) => [...words.matchAll(mention)])
    .map(([, label = '']) => labels.indexOf(label))
    .find((index) => index >= 0);
  if (named !== undefined) return named;
  if (LAST.test(words)) return problems.length - 1;
  return Math.max(
    0,
    ORDINALS.slice(0, problems.length).findIndex((ordinal) => ordinal.test(words)),
  );
}
