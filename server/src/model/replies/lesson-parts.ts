import { uniq } from 'es-toolkit';
import { TAGS } from '../prompts/prompt';
import { type Section, sectionsOf } from './markers';
import { unfenced } from './reply-text';
import { answersStatedIn, withoutStatedAnswers } from './stated-answer';

/** Each text is empty where the reply does not have that part. */
export interface LessonParts {
  body: string;
  title: string;
  subject: string;
  verdict: string;
  answer: string;
  /** Whether the model marked where the body starts, so that it is known to be no bare answer. */
  isBodyMarked: boolean;
}

// Small models repeat the material, tags and all.
const ECHOED_MATERIAL = new RegExp(`^<(${TAGS.join('|')})>(?:[^]*?</\\1>)?`);

// A new paragraph, list item or heading.
const NEXT_BLOCK = /\n(?:\n| *\d+[.)] | *[-*#])/;

/** Splits a section's text at the first `separator` after its first word. */
function splitOnce(text: string, separator: string | RegExp): [first: string, rest: string] {
  const [first = ''] = text.trimStart().split(separator);
  return [first.trim(), text.trimStart().slice(first.length)];
}

/** The stars of `**Answer: 4**` open in the marker and close in its text. */
function textOf({ label, text }: Section): string {
  const opensBold = label.split('**').length === 2;
  return opensBold ? text.replace('**', '') : text;
}

function isAsAsked({ marker, label }: Section): boolean {
  return marker !== null && label.includes(marker.toUpperCase());
}

/** Whether a marker is really part of the lesson, like "Subject: the dog" in one on grammar. */
function isLookAlike(section: Section, sections: Section[]): boolean {
  if (section.marker === 'answer' || isAsAsked(section)) return false;
  if (section.marker === 'method') {
    const earlier = sections.slice(0, sections.indexOf(section));
    return earlier.some(({ marker, text }) => (marker === null || marker === 'method') && text.trim() !== '');
  }
  const alike = sections.filter(({ marker }) => marker === section.marker);
  return alike.some(isAsAsked) || section !== alike.at(-1);
}

function withLookAlikesAsText(sections: Section[]): Section[] {
  const merged: Section[] = [];
  for (const section of sections) {
    const previous = merged.at(-1);
    if (previous && isLookAlike(section, sections)) previous.text += section.label + section.text;
    else merged.push({ ...section });
  }
  return merged;
}

function tidyBody(body: string): string {
  const closingRule = /\n+-{3,}$/;
  return withoutStatedAnswers(body)
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .replace(closingRule, '');
}

export function lessonPartsOf(reply: string): LessonParts {
  const unwrapped = unfenced(reply.replaceAll('\r\n', '\n')).replace(ECHOED_MATERIAL, '');
  const sections = withLookAlikesAsText(sectionsOf(unwrapped));
  const lastAnswer = sections.findLast(({ marker }) => marker === 'answer');
  const lines = { title: '', subject: '', verdict: '' };
  const answersAsAsked: string[] = [];
  const otherAnswers: string[] = [];
  let body = '';
  let isBodyMarked = false;

  for (const section of sections) {
    const { marker } = section;
    const text = textOf(section);
    const isBeforeBody = body.trim() === '';
    isBodyMarked ||= isBeforeBody && marker !== null && marker !== 'answer';

    if (marker === null || marker === 'method') {
      body += text;
    } else if (marker === 'answer') {
      // Only a closing answer runs on. After any other, the lesson resumes with the next block.
      const isClosing = section === lastAnswer && !isBeforeBody;
      const [answer, rest] = isClosing ? [text.trim(), ''] : splitOnce(text, NEXT_BLOCK);
      (isAsAsked(section) ? answersAsAsked : otherAnswers).push(answer);
      body += rest;
    } else {
      const [line, rest] = splitOnce(text, '\n');
      lines[marker] = line;
      body += rest;
    }
  }

  const answers =
    [answersAsAsked, otherAnswers].find((found) => found.some(Boolean)) ?? answersStatedIn(body);
  return { ...lines, body: tidyBody(body), answer: uniq(answers).join('\n\n').trim(), isBodyMarked };
}
