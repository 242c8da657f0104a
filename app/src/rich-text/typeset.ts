import { once } from 'es-toolkit';
import { loadMathJax } from './mathjax';
import { mendTex } from './mend-tex';
import { shapesIn } from './svg-markup';
import type { FormulaNode } from './tree';

/** A typeset formula. Its lengths are in ems of the text around it. */
export interface Drawing {
  /** Has no size of its own, and is drawn in `currentColor`. */
  svg: string;
  width: number;
  height: number;
  /** How far it hangs below the baseline. */
  depth: number;
}

type Formula = Pick<FormulaNode, 'tex' | 'display'>;

const LIMITS = { characters: 4000, widthInEms: 150, heightInEms: 60, cachedDrawings: 500 };
// MathJax draws 1000 units to the em, but its letters look small beside a phone's at the same size.
const UNITS_PER_EM = 900;
// Italic letters and CJK reach a little outside the box that MathJax gives them.
const BLEED = 40;

const mathJax = once(loadMathJax);
const drawings = new Map<string, Drawing | null>();

/** Null for TeX that is bad or over the limits. */
export function typeset(formula: Formula): Drawing | null {
  const key = `${formula.display} ${formula.tex}`;
  const cached = drawings.get(key);
  const drawing = cached === undefined ? draw(formula) : cached;

  // A Map keeps the order of insertion, so this leaves the least recently used first.
  drawings.delete(key);
  drawings.set(key, drawing);
  const [oldest] = drawings.keys();
  if (oldest && drawings.size > LIMITS.cachedDrawings) drawings.delete(oldest);
  return drawing;
}

/** Loads MathJax ahead of the first formula. Call it once the first screen is up. */
export function warmUpFormulas(): void {
  typeset({ tex: 'x^2=\\frac{1}{2}', display: false });
}

function draw({ tex, display }: Formula): Drawing | null {
  if (tex.length > LIMITS.characters) return null;
  const texToSvg = mathJax();
  try {
    const [svg] = texToSvg(mendTex(tex), display).children;
    return svg && 'attributes' in svg ? toDrawing(svg.attributes.viewBox, shapesIn(svg)) : null;
  } catch {
    return null;
  }
}

function toDrawing(viewBox: string, shapes: string): Drawing | null {
  const [left = 0, top = 0, width = 0, height = 0] = viewBox.split(' ').map(Number);
  const box = [left - BLEED, top - BLEED, width + 2 * BLEED, height + 2 * BLEED];
  const drawing = {
    svg: `<svg viewBox="${box.map(Math.round).join(' ')}">${shapes}</svg>`,
    width: (width + 2 * BLEED) / UNITS_PER_EM,
    height: (height + 2 * BLEED) / UNITS_PER_EM,
    depth: (top + height + BLEED) / UNITS_PER_EM,
  };
  return drawing.width <= LIMITS.widthInEms && drawing.height <= LIMITS.heightInEms ? drawing : null;
}
