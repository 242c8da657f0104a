const TEX_SYNTAX = /\\[a-z%$]|\^|[^_]_[{a-z\d]|^_[{a-z\d]/i;
const OPERATOR = /[=<>+]/;
const CJK = /[\u3000-\u9fff\uac00-\ud7a3\uff00-\uffef]/;
const WORD = /\s\p{Ll}{2,}[\s,.]/u;
const TWO_WORDS = /\p{L}{2}[,.]? \p{Ll}{3}/u;
const AMOUNT_FIRST = /^ ?\.?\d/;
// How text ends just before a dollar sign that opens something: `($x$)`, `$3-$x$`, `R$ 8`.
const LEADS_ON = /(?:[([/:=+*"“–-]|\s(?:R|US))$/;

/** Whether the text between two dollar signs is a formula, given the characters just outside them. */
export function isDollarFormula(between: string, before: string, after: string): boolean {
  const content = between.trim();
  if (content === '') return false;
  if (/\d/.test(after)) return /^[\\^_][^_]/.test(between);

  const spaceFirst = /^\s/.test(between);
  const spaceLast = /\s$/.test(between);
  const mayBePrice = AMOUNT_FIRST.test(between) || /\d/.test(before);
  if (TEX_SYNTAX.test(content)) return !(mayBePrice && spaceLast && !spaceFirst && WORD.test(between));
  if (spaceFirst && spaceLast) return isPaddedFormula(between);
  if (spaceFirst || spaceLast || content.includes('\n')) {
    return !mayBePrice && content.includes('=') && !content.includes('__') && !TWO_WORDS.test(content);
  }
  return !(mayBePrice && (CJK.test(content) || LEADS_ON.test(content) || TWO_WORDS.test(content)));
}

/** Models write `$ x + 1 $`, but `5 $ et 8 $` and `$ 5 + $ 8` are prices. */
function isPaddedFormula(between: string): boolean {
  const content = between.trim();
  if (/^[,.+=]|\n|__/.test(content) || LEADS_ON.test(content)) return false;
  if (CJK.test(content) || TWO_WORDS.test(content)) return false;
  return OPERATOR.test(content) || !WORD.test(between);
}

/** Whether the text after a lone dollar sign may still turn out to be a formula. */
export function mayBecomeDollarFormula(soFar: string): boolean {
  if (soFar.includes('\n')) return false;
  return TEX_SYNTAX.test(soFar) || !(CJK.test(soFar) || TWO_WORDS.test(soFar) || isPriceInProse(soFar));
}

function isPriceInProse(soFar: string): boolean {
  return /^ ?[\d.,]+[)*!?]* \p{L}{2}/u.test(soFar);
}
