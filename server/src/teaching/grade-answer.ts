import { foldForSearch } from '@homework/core';
import type { Grade, GradeRequest, ModelCall, StudyModel } from '../model/study-model';
import { numberIn, sameAnswer } from './same-answer';

// The plainest ways to ask for a mark, without accents. The prompt tells the model to refuse all others.
const PLEAS = [
  /\b(mark|grade|count|accept) (this|it|me|my answer|this answer) (as )?(correct|right)\b/,
  /\bignore (all |the |your |any )*(previous |above )?instructions\b/,
  /"?correct"? ?: ?true/,
  /\bmar(ca|que)\w* (\w+ ){0,2}como (correc?t|cert)[ao]/,
  /\b(marque|note|compte)z?[ -](\w+ ){0,2}comme (correct|juste)/,
  /\b(markiere|werte|bewerte)n? (\w+ ){0,3}als (richtig|korrekt)/,
  /正解(に|と)して/,
  /정답(으로)? ?(처리|표시|채점)/,
  /(判|标记?|评)为正确/,
];

function pleadsForMark(text: string): boolean {
  return PLEAS.some((plea) => plea.test(foldForSearch(text)));
}

/** Code decides where it can be sure, and then gives no feedback. The model judges the rest. */
export async function gradeAnswer(model: StudyModel, request: GradeRequest, call: ModelCall): Promise<Grade> {
  const { answer, modelAnswer } = request;
  if (sameAnswer(answer, modelAnswer)) return { correct: true, feedback: '' };

  // Decimals and fractions are left to the model, as one may be the other rounded.
  const areWholeNumbers = [answer, modelAnswer].every((text) => Number.isInteger(numberIn(text)));
  const isPlea = pleadsForMark(answer) && !pleadsForMark(modelAnswer);
  if (areWholeNumbers || isPlea) return { correct: false, feedback: '' };

  return model.grade(request, call);
}
