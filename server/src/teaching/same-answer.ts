const THIN_SPACES = /\\[,;:! ]|\\q?quad/g;
const WRAPPERS = /\\(?:text|textbf|mathrm|mathbf|boxed)\s*\{((?:[^{}]|\{[^{}]*\})*)\}/g;
const DELIMITERS = /\\?\$|\\[()[\]]|\\left|\\right(?![a-z])|\*\*/g;

/** An answer without its typesetting: `**$\boxed{\dfrac{3}{4}}$.**` becomes `3/4`. */
export function plainAnswer(answer: string): string {
  return (
    answer
      // Normalizing alone would make 1½ into 11/2, and 3² into 32.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .replace(/[⁻⁰¹²³⁴-⁹]+/g, '^$&')
      .normalize('NFKC')
      .replace(WRAPPERS, '$1')
      .replace(/\\[dt]?frac\s*\{(-?\d+)\}\s*\{(\d+)\}/g, ' $1/$2')
      .replace(THIN_SPACES, ' ')
      .replace(DELIMITERS, '')
      .replace(/\{(,|-?\d+)\}/g, '$1')
      .replaceAll('\\%', '%')
      .replaceAll('⁄', '/')
      .replace(/[−–]/g, '-')
      .replace(/\s+/g, ' ')
      .replace(/ ?([=+\-/]) ?/g, '$1')
      .trim()
      .replace(/[.。]$/, '')
  );
}

const UNKNOWN = /^\p{L}=/u;
const FRACTION = /^(?:(\d+) )?(\d+)\/(\d+)$/;
const DECIMAL = /^\d*[.,]?\d+$/;
// "1,250" is over a thousand in London and under two in Paris, and "1.250" the other way round.
const DEPENDS_ON_COUNTRY = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The value of an answer that is one number and nothing else, such as `x = 3/4`. Otherwise null. */
export function numberIn(answer: string): number | null {
  const signed = plainAnswer(answer).replace(UNKNOWN, '');
  const sign = signed.startsWith('-') ? -1 : 1;
  const digits = signed.replace(/^[-+]/, '');

  const [, whole = 0, numerator, denominator] = FRACTION.exec(digits) ?? [];
  if (Number(denominator) > 0) {
    return (sign * (Number(whole) * Number(denominator) + Number(numerator))) / Number(denominator);
  }
  if (!DECIMAL.test(digits) || DEPENDS_ON_COUNTRY.test(digits)) return null;
  return sign * Number(digits.replace(',', '.'));
}

// Symbols keep their case: CO is not Co, and the genotype Aa is not aa.
const WORD = /\\?\p{L}{3,}/gu;
const isSymbol = (word: string): boolean => /^\\|\p{Ll}\p{Lu}/u.test(word);

export function sameWording(a: string, b: string): boolean {
  const fold = (text: string): string =>
    plainAnswer(text).replace(WORD, (word) => (isSymbol(word) ? word : word.toLowerCase()));
  return fold(a) === fold(b);
}

/** Whether two answers are surely the same. Where this says no, they may still mean the same. */
export function sameAnswer(a: string, b: string): boolean {
  const unknowns = [a, b].flatMap((answer) => plainAnswer(answer).toLowerCase().match(UNKNOWN) ?? []);
  if (new Set(unknowns).size > 1) return false;
  const value = numberIn(a);
  return sameWording(a, b) || (value !== null && value === numberIn(b));
}
