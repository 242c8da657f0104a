import sharp, { type Sharp } from 'sharp';

// At this size a pen stroke survives, and the camera's noise is averaged away.
const LONG_SIDE_PIXELS = 1024;
const BLUR_SIGMA = 6;
// In grey levels of 255.
const INK_CONTRAST = 12;
const FEWEST_INK_PIXELS = 20;

/**
 * Whether anything is written on the image, as a model asked to read a blank page invents one.
 * Ink stands out sharply from its surroundings, darker or lighter. Shadows and show-through do not.
 */
export async function hasInk(image: Sharp): Promise<boolean> {
  const { data: grey, info } = await image
    .resize(LONG_SIDE_PIXELS, LONG_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const surroundings = await sharp(grey, { raw: info }).blur(BLUR_SIGMA).greyscale().raw().toBuffer();

  let inkPixels = 0;
  for (let pixel = 0; pixel < grey.length && inkPixels < FEWEST_INK_PIXELS; pixel += 1) {
    if (Math.abs(grey.readUInt8(pixel) - surroundings.readUInt8(pixel)) >= INK_CONTRAST) inkPixels += 1;
  }
  return inkPixels >= FEWEST_INK_PIXELS;
}
