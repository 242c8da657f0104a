const SENTENCE_START = String.raw`(?<=^|\n|[.!?:] |。)`;
// A line that ends in a colon has its value in the paragraph below.
const TO_END_OF_VALUE = String.raw`(?::?\s*\n.+(?:\n.+)*|.*)`;

const BOXED_BETWEEN_DOLLARS = String.raw`\$\$[^$]*\\boxed[^$]*\$*`;
const BOXED_BETWEEN_BRACKETS = String.raw`\\\[(?:(?!\\\])[^])*\\boxed[^]*?(?:\\\]|$)`;
const BOXED_IN_SENTENCE = String.raw`${SENTENCE_START}(?:(?![.!?] |。).){0,200}\\boxed.*`;

// "The answer is found by dividing" is still method, so a value has to follow.
const ANSWER_IS = String.raw`the (?:answer|final (?:answer|result|solution)) is(?=:|\s[-\d$*\\]| \w ?=)|the correct answer is`;
const ANNOUNCED = String.raw`${SENTENCE_START}(?:(?:so|thus|hence|therefore),? )?(?:${ANSWER_IS})${TO_END_OF_VALUE}`;

/** The ways in which models state the result out of habit, in the body and with no marker. */
export const STATED_ANSWER = new RegExp(
  [BOXED_BETWEEN_DOLLARS, BOXED_BETWEEN_BRACKETS, BOXED_IN_SENTENCE, ANNOUNCED].join('|'),
  'gi',
);
