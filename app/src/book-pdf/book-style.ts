import { palettes } from '../ui/palettes';

/** In points. iOS takes them as expo-print's `margins` option, and Android from the style sheet. */
export const PAGE_MARGINS = { top: 56, right: 64, bottom: 64, left: 64 };

/** What fits between the margins of A4, the narrower of the two usual papers. */
export const LINE_WIDTH_IN_EMS = 42;
export const CELL_PADDING_IN_EMS = 0.7;

const { top, right, bottom, left } = PAGE_MARGINS;
const { paper, well, rule, outline, ink, inkSoft, accent, accentWash } = palettes.light;

// CJK text falls back to the system's font for the language of its section.
const SERIF = 'Charter, Georgia, "Noto Serif", serif';
const SANS = '-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif';

// Breaks have their older names, which both phones' printing knows. Space goes above things and never
// below, where it could spill onto an empty page. Only iOS has -webkit-touch-callout, so it never adds the
// margins here to those that it is given.
export const BOOK_STYLE = `
@supports not (-webkit-touch-callout: none) {
  @page {
    margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
    @bottom-center { content: counter(page); font: 9pt ${SANS}; color: ${inkSoft}; }
  }
}
* { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body { font: 11pt/1.55 ${SERIF}; color: ${ink}; background: white; overflow-wrap: break-word; }

section { page-break-before: always; }
header, h2, h3, h4, .label { page-break-after: avoid; page-break-inside: avoid; }
tr, nav a, .display, .answer, .exercise { page-break-inside: avoid; }

header { padding-bottom: 0.8em; border-bottom: 1.5pt solid ${ink}; }
h1 { font-size: 32pt; line-height: 1.15; }
h2 { font-size: 21pt; line-height: 1.25; }
h3 { font-size: 13.5pt; line-height: 1.3; margin-top: 1.4em; }
h4 { font-size: 11pt; margin-top: 1.2em; }
.label { font: 600 9.5pt/1.8 ${SANS}; color: ${accent}; }
.label + * { margin-top: 0.15em; }

.cover { padding: 64pt 0 24pt; border-bottom: 3pt solid ${accent}; }
.cover p { font-family: ${SANS}; color: ${inkSoft}; }
nav h2 { font-size: 16pt; padding: 32pt 0 6pt; }
nav a.item { margin: 0; padding: 0.55em 0 0.55em 2em; border-bottom: 0.75pt solid ${rule}; }
nav a { font-size: 12pt; color: inherit; text-decoration: none; }

p, pre, table, blockquote, hr { margin-top: 0.75em; }
p, pre { white-space: pre-wrap; orphans: 2; widows: 2; }
blockquote { padding-left: 1em; border-left: 2pt solid ${accent}; }
hr { border: 0; border-top: 0.75pt solid ${rule}; }
hr:last-child { display: none; }
code, pre { font: 0.85em/1.5 Menlo, monospace; background: ${well}; border-radius: 3pt; }
code { padding: 0.1em 0.25em; }
pre { padding: 0.8em 1em; }

.item { display: block; min-height: 1.55em; margin-top: 0.55em; padding-left: 2em; }
.marker { float: left; min-width: 2em; margin-left: -2em; padding-right: 0.4em; }
.marker { color: ${accent}; font-weight: bold; }
.marker:has(+ p:not(.display)) { float: none; display: inline-block; }
.marker + p:not(.display) { display: inline; }
.marker + *, .marker + .option > .item { margin-top: 0; }

.formula { display: inline-block; max-width: 100%; line-height: 0; }
.formula svg { display: block; width: 100%; }
p .formula { max-width: 97%; }
.display { text-align: center; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.4em ${CELL_PADDING_IN_EMS}em; border: 0.75pt solid ${rule}; max-width: ${LINE_WIDTH_IN_EMS / 2}em; }
th { background: ${well}; }

.question, .answer { margin-top: 1.2em; padding: 0.7em 1.1em 0.9em; border-radius: 6pt; }
.question { background: ${paper}; border: 0.75pt solid ${rule}; }
.answer { background: ${accentWash}; border: 0.75pt solid ${accent}; }
.answer.second { background: none; border-style: dashed; }

.exercise { margin-top: 1em; }
.option { display: flow-root; }
.option .marker {
  min-width: 15pt; margin: 0 7pt 0 -22pt; padding: 0; border: 0.75pt solid ${outline}; border-radius: 50%;
  font: 600 8.5pt/1.6 ${SANS}; color: ${ink}; text-align: center;
}
.writing-line { height: 25pt; border-bottom: 0.5pt solid ${outline}; }
.reason { color: ${inkSoft}; }
.reason p { margin-top: 0.15em; }
`;
