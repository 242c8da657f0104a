import { foldForSearch, QUIZ_SHAPE, QuizAnswer } from '@homework/core';
import { intersection, isEqual, union, uniq, uniqWith } from 'es-toolkit';
import type { DraftQuestion } from '../model/study-model';
import { plainAnswer, sameAnswer, sameWording } from './same-answer';

const OPTION_LETTER = /^\(?[A-Da-d][.)]\s+/;

// The app sends the chosen option's text as the answer.
const canBeSent = (option: string): boolean => QuizAnswer.shape.answer.safeParse(option).success;

/** Drops the letters that models put before options, which a shuffle would scramble. */
function unlettered({ options, modelAnswer }: DraftQuestion): Pick<DraftQuestion, 'options' | 'modelAnswer'> {
  const areLettered = options.length > 0 && options.every((option) => OPTION_LETTER.test(option));
  const tidy = (text: string): string => (areLettered ? text.replace(OPTION_LETTER, '') : text).trim();
  return { options: options.map(tidy), modelAnswer: tidy(modelAnswer) };
}

/** Trims every text, and points the key at the answer: models miscount places more often than they miscopy. */
export function tidyQuestion(question: DraftQuestion): DraftQuestion {
  const { options, modelAnswer } = unlettered(question);
  const texts = {
    kind: question.kind,
    prompt: question.prompt.trim(),
    reason: question.reason.trim(),
    modelAnswer,
  };
  if (question.kind === 'written') return { ...texts, options: [], correctIndex: null };
  return { ...texts, options, correctIndex: options.findIndex((option) => sameAnswer(option, modelAnswer)) };
}

export function isSound({
  kind,
  prompt,
  options,
  correctIndex,
  modelAnswer,
  reason,
}: DraftQuestion): boolean {
  if ([prompt, modelAnswer, reason].includes('')) return false;
  if (kind === 'written') return true;

  const key = correctIndex === null ? undefined : options[correctIndex];
  return (
    key !== undefined &&
    sameAnswer(key, modelAnswer) &&
    options.length === QUIZ_SHAPE.options &&
    uniqWith(options, sameAnswer).length === options.length &&
    options.every(canBeSent)
  );
}

// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const WORDS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|\d+|[\p{sc=Latin}\p{sc=Hangul}]+/gu;
const TWIN_FROM_SHARED_WORDS = 0.6;

/** Whether two questions are one question reworded: the same answer and numbers, and mostly the same words. */
export function areTwins(a: DraftQuestion, b: DraftQuestion): boolean {
  if (!sameAnswer(a.modelAnswer, b.modelAnswer)) return sameWording(a.prompt, b.prompt);

  const wordsOf = (text: string): string[] => uniq(foldForSearch(plainAnswer(text)).match(WORDS) ?? []);
  const numbersIn = (words: string[]): string[] => words.filter((word) => /\d/.test(word)).sort();
  const [first, second] = [wordsOf(a.prompt), wordsOf(b.prompt)];
  return (
    isEqual(numbersIn(first), numbersIn(second)) &&
    intersection(first, second).length >= TWIN_FROM_SHARED_WORDS * union(first, second).length
  );
}
