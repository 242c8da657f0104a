import { PHOTO_LIMITS } from '@homework/core';
import { z } from 'zod';

const ServerUrl = z.url({ protocol: /^https?$/ });
const ModelName = z.string().trim().min(1);
const Seconds = z.coerce.number().positive().max(3600);

export const ModelSettings = z.object({
  /** An OpenAI-compatible server's address, ending in `/v1`. */
  MODEL_URL: ServerUrl,
  MODEL_NAME: ModelName,
  PRECISE_MODEL_URL: ServerUrl,
  PRECISE_MODEL_NAME: ModelName,
  /** Servers that ask for no key ignore it. */
  MODEL_API_KEY: z.string().min(1).default('none'),
  /** What one request may hold, reply included. The model servers must give each request this much. */
  MODEL_CONTEXT_TOKENS: z.coerce.number().int().min(8192).default(32_768),
  /** Photos are shrunk to this many pixels in all. */
  MODEL_PHOTO_PIXELS: z.coerce
    .number()
    .int()
    .min(65_536)
    .max(PHOTO_LIMITS.longSidePixels ** 2)
    .default(1_000_000),
  MODEL_FIRST_WORD_SECONDS: Seconds.default(120),
  MODEL_SILENCE_SECONDS: Seconds.default(30),
  MODEL_REPLY_SECONDS: Seconds.default(300),
});
export type ModelSettings = z.infer<typeof ModelSettings>;
