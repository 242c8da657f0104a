import { randomUUID } from 'node:crypto';
import { EventName } from '@homework/core';
import { expect, test } from 'vitest';
import { outcomeOf, race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

test('each of the five events is stored once under its learner, even when it is sent twice', async () => {
  const learner = await signIn(server);
  for (const name of EventName.options) {
    const id = randomUUID();
    await race(2, () => learner.post('/events', { id, name }));
  }
  const stored = await server.db
    .selectFrom('events')
    .select('name')
    .where('userId', '=', learner.userId)
    .execute();
  expect(stored.map(({ name }) => name).sort()).toEqual(EventName.options.toSorted());
});

test('an event that carries content is refused', async () => {
  const learner = await signIn(server);
  const event = { id: randomUUID(), name: 'run_started', question: 'What is a prime?' };
  expect(await outcomeOf(learner.post('/events', event))).toBe('invalid_request');
});
