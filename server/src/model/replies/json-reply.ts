import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { MalformedReply, storable, unfenced } from './reply-text';

// With one backslash, \beta, \frac, \neq, \rho and \times are valid JSON: a control character, then letters.
const SWALLOWED_COMMAND =
  /[\b\f]|[\r\t](?=[a-z])|\n(?=(?:eq|abla|otin|leq|geq|exists|subseteq|ewline)(?![a-z]))/g;
// These could also be a new line that starts with a short word or a variable.
const MAYBE_SWALLOWED = /\n(?=(?:u|e|i|ot|eg|mid|less|gtr|sim|cong|parallel|earrow)(?![a-z]))/g;
const FORMULA = /(\$\$[^$]+\$\$|\\\[[^]*?\\\])|\$(?! )[^$]*[^\s$]\$(?!\d)|\\\([^]*?\\\)/g;
// The rows of such an environment have lost a backslash too, and that leaves no trace.
const SWALLOWED_ENVIRONMENT = /[\b]egin\{/;
const CONTROL_CHARACTER = /[^\P{Cc}\n\r\t]/u;

const escaped = (control: string): string => JSON.stringify(control).slice(1, -1);

/** Gives back the backslashes that JSON took from LaTeX, and throws where that would be a guess. */
function withLatexRestored(text: string): string {
  const restored = text.replace(SWALLOWED_COMMAND, escaped).replace(FORMULA, (formula, display?: string) => {
    const mended = formula.replace(MAYBE_SWALLOWED, escaped);
    if (display && mended !== formula) throw new MalformedReply('A formula can be read in two ways');
    return mended;
  });
  if (SWALLOWED_ENVIRONMENT.test(text) || CONTROL_CHARACTER.test(restored)) {
    throw new MalformedReply('A formula cannot be restored');
  }
  return restored;
}

function revive(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? withLatexRestored(storable(value)).trim() : value;
}

export function parseJsonReply<Reply>(reply: string, shape: z.ZodType<Reply>): Reply {
  // The parser's and the validator's own errors quote the reply, so they are not passed on.
  const [, json] = attempt((): unknown => JSON.parse(unfenced(reply), revive));
  const parsed = shape.safeParse(json);
  if (!parsed.success) throw new MalformedReply('The reply was not the JSON that was asked for');
  return parsed.data;
}
