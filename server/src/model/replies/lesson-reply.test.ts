import { countCharacters } from '@homework/core';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aLessonRequest } from '../../../../test/support/mock-hosted-model';
import { lessonDraftFrom, lessonFrom } from './lesson-reply';
import { titleFromMaterial } from './title';

const BODY = 'Take 3 from both sides.\n\nThen halve what is left.';
const parse = (reply, mode = 'explain') => lessonFrom(reply, 'Spare', mode);
const draftsOf = (reply) =>
  [...reply].map((_, end) => lessonDraftFrom(reply.slice(0, end + 1), 'Spare').bodyMarkdown);

describe.each([
  ['as asked', `METHOD:\n${BODY}\nTITLE: Balance\nSUBJECT: Algebra\nANSWER: 47`],
  ['in bold', `**METHOD:** ${BODY}\n\n**Title**: Balance\n**Subject: Algebra**\n**Final Answer:** 47`],
  ['as headings', `## Method\n${BODY}\n\n### Title\nBalance\n\n### Subject:\nAlgebra\n\n## Answer\n\n47`],
  ['with full-width colons', `method：${BODY}\ntitle：Balance\nsubject：Algebra\nanswer：47`],
  ['translated', `Méthode :\n${BODY}\nTitre : Balance\nMatière : Algebra\nRéponse finale : 47`],
  [
    'as tags',
    `<method>\n${BODY}\n</method>\n<title>\nBalance\n</title>\n<subject>Algebra</subject>\n<answer>47`,
  ],
  ['title first', `TITLE: Balance\nSUBJECT: Algebra\n${BODY}\nANSWER: 47`],
  ['answer first', `ANSWER: 47\nTITLE: Balance\nMETHOD: ${BODY}\nSUBJECT: Algebra`],
  ['on one line', `METHOD: ${BODY} TITLE: Balance SUBJECT: Algebra FINAL ANSWER: 47`],
  ['as a list under a rule', `METHOD:\n${BODY}\n\n---\n- TITLE: "Balance"\n- SUBJECT: Algebra\n- ANSWER: 47`],
  [
    'in a code fence',
    `\`\`\`markdown\nMETHOD:\n${BODY}\nTITLE: Balance\nSUBJECT: Algebra\nANSWER: 47\n\`\`\``,
  ],
])('markers %s', (_, reply) => {
  test('split the reply into its parts', () => {
    expect(parse(reply)).toEqual({
      title: 'Balance',
      subject: 'Algebra',
      bodyMarkdown: BODY,
      answerMarkdown: '47',
      verdict: null,
    });
  });

  test('let nothing but the body into a draft, wherever the reply is cut', () => {
    expect(draftsOf(reply).filter((draft) => !BODY.startsWith(draft))).toEqual([]);
  });
});

describe.each([
  ' So the answer is 47.',
  '\n\nTherefore, the final answer is:\n\n$$x = 47$$',
  ' The final answer is $\\boxed{47}$.',
  '\n3. **Answer:** 47',
])('the ending %j', (ending) => {
  const reply = `METHOD: ${BODY}${ending}`;

  test('moves from the body to the answer', () => {
    expect(parse(reply)).toMatchObject({ bodyMarkdown: BODY, answerMarkdown: expect.stringContaining('47') });
  });

  test('never shows its value in a draft', () => {
    expect(draftsOf(reply).join()).not.toContain('4');
  });
});

test.each([
  'The answer is found by dividing both sides.',
  'You wrote that the answer is 7, so look at your second line.',
  'Answer each part in turn, and check the units.',
  'Split the sentence.\n- Subject: the dog\n- Verb: barks',
  'Plan the essay first.\nTitle: name your claim\nOpening: one vivid fact',
])('the look-alike %j stays in the body', (body) => {
  expect(parse(`METHOD: ${body}\nTITLE: Skills\nSUBJECT: English\nANSWER: NONE`).bodyMarkdown).toBe(body);
});

test('a boxed result moves to the answer, and leaves its formula whole', () => {
  expect(parse(`METHOD: ${BODY} $x = \\boxed{\\frac{\\sqrt{2}}{7}}$`)).toMatchObject({
    bodyMarkdown: `${BODY} $x = \\boxed{?}$`,
    answerMarkdown: '$\\frac{\\sqrt{2}}{7}$',
  });
});

test('a boxed result never shows in a draft', () => {
  expect(draftsOf(`METHOD: ${BODY} $x = \\boxed{\\frac{\\sqrt{4}}{4}}$`).join()).not.toContain('4');
});

test('the lesson resumes after the answer to one of its parts', () => {
  expect(
    parse('METHOD: For a, add the two sides.\nAnswer: 12\n\nFor b, multiply them.\nAnswer: 35'),
  ).toMatchObject({
    bodyMarkdown: 'For a, add the two sides.\n\nFor b, multiply them.',
    answerMarkdown: '12\n\n35',
  });
});

test('answers to several parts are all kept', () => {
  expect(parse(`METHOD: ${BODY}\nANSWER: a) 12\nANSWER: b) 35`).answerMarkdown).toBe('a) 12\n\nb) 35');
});

test('material without a final result has no answer', () => {
  expect(parse(`METHOD: ${BODY}\nANSWER: NONE`).answerMarkdown).toBeNull();
});

test('material that the model repeats is no part of the lesson', () => {
  expect(parse(`<request>\nSolve it\n</request>\nMETHOD: ${BODY}`).bodyMarkdown).toBe(BODY);
});

test('a reply without markers is the body once it passes 100 characters', () => {
  expect(draftsOf('x'.repeat(101)).filter(Boolean)).toEqual(['x'.repeat(101)]);
});

test('a shorter reply without markers has no method', () => {
  expect(() => parse('x'.repeat(100))).toThrow('no method');
});

test('a bare result under the method marker is never drafted', () => {
  expect(draftsOf('METHOD: $x = 47$\nANSWER: 47').join('')).toBe('');
});

test.each([
  ['right', 'right'],
  ['**Correct**', 'right'],
  ['right, nothing is wrong', 'right'],
  ['Incorrect', 'wrong'],
  ['not right', 'wrong'],
  ['不正解', 'wrong'],
  ['unsure', null],
])('the verdict "%s" is %s', (words, verdict) => {
  expect(parse(`METHOD: ${BODY}\nVERDICT: ${words}`, 'check').verdict).toBe(verdict);
});

test('a lesson without a title takes the spare one', () => {
  expect(parse(`METHOD: ${BODY}`).title).toBe('Spare');
});

test('the spare title is the chosen problem as plain text', () => {
  const problem = { label: '2', text: 'Work out $\\frac{1}{2} \\times 8$' };
  expect(titleFromMaterial(aLessonRequest({ problem }))).toBe('Work out 1/2 × 8');
});

test('a title never passes 80 characters', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 70, maxLength: 200 }), (note) => {
      expect(countCharacters(titleFromMaterial(aLessonRequest({ note })))).toBeLessThanOrEqual(80);
    }),
  );
});

test('an answer inside a list of questions does not swallow the next question', () => {
  const reply = 'METHOD:\n1. What was done to x?\nAnswer: doubled\n2. What undoes that?\nANSWER: 4';
  expect(parse(reply).bodyMarkdown).toContain('What undoes that?');
});

test('a look-alike inside the answer stays in the answer', () => {
  const reply = `METHOD: ${BODY}\nSUBJECT: English\nANSWER:\nSubject: the dog\nVerb: barks`;
  expect(parse(reply).answerMarkdown).toBe('Subject: the dog\nVerb: barks');
});
