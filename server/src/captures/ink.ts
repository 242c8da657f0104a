import { clamp, range } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

// A thin stroke survives at the first size. At the second, faint writing rises out of a dim photo's grain.
const LONG_SIDES = [1024, 400];
const BLUR_SIGMA = 6;
const FEWEST_INK_PIXELS = 20;

// In grey levels of 255. A page full of small print looks grainy too, so the most is ink whatever the grain.
const INK_CONTRAST = { least: 12, most: 60, timesGrain: 6 };

// Wider than a speck of grain.
const GRAIN_GAP_PIXELS = 3;
const GRAIN_SAMPLES = 10_000;

/** The median difference between two nearby pixels. Most of a page is bare paper, so this is its grain. */
function grainOf(grey: Buffer): number {
  const sampled = range(GRAIN_GAP_PIXELS, grey.length, Math.ceil(grey.length / GRAIN_SAMPLES));
  const differences = Uint8Array.from(sampled, (pixel) =>
    Math.abs(grey.readUInt8(pixel) - grey.readUInt8(pixel - GRAIN_GAP_PIXELS)),
  );
  return differences.sort().at(differences.length / 2) ?? 0;
}

async function showsInkAt(longSide: number, image: Sharp): Promise<boolean> {
  const { data: grey, info } = await image
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const surroundings = await sharp(grey, { raw: info }).blur(BLUR_SIGMA).greyscale().raw().toBuffer();
  const contrast = clamp(grainOf(grey) * INK_CONTRAST.timesGrain, INK_CONTRAST.least, INK_CONTRAST.most);

  let inkPixels = 0;
  for (let pixel = 0; pixel < grey.length && inkPixels < FEWEST_INK_PIXELS; pixel += 1) {
    if (Math.abs(grey.readUInt8(pixel) - surroundings.readUInt8(pixel)) >= contrast) inkPixels += 1;
  }
  return inkPixels >= FEWEST_INK_PIXELS;
}

/**
 * Whether anything is written on the image, as a model asked to read a blank page invents one.
 * Ink stands out sharply from its surroundings, darker or lighter. Shadows, show-through and grain do not.
 */
export async function hasInk(image: Sharp): Promise<boolean> {
  for (const longSide of LONG_SIDES) {
    if (await showsInkAt(longSide, image.clone())) return true;
  }
  return false;
}
