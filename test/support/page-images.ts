import { crc32 } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';

export interface PageOptions {
  /** Each character becomes a small pattern of strokes, so no font is needed. Empty for a blank page. */
  text?: string;
  width?: number;
  height?: number;
  /** CSS colours. The paper may be `transparent`. */
  paper?: string;
  ink?: string;
  letterHeight?: number;
}

// The seven bars of a digital clock's figure, in a cell that is one unit wide and two high.
const BARS = ['m0 0h1', 'm0 1h1', 'm0 2h1', 'm0 0v1', 'm0 1v1', 'm1 0v1', 'm1 1v1'];

function strokesOf(line: string, row: number): string[] {
  return [...line].flatMap((character, column) => {
    const pattern = character === ' ' ? 0 : crc32(character) | 1;
    return BARS.filter((_, bar) => pattern & (1 << bar)).map(
      (bar) => `M${2 + column * 1.6} ${2 + row * 4}${bar}`,
    );
  });
}

/** A page with writing at its top left, ready for any of sharp's formats. */
export function drawPage(options: PageOptions = {}): Sharp {
  const { text = 'Solve 3x + 5 = 20', width = 600, height = 400, letterHeight = 24 } = options;
  const { paper = 'white', ink = 'black' } = options;
  const strokes = text.split('\n').flatMap(strokesOf).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${paper}"/>
    <path d="${strokes}" stroke="${ink}" stroke-width="0.2" transform="scale(${letterHeight / 2})"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Different texts give different photos. */
export function pagePhoto(text?: string): Promise<Buffer> {
  return drawPage({ text }).jpeg().toBuffer();
}

export function blankPhoto(): Promise<Buffer> {
  return pagePhoto('');
}
