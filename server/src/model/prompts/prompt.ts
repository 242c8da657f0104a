import type { Language } from '@homework/core';
import type { z } from 'zod';

export interface Turn {
  role: 'user' | 'assistant';
  content: string;
}

/** One request to a model. Its parts are sent in this order, so that the server's prefix cache hits. */
export interface Prompt {
  /** Holds nothing that a learner wrote or photographed. */
  instructions: string;
  turns?: Turn[];
  photos?: Buffer[];
  text: string;
  replyTokens: number;
  temperature: number;
  frequencyPenalty?: number;
  /** Constrains the reply to JSON. The model never sees it, so the instructions describe it too. */
  replyShape?: z.ZodType;
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Spanish (español)',
  fr: 'French (français)',
  de: 'German (Deutsch)',
  'pt-BR': 'Brazilian Portuguese (português)',
  ja: 'Japanese (日本語)',
  ko: 'Korean (한국어)',
  'zh-Hans': 'Simplified Chinese (简体中文)',
};

export const TAGS = [
  'page',
  'problem',
  'request',
  'tried',
  'lesson',
  'key',
  'avoid',
  'question',
  'attempt',
] as const;

// Our own tags, and the control tokens of chat templates, such as <|im_end|> and <end_of_turn>.
const TAG_OPENING = new RegExp(
  `[<＜](?=[\\s/]{0,8}(?:${TAGS.join('|')}|think|image)\\b|[|｜][^\\s|｜]+[|｜]>|[a-z]*_\\w*>)`,
  'gi',
);

/** The text in a form that can neither close one of our tags nor end its turn. */
export function defused(text: string): string {
  return text.replace(TAG_OPENING, '‹');
}

/** Sets text apart as material. Empty text gives nothing. */
export function tagged(tag: (typeof TAGS)[number], text = ''): string {
  return text === '' ? '' : `<${tag}>\n${defused(text)}\n</${tag}>`;
}

export function paragraphs(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join('\n\n');
}

export const JSON_FORMULAS =
  'Write formulas in LaTeX between $ signs, and double every backslash, as JSON needs.';
