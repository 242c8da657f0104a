import { escape } from 'es-toolkit';

/** Markup that is safe to put in the page as it is. */
export interface Html {
  markup: string;
}

type Content = string | number | false | null | Html | Content[];

/** A template that escapes every string put into it. Prettier would reflow one that was named `html`. */
export function safe(markup: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: String.raw({ raw: markup }, ...contents.map(markupOf)) };
}

function markupOf(content: Content): string {
  if (content === false || content === null) return '';
  if (Array.isArray(content)) return content.map(markupOf).join('');
  return typeof content === 'object' ? content.markup : escape(String(content));
}
