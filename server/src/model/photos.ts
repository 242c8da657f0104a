import type OpenAI from 'openai';
import sharp from 'sharp';

/** What the recommended models spend on a photo. */
export const PIXELS_PER_TOKEN = 32 * 32;

// By area and not by side, since area is what costs: a strip cropped to one problem keeps its detail.
async function fitted(jpeg: Buffer, mostPixels: number): Promise<Buffer> {
  const { width, height } = await sharp(jpeg).metadata();
  const scale = Math.sqrt(mostPixels / (width * height));
  if (scale >= 1) return jpeg;
  return sharp(jpeg)
    .resize(Math.floor(width * scale), Math.floor(height * scale), { fit: 'fill' })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export async function imagePart(
  jpeg: Buffer,
  mostPixels: number,
): Promise<OpenAI.ChatCompletionContentPartImage> {
  const bytes = await fitted(jpeg, mostPixels);
  return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${bytes.toString('base64')}` } };
}
