import type { Problem } from '@homework/core';
import { compact } from 'es-toolkit';
import type { TaughtLesson } from '../model/study-model';
import type { ExplanationRow } from './find-explanation';

export function chosenProblem({
  problems,
  problemIndex,
}: Pick<ExplanationRow, 'problems' | 'problemIndex'>): Problem | null {
  return problemIndex === null ? null : (problems[problemIndex] ?? null);
}

export function toTaughtLesson(explanation: ExplanationRow): TaughtLesson {
  const { ocrText, typedText, bodyMarkdown, answerMarkdown, level, language } = explanation;
  const material = compact([chosenProblem(explanation)?.text ?? ocrText, typedText]).join('\n\n');
  return { material, bodyMarkdown, answerMarkdown, level, language };
}
