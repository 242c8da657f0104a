import { ACCENTS, inScript, SYMBOLS } from './tex-symbols';

const TOKEN = /\\[a-zA-Z]+|\\?[^]/gu;
const MAX_NESTING = 50;

const FRACTION = /^[cdt]?frac$/;
const BINOMIAL = /^[dt]?binom$/;
const SPACE = /^(?:[\s,;:]|q?quad|enspace)$/;
const DELIMITER_SIZE = /^(?:left|right|middle|[bB]igg?[lr]?)$/;
const HAS_UNSEEN_ARGUMENT = /^(?:color|textcolor|label|enclose|cancelto|[hv]space|[hv]?phantom)$/;
const ONLY_STYLES =
  /^(?:!|text.*|math.*|.*style|(?:no)?limits|operatorname|bold.*|bm|bf|rm|it|[mhf]box|boxed|[bx]?cancel|underline|(?:over|under)(?:brace|set)|stackrel|hline|nonumber|notag)$/;

/** The tokens that are still to be read, last first. */
type Tokens = string[];

/**
 * A formula in signs that read the same in every language: `7/2`, `x²`, `√(49)`.
 * It does without MathJax, because titles on the first screen need it.
 */
export function readableFormula(tex: string): string {
  const tokens = Array.from(tex.match(TOKEN) ?? []).reverse();
  return readUntil(null, tokens, 0).replace(/\s+/g, ' ').normalize().trim();
}

function readUntil(closer: string | null, tokens: Tokens, depth: number): string {
  const parts: string[] = [];
  let followsFraction = false;
  while (tokens.length > 0 && tokens.at(-1) !== closer) {
    const isFraction = FRACTION.test(tokens.at(-1)?.slice(1) ?? '');
    const part = readOne(tokens, depth);
    // Two and a half is `2 1/2`, not `21/2`.
    const runsTogether = /^[\p{L}\d]/u.test(part) && /[\p{L}\p{N}]$/u.test(parts.at(-1) ?? '');
    parts.push((isFraction || followsFraction) && runsTogether ? ` ${part}` : part);
    followsFraction = isFraction;
  }
  tokens.pop();
  return parts.join('');
}

function readOne(tokens: Tokens, depth: number): string {
  const token = tokens.pop() ?? '';
  if (depth > MAX_NESTING || token === '}') return '';
  if (token === '{') return readUntil('}', tokens, depth + 1);
  if (token === '&' || token === '~') return ' ';
  if (token === '^' || token === '_') return scripted(readArgument(tokens, depth), token);
  return token.startsWith('\\') ? readCommand(token.slice(1), tokens, depth) : token;
}

function readArgument(tokens: Tokens, depth: number): string {
  while (tokens.at(-1)?.trim() === '') tokens.pop();
  return readOne(tokens, depth + 1).trim();
}

function readOption(tokens: Tokens, depth: number): string {
  if (tokens.at(-1) !== '[') return '';
  tokens.pop();
  return readUntil(']', tokens, depth + 1);
}

function readCommand(name: string, tokens: Tokens, depth: number): string {
  const argument = (): string => readArgument(tokens, depth);
  if (FRACTION.test(name)) return `${grouped(argument())}/${grouped(argument())}`;
  if (BINOMIAL.test(name)) return `C(${argument()}, ${argument()})`;
  if (name === 'sqrt') return `${scripted(readOption(tokens, depth), '^')}√(${argument()})`;
  if (name === 'pmod') return ` (mod ${argument()})`;
  if (name === 'tag') return ` (${argument()})`;
  if (name === 'ce') return readableChemistry(argument());
  if (ACCENTS.has(name)) return argument().replace(/\S/gu, `$&${ACCENTS.get(name)}`);

  if (name === 'begin' || name === 'end') {
    const hasColumnLayout = argument() === 'array' && name === 'begin';
    if (hasColumnLayout) argument();
    return ' ';
  }
  if (name === '\\') {
    readOption(tokens, depth);
    return '; ';
  }
  if (HAS_UNSEEN_ARGUMENT.test(name)) {
    argument();
    return '';
  }
  if (DELIMITER_SIZE.test(name)) return argument().replace('.', '');
  if (SPACE.test(name)) return ' ';
  if (ONLY_STYLES.test(name)) return '';
  // What is left are the names of functions, such as sin and log.
  return SYMBOLS.get(name) ?? ` ${name}${tokens.at(-1) === '{' ? ' ' : ''}`;
}

function scripted(text: string, position: '^' | '_'): string {
  if (text === '∘') return '°';
  if (text === '′') return text;
  return inScript(text.replaceAll(' ', ''), position) ?? position + grouped(text);
}

function grouped(text: string): string {
  const isOneTerm = /^(?:[\d.,]+|[d∂Δ]?\p{L}\p{No}*|\p{L}{3,}|√?\([^()]*\)|.)$/u.test(text);
  return isOneTerm ? text : `(${text})`;
}

function readableChemistry(equation: string): string {
  return equation
    .replaceAll('<=>', '⇌')
    .replaceAll('->', '→')
    .replace(/(?<=[a-z)\]])\d+/gi, (count) => scripted(count, '_'));
}
