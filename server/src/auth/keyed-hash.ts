import { createHmac } from 'node:crypto';
import type { Config } from '../config';

/** Lets a row stand for a code or an address without holding it. */
export function keyedHash({ jwtSecret }: Config, ...parts: string[]): string {
  return createHmac('sha256', jwtSecret).update(JSON.stringify(parts)).digest('base64url');
}
