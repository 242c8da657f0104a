import type { Level } from '@homework/core';
import type { TaughtLesson } from '../study-model';
import { fitTexts } from './budget';
import { LANGUAGE_NAMES, paragraphs, tagged } from './prompt';

const READERS: Record<Level, string> = {
  simple: 'a ten-year-old',
  standard: 'a secondary-school learner',
  detailed: 'a university student',
};

export function audienceOf({ language, level }: TaughtLesson): string {
  return `Write in ${LANGUAGE_NAMES[language]}, for ${READERS[level]}.`;
}

/** A finished lesson as material for another prompt, in at most `room` tokens. */
export function taggedLesson(lesson: TaughtLesson, room: number): string {
  const [page, body, answer] = fitTexts(
    [lesson.material, lesson.bodyMarkdown, lesson.answerMarkdown ?? ''],
    room,
  );
  return paragraphs(tagged('page', page), tagged('lesson', body), tagged('key', answer));
}
