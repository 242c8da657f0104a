import type { RateLimits } from './rate-limits/default-rate-limits';

export interface Config {
  role: 'all' | 'api' | 'worker';
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** Left out, upload URLs use the address by which the caller reached the server. */
  publicUrl?: string;
  /** The addresses of the proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  mediaDir: string;
  jwtSecret: string;
  modelConcurrency: number;
  modelQueueLimit: number;
  /** How long running jobs may go on after a stop was asked for, before they are handed back. */
  shutdownGraceSeconds: number;
  rateLimits: RateLimits;
}
