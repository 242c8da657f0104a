import { clipToCharacters, countCharacters, TEXT_LIMITS } from '@homework/core';
import type { LessonRequest } from '../study-model';

const SYMBOLS = new Map(
  Object.entries({
    times: '×',
    div: '÷',
    cdot: '·',
    sqrt: '√',
    pi: 'π',
    le: '≤',
    leq: '≤',
    ge: '≥',
    geq: '≥',
    left: '',
    right: '',
    text: '',
  }),
);

/** One line of plain text that fits a title. Lists show it as it is, without Markdown or formulas. */
export function asTitle(markdown: string): string {
  const plain = markdown
    .replace(/\$\$?(?=\S)([^$]*[^\s$])\$\$?(?!\d)/g, '$1')
    .replace(/\\[dt]?frac\{(\w+)\}\{(\w+)\}/g, '$1/$2')
    .replace(/\\[dt]?frac\{([^{}]+)\}\{([^{}]+)\}/g, '($1)/($2)')
    .replace(/\\([a-z]+)/gi, (_, name: string) => SYMBOLS.get(name) ?? name)
    .replace(/^[#> ]+|\*\*|\$\$|`|\\[()[\]]/gm, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
  const limit = TEXT_LIMITS.explanationTitle;
  return countCharacters(plain) <= limit ? plain : `${clipToCharacters(plain, limit - 1).trimEnd()}…`;
}

/** The title of a lesson until the model gives one. */
export function titleFromMaterial({
  problem,
  pageText,
  note,
}: Pick<LessonRequest, 'problem' | 'pageText' | 'note'>): string {
  const candidates = [problem?.text ?? '', ...pageText.split('\n'), note];
  return asTitle(candidates.find((text) => /[\p{L}\p{N}]/u.test(text)) ?? pageText + note);
}
