import { resolve } from 'node:path';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Config } from '../config';
import { DEFAULT_RATE_LIMITS } from '../rate-limits/default-rate-limits';
import { StartupError } from './startup-error';

const wholeNumber = (least: number, most: number): z.ZodCoercedNumber =>
  z.coerce.number().int().min(least).max(most);

const ProxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** The settings that the dev and the production server share. */
export const ServerSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(10),
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((proxy) => ProxyAddress.safeParse(proxy.trim()).success),
      'must list the addresses or ranges of your proxies, such as loopback or 10.0.0.0/8',
    )
    .optional(),
  MEDIA_DIR: z.string(),
  JWT_SECRET: z.string(),
  MODEL_CONCURRENCY: wholeNumber(1, 256).default(4),
  MODEL_QUEUE_LIMIT: wholeNumber(1, 100_000).default(2000),
  SHUTDOWN_GRACE_SECONDS: wholeNumber(0, 3600).default(5),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** An empty value counts as unset. The error names each setting at fault, and never its value. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
  defaults: Record<string, string> = {},
): z.infer<Schema> {
  const given = mapValues({ ...defaults, ...environment }, (value, name) => value?.trim() || defaults[name]);
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] === undefined ? `${name} is not set` : `${name}: ${message}`;
  });
  throw new StartupError(`Cannot start. ${faults.join('; ')}.`);
}

export function configFrom(settings: z.infer<typeof ServerSettings>): Config {
  return {
    role: settings.ROLE,
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: settings.TRUST_PROXY,
    mediaDir: resolve(settings.MEDIA_DIR),
    jwtSecret: settings.JWT_SECRET,
    modelConcurrency: settings.MODEL_CONCURRENCY,
    modelQueueLimit: settings.MODEL_QUEUE_LIMIT,
    shutdownGraceSeconds: settings.SHUTDOWN_GRACE_SECONDS,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}
