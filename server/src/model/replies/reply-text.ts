import { ModelFailure } from '../study-model';

/** A whole reply that is not what was asked for. It is worth asking once more. */
export class MalformedReply extends ModelFailure {}

/** Drops NUL and lone surrogates, which PostgreSQL cannot store. */
export function storable(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '');
}

const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/** Some chat templates write the opening tag into the prompt, so the reply holds only the closing one. */
export function hasUnopenedReasoning(reply: string): boolean {
  return reply.includes(CLOSING_TAG) && !reply.includes(OPENING_TAG);
}

export function withoutReasoning(reply: string): string {
  const afterReasoning = reply.split(CLOSING_TAG).at(-1) ?? '';
  const [beforeMoreReasoning = ''] = afterReasoning.split(OPENING_TAG);
  return beforeMoreReasoning.trimStart();
}

const WRAPPING_FENCE = /^```(?:markdown|md|json|text|plaintext)?[^\S\n]*\n/;

/** Unwraps a reply that was put in a code fence as a whole. Code within a reply keeps its fences. */
export function unfenced(reply: string): string {
  if (!WRAPPING_FENCE.test(reply)) return reply;
  const inside = reply.replace(WRAPPING_FENCE, '').replace(/\n?```\s*$/, '');
  const fencesInside = inside.split('```').length - 1;
  return fencesInside % 2 === 0 ? inside : reply;
}
