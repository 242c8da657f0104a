import type { SecondOpinion } from '@homework/core';
import { type LessonRequest, type ModelCall, ModelFailure, type StudyModel } from '../model/study-model';
import { gradeAnswer } from './grade-answer';

/**
 * Solves the problem again without sight of the first answer, and compares the two.
 * Null where there is no single answer, or the model failed: the finished lesson is still worth having.
 */
export async function secondOpinionOn(
  model: StudyModel,
  request: LessonRequest,
  answerMarkdown: string | null,
  call: ModelCall,
): Promise<SecondOpinion | null> {
  if (answerMarkdown === null) return null;
  try {
    const secondAnswer = await model.solve(request, call);
    if (secondAnswer === null) return null;

    const prompt = [request.problem?.text ?? request.pageText, request.note].join('\n').trim();
    const comparison = {
      prompt,
      modelAnswer: secondAnswer,
      answer: answerMarkdown,
      language: request.language,
    };
    const { correct } = await gradeAnswer(model, comparison, call);
    return { agrees: correct, answerMarkdown: secondAnswer };
  } catch (error) {
    if (error instanceof ModelFailure && !call.signal.aborted) return null;
    throw error;
  }
}
