import type { Question } from '@homework/core';
import { pick, shuffle } from 'es-toolkit';
import {
  type DraftQuestion,
  type ModelCall,
  ModelFailure,
  type StudyModel,
  type TaughtLesson,
} from '../model/study-model';
import { gradeAnswer } from './grade-answer';
import { areTwins, isSound, tidyQuestion } from './question-checks';
import { sameAnswer } from './same-answer';

type Kind = Question['kind'];

const QUIZ_KINDS: Kind[] = ['mcq', 'mcq', 'mcq', 'written', 'written'];
const MOST_ROUNDS = 4;

function kindsMissingFrom(questions: DraftQuestion[]): Kind[] {
  const missing = [...QUIZ_KINDS];
  for (const { kind } of questions) missing.splice(missing.indexOf(kind), 1);
  return missing;
}

/** The drafts that are sound, new, and of a kind that the quiz still lacks. */
function worthChecking(drafts: DraftQuestion[], kept: DraftQuestion[]): DraftQuestion[] {
  const quiz = [...kept];
  for (const draft of drafts) {
    const isNew = !quiz.some((other) => areTwins(draft, other));
    if (isNew && isSound(draft) && kindsMissingFrom(quiz).includes(draft.kind)) quiz.push(draft);
  }
  return quiz.slice(kept.length);
}

/** The questions on which the model, without sight of the key, arrives at the key. */
async function passingBlindCheck(
  model: StudyModel,
  lesson: TaughtLesson,
  drafts: DraftQuestion[],
  call: ModelCall,
): Promise<DraftQuestion[]> {
  if (drafts.length === 0) return [];
  const questions = drafts.map((draft) => pick(draft, ['kind', 'prompt', 'options']));
  const answers = await model.answerBlind({ lesson, questions }, call);

  const passed: DraftQuestion[] = [];
  for (const [index, draft] of drafts.entries()) {
    const { prompt, modelAnswer } = draft;
    const answer = answers[index] ?? '';
    const agrees =
      draft.kind === 'mcq'
        ? sameAnswer(answer, modelAnswer)
        : (await gradeAnswer(model, { prompt, modelAnswer, answer, language: lesson.language }, call))
            .correct;
    if (agrees) passed.push(draft);
  }
  return passed;
}

function withShuffledOptions(question: DraftQuestion): DraftQuestion {
  const key = question.options.find((_, index) => index === question.correctIndex);
  if (key === undefined) return question;
  const options = shuffle(question.options);
  return { ...question, options, correctIndex: options.indexOf(key), modelAnswer: key };
}

/** Five questions that passed every check. `replaced` counts those that the blind check threw out. */
export async function writeQuiz(
  model: StudyModel,
  lesson: TaughtLesson,
  call: ModelCall,
): Promise<{ questions: DraftQuestion[]; replaced: number }> {
  const kept: DraftQuestion[] = [];
  const seenPrompts: string[] = [];
  let replaced = 0;

  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    const reply = await model.quiz({ lesson, kinds: kindsMissingFrom(kept), avoid: [...seenPrompts] }, call);
    const drafts = reply.questions.map(tidyQuestion);
    seenPrompts.push(...drafts.map((draft) => draft.prompt));

    // Shuffled before the check, or a model that favours the first option would agree with itself.
    const candidates = worthChecking(drafts, kept).map(withShuffledOptions);
    const passed = await passingBlindCheck(model, lesson, candidates, call);
    replaced += candidates.length - passed.length;
    kept.push(...passed);
    if (kept.length === QUIZ_KINDS.length) return { questions: kept, replaced };
  }
  throw new ModelFailure(`No trustworthy quiz in ${MOST_ROUNDS} rounds`);
}
