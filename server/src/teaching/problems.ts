import { foldForSearch, type Problem } from '@homework/core';
import { indexNamedIn } from './named-problem';
import { findLabels, type Label, listAmong, standsApart } from './problem-labels';

// These match folded text, which has no capitals or accents.
const ASKS_TO_CHOOSE =
  /\b(which|choose|select|circle|cual|elige|laquelle|lequel|choisis|welche[rs]?|wahle|qual|assinale|escolha)\b|どれ|選|选|哪|고르|것은/;
const ASKS = /\?(?! [a-z])|_{2}|\.{3}|\( ?\)|= ?\$?$/;
const BREAKS_OFF = /\b(is|are|was|called|an?|the|by|of|in|to|because|es|est|ist|e) ?:?$/;
const GIVES_TASK =
  /\b(solve|simplif|calcul|work out|evaluate|expand|factori|convert|translate|complet[ae]z?\b|resuelv|tradu|resou|lose|berechne|vereinfache|ubersetze|resolva)|計算|解き|计算|解下列|계산|푸시오/;

// Headings, the learner's own lines, and fields such as "Name: ___".
const NOT_STEM = /^ *[#>].*$|^.{0,20}[:：] ?_{3}.*$/gm;

const MOST_OPTIONS_OR_PARTS = 5;
const LONGEST_HEADING = 30;
const LONGEST_TASK = 100;

/** Whether a list holds the options or the parts of the one problem that the stem above it sets. */
function belongsToStem(stemText: string, style: Label['style'], items: Problem[]): boolean {
  if (style === 'named' || items.length > MOST_OPTIONS_OR_PARTS) return false;
  const stem = foldForSearch(stemText.replace(NOT_STEM, ''));
  const texts = items.map(({ text }) => foldForSearch(text));

  const stemAsks =
    ASKS_TO_CHOOSE.test(stem) || BREAKS_OFF.test(stem) || (/\?|\( ?\)/.test(stem) && !GIVES_TASK.test(stem));
  const areOptions = stemAsks && !texts.some((text) => ASKS.test(text) || GIVES_TASK.test(text));
  const stemSetsProblem =
    /[\d=$]|___/.test(stem) || stem.length > (GIVES_TASK.test(stem) ? LONGEST_TASK : LONGEST_HEADING);
  return areOptions || (style !== 'numbered' && stemSetsProblem);
}

/** Initials and full-width decimals look like labels too, but they do not count up. */
function isChance(list: Label[], page: string): boolean {
  const isDoubtful = list.every(({ style, end }) => style === 'lettered' || /\p{Nd}/u.test(page.charAt(end)));
  return isDoubtful && !list.some((label) => list.some(({ value }) => value === label.value + 1));
}

/** A problem ends at a heading, or at the rule that stands between two photos. */
function firstSection(text: string): string {
  const [section = ''] = text.trim().split(/\n(?:#+ |---$)/m);
  return section.trim();
}

/** The problems of a page that holds several. Empty for any other page. */
export function splitProblems(page: string): Problem[] {
  const labels = findLabels(page);
  // The style that comes first is the outermost. Later ones number options and parts.
  for (const style of new Set(labels.filter(standsApart).map((label) => label.style))) {
    const list = listAmong(labels.filter((label) => label.style === style));
    const items = list
      .map(({ text, end }, index) => ({
        label: text,
        text: firstSection(page.slice(end, list[index + 1]?.start)),
      }))
      .filter(({ text }) => text !== '');
    if (items.length < 2 || isChance(list, page)) continue;
    return belongsToStem(page.slice(0, list[0]?.start), style, items) ? [] : items;
  }
  return [];
}

/** The problem that the note names, else the first. Null for a page without problems. */
export function chooseProblemIndex(problems: Problem[], note: string): number | null {
  const labels = problems.map(({ label }) => label);
  return labels.length === 0 ? null : (indexNamedIn(note, labels) ?? 0);
}
