import { uniq } from 'es-toolkit';
import { TAGS } from '../prompts/prompt';
import { type Section, sectionsOf } from './markers';
import { unfenced } from './reply-text';
import { STATED_ANSWER } from './stated-answer';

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

/** Splits a section's text at the first `separator` after its first word. */
function splitOnce(text: string, separator: string): [first: string, rest: string] {
  const [first = ''] = text.trimStart().split(separator);
  return [first.trim(), text.trimStart().slice(first.length)];
}

/** The stars of `**Answer: 4**` open in the marker and close in its text. */
function textOf({ label, text }: Section): string {
  const opensBold = label.split('**').length === 2;
  return opensBold ? text.replace('**', '') : text;
}

export function lessonPartsOf(reply: string): LessonParts {
  const sections = sectionsOf(unfenced(reply.replaceAll('\r\n', '\n')).replace(ECHOED_MATERIAL, ''));
  const lines = { title: '', subject: '', verdict: '' };
  const answers = { asAsked: [] as string[], others: [] as string[] };
  let body = '';
  let isBodyMarked = false;

  for (const section of sections) {
    const { marker, label } = section;
    const text = textOf(section);
    const isBeforeBody = body.trim() === '';
    const isAsAsked = marker !== null && label.includes(marker.toUpperCase());
    const isLastOfItsKind = section === sections.findLast((other) => other.marker === marker);
    isBodyMarked ||= marker !== null && marker !== 'answer' && isBeforeBody;

    if (marker === 'answer') {
      // Only a closing answer runs on. After any other, the lesson resumes with the next paragraph.
      const [answer, rest] = isLastOfItsKind && !isBeforeBody ? [text.trim(), ''] : splitOnce(text, '\n\n');
      answers[isAsAsked ? 'asAsked' : 'others'].push(answer);
      body += rest;
    } else if (marker === 'method' && (isAsAsked || isBeforeBody)) {
      body += text;
    } else if (
      marker &&
      marker !== 'method' &&
      (isAsAsked || isBeforeBody || (isLastOfItsKind && !lines[marker]))
    ) {
      const [line, rest] = splitOnce(text, '\n');
      lines[marker] = line;
      body += rest;
    } else {
      // Plain text, or a look-alike such as "Subject: the dog" in a grammar lesson.
      body += label + section.text;
    }
  }

  const surestAnswers = [answers.asAsked, answers.others, body.match(STATED_ANSWER) ?? []].find((found) =>
    found.some(Boolean),
  );
  return {
    ...lines,
    body: body
      .replace(STATED_ANSWER, '')
      .replace(/\n{3,}/g, '\n\n')
      .trim()
      .replace(/\n+-{3,}$/, ''),
    answer: uniq(surestAnswers ?? [])
      .join('\n\n')
      .trim(),
    isBodyMarked,
  };
}
