import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { MODEL_QUEUE } from './model-job';

export async function startQueue({ databaseUrl, role }: Config, log: Logger): Promise<PgBoss> {
  const isWorker = role !== 'api';
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: isWorker ? 3 : 1,
    schedule: false,
    useListenNotify: isWorker,
    supervise: isWorker,
    superviseIntervalSeconds: 2,
    monitorIntervalSeconds: 2,
  });
  boss.on('error', (err) => log.warn({ err }, 'The job queue reported an error'));
  await boss.start();
  await boss.createQueue(MODEL_QUEUE, {
    notify: true,
    // A killed worker's job goes to another once its heartbeat is this old.
    heartbeatSeconds: 10,
    expireInSeconds: 3600,
    // Workers give a job up well before this, so that its learner is told and refunded.
    retryLimit: 20,
    deleteAfterSeconds: 3600,
  });
  return boss;
}
