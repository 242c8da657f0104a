// Out of habit, models state the result in the body and with no marker: in a box, or in a set phrase.

// Braces nest up to three deep, and are still open while the value is being written.
const BOXED = /\\boxed\s*\{((?:[^{}]|\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*(?:\}|$))*(?:\}|$))*(?:\}|$))*)(?:\}|$)/g;

const SENTENCE_START = String.raw`(?<=^|\n|[.!?:] |。)(?:- )?(?:(?:so|thus|hence|therefore),? )?`;
// "The answer is found by dividing" is still method, so a value has to follow.
const ANSWER_IS = String.raw`the (?:answer|final (?:answer|result|solution)) is(?=:|\s[-\d$*\\]| \w ?=)|the correct answer is`;
// A line that ends there has its value in the paragraph below.
const VALUE = String.raw`:?\s*\n.+(?:\n.+)*|.*`;
const ANNOUNCED = new RegExp(`${SENTENCE_START}(?:${ANSWER_IS})(?:${VALUE})`, 'gi');

export function answersStatedIn(body: string): string[] {
  return body.match(ANNOUNCED) ?? [...body.matchAll(BOXED)].map(([, value = '']) => `$${value.trim()}$`);
}

/** A box is emptied and not removed, so that the formula around it stays whole. */
export function withoutStatedAnswers(body: string): string {
  return body.replace(ANNOUNCED, '').replace(BOXED, '\\boxed{?}');
}
