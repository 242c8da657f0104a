import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Database, openDatabase } from '../../server/src/db/database';
import { createLog } from '../../server/src/log';
import { type MockModelServer, startMockModelServer } from './mock-model-server';
import { LOOPBACK_URL, type ServerProcess, startProcess } from './server-process';
import { type SharedClock, sharedClockIn } from './shared-clock';
import { createTestDatabase, type TestDatabase } from './test-database';

export interface ApiProcess extends ServerProcess {
  url: string;
  /** Gives the first code that this process sent to the address. */
  mailer: { codeFor(email: string): Promise<string> };
}

export interface WorkerProcess extends ServerProcess {
  /** It asks for a model of this name, so a call shows which worker made it. */
  name: string;
}

/** Server processes on loopback that share one database, media folder, clock and mock model server. */
export interface Cluster {
  model: MockModelServer;
  clock: SharedClock;
  database: TestDatabase;
  /** For looking at what the servers have stored. */
  db: Database;
  mediaDir: string;
  startApi(launch?: typeof startProcess): Promise<ApiProcess>;
  startWorker(settings?: NodeJS.ProcessEnv): Promise<WorkerProcess>;
  /** Ends every process, and removes the database and the files. */
  stop(): Promise<void>;
}

export async function createCluster(sharedSettings: NodeJS.ProcessEnv): Promise<Cluster> {
  const database = await createTestDatabase();
  const db = openDatabase(database.url, 1, createLog('silent'));
  const model = await startMockModelServer();
  const folder = await mkdtemp(join(tmpdir(), 'homework-cluster-'));
  const env = {
    ...model.env,
    DATABASE_URL: database.url,
    PORT: '0',
    MEDIA_DIR: join(folder, 'media'),
    CLOCK_FILE: join(folder, 'clock'),
    JWT_SECRET: randomUUID(),
    SHUTDOWN_GRACE_SECONDS: '0',
    ...sharedSettings,
  };
  const clock = sharedClockIn(env.CLOCK_FILE);
  clock.set(new Date());
  const started: ServerProcess[] = [];

  async function start(settings: NodeJS.ProcessEnv, launch = startProcess): Promise<ServerProcess> {
    const server = launch('test/support/cluster-main.ts', { ...env, ...settings });
    started.push(server);
    await server.printed(/^Ready/m);
    return server;
  }

  return {
    model,
    clock,
    database,
    db,
    mediaDir: env.MEDIA_DIR,
    async startApi(launch) {
      const api = await start({ ROLE: 'api' }, launch);
      const codeFor = (email: string): Promise<string> => api.printed(new RegExp(`(?<=${email}: )\\d{6}`));
      return { ...api, url: await api.printed(LOOPBACK_URL), mailer: { codeFor } };
    },
    async startWorker(settings) {
      const name = `worker-${started.length}`;
      return { ...(await start({ ROLE: 'worker', MODEL_NAME: name, ...settings })), name };
    },
    async stop() {
      await Promise.all([...started.map((server) => server.kill('SIGKILL')), db.destroy()]);
      await Promise.all([database.drop(), model.close(), rm(folder, { recursive: true })]);
    },
  };
}
