import { setTimeout as sleep } from 'node:timers/promises';
import type { ModelCall, StudyModel } from '../../server/src/model/study-model';
import { sameAnswer } from '../../server/src/teaching/same-answer';
import { cannedAnswer, cannedLesson, cannedWorksheet } from './canned-lessons';
import { CANNED_QUESTIONS } from './canned-questions';

export { CANNED_QUESTIONS };

const FOLLOW_UP_ANSWER = [
  'Both sides name the same number, so the same change to each keeps them equal:',
  '$$a = b \\implies a - c = b - c$$',
  '*This is a sample answer. No model is connected.*',
].join('\n\n');

/** A model that teaches linear equations whatever it is asked, so that the app runs without a real one. */
export function createCannedStudyModel({ wordDelayMs = 0 }: { wordDelayMs?: number } = {}): StudyModel {
  async function reply<Value>(value: Value, { signal }: ModelCall): Promise<Value> {
    signal.throwIfAborted();
    return value;
  }

  async function stream(text: string, { signal }: ModelCall, onText: (text: string) => void): Promise<void> {
    for (const word of text.matchAll(/\S+/g)) {
      if (wordDelayMs > 0) await sleep(wordDelayMs, undefined, { signal });
      signal.throwIfAborted();
      onText(text.slice(0, word.index + word[0].length));
    }
  }

  return {
    recognize: (photo, call) => reply({ text: cannedWorksheet(photo), hasFigure: false }, call),

    async explain(request, call, onDraft) {
      const lesson = cannedLesson(request);
      const { title, subject } = lesson;
      await stream(lesson.bodyMarkdown, call, (bodyMarkdown) => onDraft({ title, subject, bodyMarkdown }));
      return lesson;
    },

    solve: (request, call) => reply(cannedAnswer(request), call),

    async followUp(_request, call, onDraft) {
      await stream(FOLLOW_UP_ANSWER, call, onDraft);
      return FOLLOW_UP_ANSWER;
    },

    quiz: ({ kinds }, call) =>
      reply({ questions: CANNED_QUESTIONS.filter(({ kind }) => kinds.includes(kind)) }, call),

    answerBlind({ questions }, call) {
      const keys = new Map(CANNED_QUESTIONS.map(({ prompt, modelAnswer }) => [prompt, modelAnswer]));
      return reply(
        questions.map(({ prompt }) => keys.get(prompt) ?? ''),
        call,
      );
    },

    grade({ answer, modelAnswer }, call) {
      const correct = sameAnswer(answer, modelAnswer);
      const feedback = correct ? 'Sample feedback: that is right.' : `Sample feedback: it is ${modelAnswer}.`;
      return reply({ correct, feedback }, call);
    },
  };
}
