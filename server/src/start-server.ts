import { mkdir } from 'node:fs/promises';
import type { Config } from './config';
import type { Context } from './context';
import { requireDatabase } from './db/connect';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { listenForNotices } from './db/notices';
import { buildApi } from './http/build-api';
import { startQueue } from './jobs/start-queue';
import { startWorkers } from './jobs/start-workers';
import type { Services } from './services';
import { blame } from './startup/startup-error';
import { startSweeps } from './sweep/start-sweeps';

export interface RunningServer {
  /** Undefined for a worker, which listens on no port. */
  url: string | undefined;
  context: Context;
  /** Answers the calls in progress, and finishes the running jobs or hands them back. */
  stop(): Promise<void>;
}

async function openContext(config: Config, services: Services): Promise<Context> {
  await requireDatabase(config.databaseUrl);
  await mkdir(config.mediaDir, { recursive: true }).catch(blame('MEDIA_DIR'));
  const db = openDatabase(config.databaseUrl, config.databasePoolSize, services.log);
  await migrate(db);
  const boss = await startQueue(config, services.log);
  return { ...services, config, db, boss, notices: await listenForNotices(boss) };
}

export async function startServer(config: Config, services: Services): Promise<RunningServer> {
  const { role, host, port, shutdownGraceSeconds } = config;
  const context = await openContext(config, services);
  const stopping = new AbortController();

  const api = role === 'worker' ? undefined : await buildApi(context);
  const url = await api?.listen({ host, port }).catch(blame('HOST and PORT'));
  if (role !== 'api') {
    await startWorkers(context);
    startSweeps(context, stopping.signal);
  }

  async function stop(): Promise<void> {
    stopping.abort();
    await Promise.all([context.notices.close(), api?.close()]);
    await context.boss.stop({ graceful: shutdownGraceSeconds > 0, timeout: shutdownGraceSeconds * 1000 });
    await context.db.destroy();
  }
  return { url, context, stop };
}
