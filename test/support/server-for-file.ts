import { afterAll, beforeEach, vi } from 'vitest';
import { startTestServer, type TestServer, type TestServerOverrides } from './test-server';

export const NOON = '2027-03-10T12:00:00Z';

/** One server for a Vitest file. Each test starts at the same noon, with the model as it was handed in. */
export async function serverForFile(overrides?: TestServerOverrides): Promise<TestServer> {
  const server = await startTestServer(overrides);
  server.clock.set(NOON);
  beforeEach(() => {
    vi.restoreAllMocks();
    server.clock.set(NOON);
  });
  afterAll(() => server.stop());
  return server;
}

/** Tries `check` until it passes, for what a worker does in its own time. */
export function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(check, { timeout: 30_000, interval: 20 });
}
