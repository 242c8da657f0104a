import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_URL, startProcess } from '../support/server-process';
import { createTestDatabase } from '../support/test-database';
import { signIn } from '../support/test-learner';
import { productionSetup } from './production-setup';

const { env, start } = await productionSetup();

test('a missing setting stops the server with its name', async () => {
  const server = start({ SMTP_URL: '' });
  expect(await server.exited).toBe(1);
  expect(server.output()).toBe('Cannot start. SMTP_URL is not set.\n');
});

test.each(['server/src/main.ts', 'dev/server/main.ts', 'test/support/require-database.ts'])(
  'without PostgreSQL, %s says so in one line that names DATABASE_URL and not the password',
  async (entry) => {
    await using noDatabase = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(noDatabase, 'listening');
    const DATABASE_URL = `postgres://homework:hunter2@127.0.0.1:${noDatabase.address().port}/homework`;

    const program = startProcess(entry, { ...env, DATABASE_URL });
    expect(await program.exited).toBe(1);
    expect(program.output()).toMatch(/^Cannot reach PostgreSQL .*DATABASE_URL.*\n$/);
    expect(program.output()).not.toContain('hunter2');
  },
);

test('the dev server creates its database, names its model and logs sign-in codes', async () => {
  const database = await createTestDatabase();
  await database.drop();
  const server = startProcess('dev/server/main.ts', {
    DATABASE_URL: database.url,
    MEDIA_DIR: env.MEDIA_DIR,
    PORT: '0',
  });
  onTestFinished(() => server.kill().then(database.drop));

  const url = await server.printed(LOOPBACK_URL);
  const codeFor = (email) => server.printed(new RegExp(`(?<=${email}: )\\d{6}`));
  const learner = await signIn({ url, mailer: { codeFor } });
  expect(await learner.runsLeft()).toBe(5);
  expect(server.output()).toContain('Using the canned model');
});
