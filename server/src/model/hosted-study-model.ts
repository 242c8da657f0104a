import type { z } from 'zod';
import { createChat } from './chat';
import { withKnownPictureCheck } from './known-picture';
import type { ModelSettings } from './model-settings';
import { followUpPrompt } from './prompts/follow-up';
import { gradePrompt, GradeReply } from './prompts/grade';
import { lessonPrompt, solvePrompt } from './prompts/lesson';
import type { Prompt } from './prompts/prompt';
import { blindPrompt, blindReplyTo, OPTION_LETTERS, quizPrompt, QuizReply } from './prompts/quiz';
import { readingPrompt } from './prompts/reading';
import { parseJsonReply } from './replies/json-reply';
import {
  finalAnswerIn,
  followUpDraftFrom,
  lessonDraftFrom,
  lessonFrom,
  requireOwnWords,
} from './replies/lesson-reply';
import { LoopingReply } from './replies/loops';
import { readingFrom } from './replies/reading-reply';
import { MalformedReply } from './replies/reply-text';
import { titleFromMaterial } from './replies/title';
import type { ModelCall, ModelFailure, StudyModel } from './study-model';

async function onceMoreAfter<Result>(
  Failure: typeof ModelFailure,
  attempt: (isSecondTry: boolean) => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt(false);
  } catch (error) {
    if (error instanceof Failure) return attempt(true);
    throw error;
  }
}

/** The production model: two OpenAI-compatible servers, such as llama.cpp, vLLM or Ollama. */
export function createHostedStudyModel(settings: ModelSettings): StudyModel {
  const standard = withKnownPictureCheck(createChat(settings.MODEL_URL, settings.MODEL_NAME, settings));
  const precise = withKnownPictureCheck(
    createChat(settings.PRECISE_MODEL_URL, settings.PRECISE_MODEL_NAME, settings),
  );

  function ask(prompt: Prompt, call: ModelCall, onText?: (text: string) => void): Promise<string> {
    const chat = call.highPrecision ? precise : standard;
    return chat(prompt, call.signal, onText);
  }

  function askForJson<Reply>(prompt: Prompt, shape: z.ZodType<Reply>, call: ModelCall): Promise<Reply> {
    return onceMoreAfter(MalformedReply, async (isSecondTry) => {
      // At temperature 0 the same prompt would bring the same malformed reply.
      const temperature = isSecondTry ? Math.max(prompt.temperature, 0.4) : prompt.temperature;
      return parseJsonReply(await ask({ ...prompt, temperature }, call), shape);
    });
  }

  return {
    recognize: (photo, call) =>
      onceMoreAfter(LoopingReply, async (hasLooped) =>
        readingFrom(await ask(readingPrompt(photo, hasLooped), call)),
      ),

    explain(request, call, onDraft) {
      const spareTitle = titleFromMaterial(request);
      return onceMoreAfter(MalformedReply, async (lackedMethod) => {
        let shown = '';
        const prompt = lessonPrompt(request, settings, lackedMethod);
        const reply = await ask(prompt, call, (text) => {
          const draft = lessonDraftFrom(text, spareTitle);
          if (draft.bodyMarkdown !== shown) onDraft(draft);
          shown = draft.bodyMarkdown;
        });
        const lesson = lessonFrom(reply, spareTitle, request.mode);
        requireOwnWords(lesson, prompt);
        return lesson;
      });
    },

    solve: async (request, call) => finalAnswerIn(await ask(solvePrompt(request, settings), call)),

    followUp: (request, call, onDraft) =>
      ask(followUpPrompt(request, settings), call, (text) => {
        const draft = followUpDraftFrom(text);
        if (draft !== '') onDraft(draft);
      }),

    quiz: (request, call) => askForJson(quizPrompt(request, settings), QuizReply, call),

    async answerBlind({ lesson, questions }, call) {
      const reply = await askForJson(blindPrompt(lesson, questions, settings), blindReplyTo(questions), call);
      return Object.values(reply).map(
        ({ answer }, index) => questions[index]?.options[OPTION_LETTERS.indexOf(answer)] ?? answer,
      );
    },

    grade: (request, call) => askForJson(gradePrompt(request, settings), GradeReply, call),
  };
}
