import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import type { TestLearner } from '../support/test-learner';
import type { ServerControls } from './server-process';

let child: ChildProcess;

async function call(control: string | symbol, args: unknown[]) {
  const id = randomUUID();
  child.send({ id, control, args });
  for await (const [reply] of on(child, 'message')) {
    if (reply.id !== id) continue;
    if (reply.error) throw reply.error;
    return reply.result;
  }
}

/** The controls of this test file's server. Each is a call to its process, so await it. */
export const server = new Proxy({} as ServerControls, {
  get:
    (_target, control) =>
    (...args: unknown[]) =>
      call(control, args),
});

beforeAll(async () => {
  child = fork('test/screens/server-process.ts', {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  child.setMaxListeners(Infinity);
  await once(child, 'message');
});
beforeEach(() => server.reset());
afterAll(async () => {
  await server.stop();
  child.disconnect();
});

/** A new learner, who acts over HTTP as another device would. */
export async function aLearner(options?: Parameters<ServerControls['signIn']>[0]): Promise<TestLearner> {
  const { session, methods } = await server.signIn(options);
  const remote = methods.map((method) => [method, (...args) => server.asLearner(session, method, args)]);
  return { ...session, ...Object.fromEntries(remote) };
}
