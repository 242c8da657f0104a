import { z } from 'zod';
import { ModelSettings } from '../model/model-settings';
import { ServerSettings } from './settings';

const PLACEHOLDER = /example|change.?(me|this)|replace.?me|your.?(jwt.?)?secret/i;

function isStrongSecret(secret: string): boolean {
  return secret.length >= 32 && new Set(secret).size >= 8 && !PLACEHOLDER.test(secret);
}

export const ProductionSettings = ServerSettings.required({ PUBLIC_URL: true }).extend({
  ...ModelSettings.shape,
  JWT_SECRET: z
    .string()
    .refine(isStrongSecret, 'must be at least 32 random characters, as from `openssl rand -hex 32`'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an email address' }),
});
