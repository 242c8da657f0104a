import { foldForSearch, type Mode, type Verdict } from '@homework/core';
import type { Prompt } from '../prompts/prompt';
import type { Lesson, LessonDraft } from '../study-model';
import { type LessonParts, lessonPartsOf } from './lesson-parts';
import { withoutHalfMarker } from './markers';
import { MalformedReply } from './reply-text';
import { asTitle } from './title';

/** Unmarked text of up to this length may be a bare answer, or reasoning that is about to be closed. */
const LONGEST_BARE_ANSWER = 100;
const SHORTEST_METHOD = 25;

// Not a lone letter or a TeX command, which a bare result has too.
const WORD = /(?<![\\\p{L}])\p{L}{2}/u;
const HALF_TAG = /<\/?[a-z]*$/;
const NO_ANSWER = /^[\s*_([]*(?:NONE|None|N\/A)[\s*_.)\]]*$/;
const WRONG = /wrong|incorre|part|not |falsch|faux|fausse|errad|nicht |不正|誤|間違|错|틀|오답/;
const RIGHT = /right|correc?t|richtig|juste|cert[ao]|正|对|맞|정답/;

function draftOf({ title, subject, body }: LessonParts, spareTitle: string): LessonDraft {
  return { title: asTitle(title) || spareTitle, subject: asTitle(subject), bodyMarkdown: body };
}

function answerOf({ answer }: LessonParts): string | null {
  return answer === '' || NO_ANSWER.test(answer) ? null : answer;
}

function verdictOf({ verdict }: LessonParts): Verdict | null {
  // What follows the first clause may well say that the other steps are right.
  const [clause = ''] = foldForSearch(verdict).split(/[,.;(、。]| [-–—] /);
  if (WRONG.test(clause)) return 'wrong';
  return RIGHT.test(clause) ? 'right' : null;
}

/** What may be shown of a lesson that is still being written. */
export function lessonDraftFrom(replySoFar: string, spareTitle: string): LessonDraft {
  const parts = lessonPartsOf(withoutHalfMarker(replySoFar.replace(HALF_TAG, '')));
  const isMethod = (parts.isBodyMarked && WORD.test(parts.body)) || parts.body.length > LONGEST_BARE_ANSWER;
  return draftOf({ ...parts, body: isMethod ? parts.body : '' }, spareTitle);
}

export function lessonFrom(reply: string, spareTitle: string, mode: Mode): Lesson {
  const parts = lessonPartsOf(reply);
  const isApartFromAnswer = parts.isBodyMarked || parts.answer !== '';
  if (parts.body.length <= (isApartFromAnswer ? SHORTEST_METHOD : LONGEST_BARE_ANSWER)) {
    throw new MalformedReply('The reply had no method');
  }
  return {
    ...draftOf(parts, spareTitle),
    answerMarkdown: answerOf(parts),
    verdict: mode === 'check' ? verdictOf(parts) : null,
  };
}

/** A small model may hand back the page, the task or an earlier angle, which teaches nothing new. */
export function requireOwnWords({ bodyMarkdown }: Lesson, { instructions, text }: Prompt): void {
  const asked = instructions + text;
  const lines = bodyMarkdown.split('\n').map((line) => line.replace(/^["> ]+|[" ]+$/g, ''));
  if (lines.every((line) => asked.includes(line)))
    throw new MalformedReply('The reply only repeated the prompt');
}

export function finalAnswerIn(reply: string): string | null {
  return answerOf(lessonPartsOf(reply));
}

export function followUpDraftFrom(replySoFar: string): string {
  return replySoFar.length > LONGEST_BARE_ANSWER ? replySoFar.replace(HALF_TAG, '').trimEnd() : '';
}
