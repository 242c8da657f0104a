import type { Explanation, Language, Question } from '@homework/core';

/** Already translated. */
export type BookLabels = Record<
  'contents' | 'question' | 'answer' | 'secondAnswer' | 'practice' | 'answerKey',
  string
>;

export interface PrintablePage {
  explanation: Explanation;
  /** Empty unless the learner asked for practice sheets. */
  questions: Question[];
}

export interface PrintableBook {
  title: string;
  language: Language;
  /** Already translated, such as "3 pages · 8 January 2027". */
  subtitle: string;
  labels: BookLabels;
  pages: PrintablePage[];
}

/** A page with its number in the contents, which its practice sheet and its key repeat. */
export interface Chapter extends PrintablePage {
  number: number;
}
