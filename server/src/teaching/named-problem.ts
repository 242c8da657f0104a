import { foldForSearch } from '@homework/core';
import { PROBLEM_WORDS } from './problem-labels';

const NUMBER_WORDS = 'number|numero|nummer|no\\.?|nr\\.?|n°|#|part|item|letter|apartado|letra|teil|第';

// From the surest way to name a problem to the least sure.
const LABEL_MENTIONS = [
  new RegExp(`(?<![a-z])(?:${PROBLEM_WORDS}|${NUMBER_WORDS}) ?\\(?(\\d+|\\b[a-z]\\b)`, 'g'),
  /(\d+|\b[a-z]) ?(?:番|問|题|번)/g,
  /(?:^|[\s(])(\d+|[a-z])\)/g,
  /(?:^| )([a-z])[.?!]?$/g,
  // A number that is no part of a sum.
  /(?<![=+*/^×÷-] ?|[\w.,])(\d+)(?:st|nd|rd|th|e|eme|o|a)?(?!\w|[.,]\d| ?[=+*/^×÷-])/g,
];

const ORDINALS = [
  /\b(first|primer[oa]?|premiere?|erste[nrs]?|primeir[oa])\b|첫/,
  /\b(second|segund[oa]|deuxieme|zweite[nrs]?)\b|두 ?번째/,
  /\b(third|tercer[oa]?|troisieme|dritte[nrs]?|terceir[oa])\b|세 ?번째/,
  /\b(fourth|cuart[oa]|quatrieme|vierte[nrs]?|quart[oa])\b|네 ?번째/,
  /\b(fifth|quint[oa]|cinquieme|funfte[nrs]?)\b|다섯 ?번째/,
  /\b(sixth|sext[oa]|sixieme|sechste[nrs]?)\b|여섯 ?번째/,
];
const LAST = /\b(last|ultim[oa]|derniere?|letzte[nrs]?)\b|最後|最后|마지막/;

const HAN_DIGITS = '〇一二三四五六七八九';
const HAN_NUMBER = /([一二三四五六七八九]?十)?([一二三四五六七八九]?)(?=[番問题个道])/g;

/** `第十二题` becomes `第12题`. */
function withHanNumbersAsDigits(note: string): string {
  return note.replace(HAN_NUMBER, (number, tens: string | undefined, units: string) => {
    const tensValue = tens ? Math.max(1, HAN_DIGITS.indexOf(tens.charAt(0))) : 0;
    return number && String(10 * tensValue + HAN_DIGITS.indexOf(units));
  });
}

/** The place among the labels of the one that a note names, in any of the eight languages. */
export function indexNamedIn(note: string, labels: string[]): number | undefined {
  const words = withHanNumbersAsDigits(foldForSearch(note));
  const byLabel = LABEL_MENTIONS.flatMap((mention) => [...words.matchAll(mention)]).map(([, name]) =>
    labels.findIndex((label) => label.toLowerCase() === name),
  );
  const byPlace = LAST.test(words) ? labels.length - 1 : ORDINALS.findIndex((ordinal) => ordinal.test(words));
  return [...byLabel, byPlace].find((index) => index >= 0 && index < labels.length);
}
