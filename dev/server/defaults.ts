import { join } from 'node:path';

export const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://homework:homework@127.0.0.1:5432/homework',
  MEDIA_DIR: join(import.meta.dirname, '../../.data/media'),
  JWT_SECRET: 'an example secret that production refuses',
  // At `info`, a line for each request would bury the sign-in codes.
  LOG_LEVEL: 'warn',
};
