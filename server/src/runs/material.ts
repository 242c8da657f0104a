import type { ExplanationRow } from '../explanations/find-explanation';
import { chosenProblem } from '../explanations/taught-lesson';
import { titleFromMaterial } from '../model/replies/title';
import { chooseProblemIndex, splitProblems } from '../teaching/problems';

/** The text of the page, and the problem on it that a run is about. */
export type Material = Pick<ExplanationRow, 'ocrText' | 'problems' | 'problemIndex'>;

export function materialFrom(
  ocrText: string,
  { mode, typedText }: Pick<ExplanationRow, 'mode' | 'typedText'>,
): Material {
  // An attempt is checked whole, and its numbered lines are often steps.
  const problems = mode === 'check' ? [] : splitProblems(ocrText);
  return { ocrText, problems, problemIndex: chooseProblemIndex(problems, typedText) };
}

/** What lists call a run until the model names it. It is empty while nothing was typed or read. */
export function provisionalTitle(run: Material & { typedText: string }): string {
  return titleFromMaterial({ problem: chosenProblem(run), pageText: run.ocrText, note: run.typedText });
}
