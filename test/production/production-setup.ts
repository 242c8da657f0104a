import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { startMockModelServer } from '../support/mock-model-server';
import { LOOPBACK_URL, type ServerProcess, startProcess } from '../support/server-process';
import { startSmtpInbox } from '../support/smtp-inbox';
import { createTestDatabase } from '../support/test-database';

/** All that the production entry point needs, on loopback, for one test file. */
export async function productionSetup() {
  const database = await createTestDatabase();
  const mailer = await startSmtpInbox();
  const model = await startMockModelServer();
  const started: ServerProcess[] = [];
  const env = {
    ...model.env,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '2',
    PORT: '0',
    PUBLIC_URL: 'https://homework.test',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'homework-media-')),
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailer.url,
    MAIL_FROM: 'sign-in@homework.test',
  };

  afterAll(async () => {
    await Promise.all(started.map((server) => server.kill('SIGKILL')));
    await Promise.all([
      database.drop(),
      mailer.close(),
      model.close(),
      rm(env.MEDIA_DIR, { recursive: true }),
    ]);
  });

  function start(settings = {}) {
    const server = startProcess('server/src/main.ts', { ...env, ...settings });
    started.push(server);
    return server;
  }

  async function startListening(settings = {}) {
    const server = start(settings);
    await server.printed(/"Ready"/);
    return { ...server, mailer, url: await server.printed(LOOPBACK_URL) };
  }

  return { env, model, start, startListening };
}
