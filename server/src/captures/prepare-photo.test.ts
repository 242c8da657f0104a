import { hash, randomBytes } from 'node:crypto';
import { PHOTO_LIMITS } from '@homework/core';
import { sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawPage, pagePhoto } from '../../../test/support/page-images';
import { preparePhoto } from './prepare-photo';

const stored = async (image) => sharp((await preparePhoto(await image.toBuffer())).jpeg);
const hasInk = async (image) => (await preparePhoto(await image.png().toBuffer())).hasInk;

describe('an upload', () => {
  test.each([
    ['PNG', drawPage().png()],
    ['16-bit grey PNG', drawPage().toColourspace('grey16').png()],
    ['WebP', drawPage().webp()],
    ['AVIF', drawPage().avif({ effort: 0 })],
    ['GIF', drawPage().gif()],
    ['CMYK JPEG', drawPage().toColourspace('cmyk').jpeg()],
    ['PNG with no background', drawPage({ paper: 'transparent' }).png()],
  ])('in %s becomes a JPEG of dark writing on white', async (_, image) => {
    const photo = await stored(image);
    const [red] = (await photo.stats()).channels;
    expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 400 });
    expect(red.mean).toBeGreaterThan(240);
    expect(red.min).toBeLessThan(70);
  });

  test('that was taken sideways is turned upright', async () => {
    const photo = await stored(drawPage().jpeg().withMetadata({ orientation: 6 }));
    expect(await photo.metadata()).toMatchObject({ width: 400, height: 600 });
  });

  test('loses its location', async () => {
    const photo = await stored(
      drawPage()
        .jpeg()
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 0/1' } }),
    );
    expect((await photo.metadata()).exif).toBeUndefined();
  });

  test('is fitted to 2048 pixels', async () => {
    const photo = await stored(drawPage({ width: 3000, height: 4000 }).jpeg());
    expect(await photo.metadata()).toMatchObject({ width: 1536, height: 2048 });
  });

  test('of the harshest noise is stored in under 5 MB', async () => {
    const pixels = randomBytes(2048 * 2048 * 3).map((value) => (value < 128 ? 0 : 255));
    const noise = await sharp(pixels, { raw: { width: 2048, height: 2048, channels: 3 } })
      .png({ compressionLevel: 0 })
      .toBuffer();
    expect((await preparePhoto(noise)).jpeg.length).toBeLessThan(PHOTO_LIMITS.bytes);
  });

  test('that is a long screenshot needs a crop', async () => {
    await expect(stored(drawPage({ width: 900, height: 9000 }).png())).rejects.toMatchObject({
      code: 'photo_needs_crop',
    });
  });

  test('that claims an absurd number of pixels is too large', async () => {
    const jpeg = await pagePhoto();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(60_000, frameHeader + 5);
    jpeg.writeUInt16BE(60_000, frameHeader + 7);
    await expect(preparePhoto(jpeg)).rejects.toMatchObject({ code: 'photo_too_large' });
  });

  test.each([
    ['empty', () => Buffer.alloc(0)],
    ['text', () => Buffer.from('Page 12, exercise 4')],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"/>')],
    ['the start of a HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['a cut-off JPEG', async () => (await pagePhoto()).subarray(0, 1500)],
  ])('that is %s is refused for its format', async (_, bytes) => {
    await expect(preparePhoto(await bytes())).rejects.toMatchObject({ code: 'photo_format' });
  });
});

/** A grey page with bell-shaped noise, the same each time. */
async function grainy(page) {
  const image = drawPage({ width: 900, height: 1200, paper: '#707070', ...page });
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  const dice = hash('shake128', 'grain', { outputLength: 4 * data.length, outputEncoding: 'buffer' });
  const noiseAt = (pixel) => (sumBy([0, 1, 2, 3], (die) => dice[4 * pixel + die]) - 510) / 20;
  return sharp(
    data.map((level, pixel) => level + noiseAt(pixel)),
    { raw: info },
  );
}

describe('ink', () => {
  test.each([
    ['a dark screenshot', { paper: '#16181d', ink: '#d8d8d8' }],
    ['faint pencil', { paper: '#dcdcdc', ink: '#c2c2c2' }],
    ['one short line on a big page', { text: '7-2=', width: 3000, height: 4000, letterHeight: 32 }],
  ])('is found in %s', async (_, page) => {
    expect(await hasInk(drawPage(page))).toBe(true);
  });

  test.each([
    ['a blank page', { text: '' }],
    ['a covered lens', { text: '', paper: '#050505' }],
    ['writing that shows through from the back', { paper: '#f0f0f0', ink: '#eaeaea' }],
  ])('is not found in %s', async (_, page) => {
    expect(await hasInk(drawPage(page))).toBe(false);
  });

  test('is not found in the grain of a dim photo', async () => {
    expect(await hasInk(await grainy({ text: '' }))).toBe(false);
  });

  test.each([
    ['one short line', { text: '7-2=', ink: '#222' }],
    ['faint pencil', { text: 'Find the value of y\n'.repeat(8), letterHeight: 48, ink: '#585858' }],
  ])('is found in a dim, grainy photo of %s', async (_, page) => {
    expect(await hasInk(await grainy(page))).toBe(true);
  });

  test('is not found in a soft shadow', async () => {
    expect(await hasInk(drawPage({ letterHeight: 300, ink: '#777' }).blur(30))).toBe(false);
  });
});
