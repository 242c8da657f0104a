const BOXED_PLAIN_TEXT = /^\\boxed\{([^\\{}^_]*)\}$/;
const WORD_OR_PRICE = / \p{L}{3}|\$/u;

/** Rewrites what models write freely but TeX would refuse or, worse, draw with another meaning. */
export function mendTex(tex: string): string {
  return [boxWordsAsText, mendText, currencyAsText, escapeSigns, stackLines].reduce(
    (mended, mend) => mend(mended),
    tex,
  );
}

/** A formula drops the space in `\boxed{10 hours}`. */
function boxWordsAsText(tex: string): string {
  const boxed = BOXED_PLAIN_TEXT.exec(tex)?.[1] ?? '';
  return WORD_OR_PRICE.test(boxed) ? `\\boxed{\\text{${boxed}}}` : tex;
}

/** TeX refuses `\text{m/s^2}`, `\text{R&D}` and `\text{$5}`. */
function mendText(tex: string): string {
  return tex.replace(/\\text\{[^\\{}]*\}/g, (text) => {
    const holdsFormula = /\$.+\$/.test(text);
    return holdsFormula ? text : text.replace(/[$&#_]/g, '\\$&').replace(/\^(-?\d+)/g, '$$^{$1}$$');
  });
}

/** MathJax 3 throws on €, ₩ and their kin outside text. */
function currencyAsText(tex: string): string {
  return tex.replace(/[\u20a0-\u20cf]/g, '{\\textrm{$&}}');
}

/** TeX takes `%` for a comment, and a blank to fill in for subscripts. */
function escapeSigns(tex: string): string {
  return tex.replace(/\\.|%|_{2,}/g, (signs) =>
    signs.startsWith('\\') ? signs : signs.replace(/./g, '\\$&'),
  );
}

/** Outside an environment, MathJax runs lines together. */
function stackLines(tex: string): string {
  const outsideEnvironments = tex.replace(/\\begin\{[^]*\\end\{/, '');
  if (!outsideEnvironments.includes('\\\\')) return tex;
  const environment = outsideEnvironments.includes('&') ? 'aligned' : 'gathered';
  return `\\begin{${environment}}{}${tex}\\end{${environment}}`;
}
