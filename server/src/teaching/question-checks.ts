import { foldForSearch, QUIZ_SHAPE, QuizAnswer } from '@homework/core';
import { intersection, isEqual, union, uniq, uniqWith } from 'es-toolkit';
import type { DraftQuestion } from '../model/study-model';
import { plainAnswer, sameAnswer, sameWording } from './same-answer';

const OPTION_LETTER = /^\(?[A-Da-d][.)]\s+/;

// The app sends the chosen option's text as the answer.
const canBeSent = (option: string): boolean => QuizAnswer.shape.answer.safeParse(option).success;

/** Trims every text, and drops the letters that models put before options, which a shuffle would scramble. */
export function tidyQuestion(question: DraftQuestion): DraftQuestion {
  const options = question.kind === 'mcq' ? question.options.map((option) => option.trim()) : [];
  const areLettered = options.length > 0 && options.every((option) => OPTION_LETTER.test(option));
  const unlettered = (text: string): string => (areLettered ? text.replace(OPTION_LETTER, '') : text);
  return {
    kind: question.kind,
    prompt: question.prompt.trim(),
    options: options.map(unlettered),
    correctIndex: question.kind === 'mcq' ? question.correctIndex : null,
    modelAnswer: unlettered(question.modelAnswer.trim()),
    reason: question.reason.trim(),
  };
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
