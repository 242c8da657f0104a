import { foldForSearch } from '@homework/core';
import type { Grade, GradeRequest, ModelCall, StudyModel } from '../model/study-model';
import { numberIn, plainAnswer, sameAnswer, sameWording } from './same-answer';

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

const MOST_ROUNDING = 0.1;

/** Whether both are numbers, and one cannot be the other rounded. */
function areDifferentNumbers(answer: string, modelAnswer: string): boolean {
  const [a, b] = [numberIn(answer), numberIn(modelAnswer)];
  if (a === null || b === null) return false;
  const leeway = Number.isInteger(a) && Number.isInteger(b) ? 0 : MOST_ROUNDING * Math.abs(b);
  return Math.abs(a - b) > leeway;
}

/** "Simplify 6/8" is not answered by 6/8, although that equals the key. */
function repeatsQuestion({ prompt, modelAnswer, answer }: GradeRequest): boolean {
  const numbersAsked: string[] = plainAnswer(prompt).match(/\d+[./,]\d+/g) ?? [];
  return numbersAsked.includes(plainAnswer(answer)) && !sameWording(answer, modelAnswer);
}

/** Code decides where it can be sure, and then gives no feedback. The model judges the rest. */
export async function gradeAnswer(model: StudyModel, request: GradeRequest, call: ModelCall): Promise<Grade> {
  const { answer, modelAnswer } = request;
  if (sameAnswer(answer, modelAnswer) && !repeatsQuestion(request)) return { correct: true, feedback: '' };

  const isPlea = pleadsForMark(answer) && !pleadsForMark(modelAnswer);
  if (isPlea || areDifferentNumbers(answer, modelAnswer)) return { correct: false, feedback: '' };

  return model.grade(request, call);
}
