import { escape } from 'es-toolkit';
import type { LiteElement, LiteNode } from 'mathjax-full/js/adaptors/lite/Element.js';

const DRAWING_ATTRIBUTE = /^(?:d|transform|[crxy][xy12]?|width|height|points|stroke-.*|font-.*)$/;
const SHAPES = ['path', 'rect', 'line', 'ellipse', 'polygon', 'text'];

/** What MathJax drew inside an element, as shapes alone: no links, no colours and no need of a style sheet. */
export function shapesIn({ children }: LiteElement): string {
  return children.map(markupOf).join('');
}

function markupOf(node: LiteNode): string {
  if ('value' in node) return escape(node.value);
  if (node.kind === 'svg') return clippedGroup(node);
  const attributes = Object.entries({ ...node.attributes, ...ruleStyle(node) })
    .filter(([name, value]) => DRAWING_ATTRIBUTE.test(name) || isPlainPaint(name, value))
    .map(([name, value]) => ` ${name}="${escape(String(value))}"`)
    .join('');

  const tag = SHAPES.includes(node.kind) ? node.kind : 'g';
  // Each element is a native view on the phone, so those that change nothing are left out.
  if (tag === 'g' && attributes === '') return shapesIn(node);
  if (tag === 'path' && !node.attributes.d) return '';
  return `<${tag}${attributes}>${shapesIn(node)}</${tag}>`;
}

function isPlainPaint(name: string, value: unknown): boolean {
  return (name === 'fill' || name === 'stroke') && (value === 'none' || value === 'currentColor');
}

/** The lines and frame of an array. */
function ruleStyle({ attributes }: LiteElement): Record<string, string> {
  if (!('data-line' in attributes || 'data-frame' in attributes)) return {};
  const solid = { 'stroke-width': '70', fill: 'none' };
  return attributes.class === 'mjx-dashed' ? { ...solid, 'stroke-dasharray': '140' } : solid;
}

/** MathJax crops the shaft of a long bracket or arrow with an inner `<svg>`, which is a root view on a phone. */
function clippedGroup(svg: LiteElement): string {
  const { x = 0, y = 0, viewBox } = svg.attributes;
  const [left = 0, top = 0, width = 0, height = 0] = String(viewBox).split(' ').map(Number);
  // Named after its shape, so that two formulas in one document can share an id without harm.
  const id = ['clip', left, top, width, height].join('_');
  return (
    `<g transform="translate(${Number(x) - left},${Number(y) - top})">` +
    `<defs><clipPath id="${id}"><rect x="${left}" y="${top}" width="${width}" height="${height}"/></clipPath></defs>` +
    `<g clip-path="url(#${id})">${shapesIn(svg)}</g></g>`
  );
}
