import assert from 'node:assert';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PgBoss } from 'pg-boss';
import { DEV_DEFAULTS } from '../../dev/server/defaults';
import { STAND_INS } from '../../dev/server/stand-ins';
import type { Config } from '../../server/src/config';
import type { Database } from '../../server/src/db/database';
import { createLog } from '../../server/src/log';
import type { StudyModel } from '../../server/src/model/study-model';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../../server/src/rate-limits/default-rate-limits';
import type { Services } from '../../server/src/services';
import { startServer } from '../../server/src/start-server';
import { configFrom, readSettings, ServerSettings } from '../../server/src/startup/settings';
import { sweepFiles } from '../../server/src/sweep/sweep-files';
import { sweepRecords } from '../../server/src/sweep/sweep-records';
import { createCannedStudyModel } from './canned-study-model';
import { createMovableClock, type MovableClock } from './movable-clock';
import { createRecordingMailer, type RecordingMailer } from './recording-mailer';
import { createTestDatabase, type TestDatabase } from './test-database';

export interface TestServerOverrides extends Partial<Omit<Services, 'clock' | 'mailer'>> {
  config?: Partial<Omit<Config, 'databaseUrl' | 'mediaDir' | 'rateLimits'>>;
  rateLimits?: Partial<RateLimits>;
}

export interface TestServer {
  url: string;
  config: Config;
  clock: MovableClock;
  mailer: RecordingMailer;
  /** The server looks its methods up at each call, so a test may replace one. */
  model: StudyModel;
  db: Database;
  boss: PgBoss;
  database: TestDatabase;
  /** Runs the periodic sweeps now. */
  sweep(): Promise<void>;
  /** Also drops the database and the media folder. */
  stop(): Promise<void>;
}

// A small pool, so that test files side by side fit PostgreSQL's default of 100 connections.
const TEST_SETTINGS = { PORT: '0', DATABASE_POOL_SIZE: '4', SHUTDOWN_GRACE_SECONDS: '0' };

/** The real server on a free loopback port, with a database and a media folder of its own. */
export async function startTestServer(overrides: TestServerOverrides = {}): Promise<TestServer> {
  const { config: configOverrides, rateLimits, ...serviceOverrides } = overrides;
  const database = await createTestDatabase();
  const config: Config = {
    ...configFrom(readSettings(ServerSettings, TEST_SETTINGS, DEV_DEFAULTS)),
    ...configOverrides,
    databaseUrl: database.url,
    mediaDir: await mkdtemp(join(tmpdir(), 'homework-media-')),
    rateLimits: { ...DEFAULT_RATE_LIMITS, ...rateLimits },
  };
  const clock = createMovableClock();
  const mailer = createRecordingMailer();
  const services = { ...STAND_INS, clock, mailer, log: createLog('error'), model: createCannedStudyModel() };
  const { url, context, stop } = await startServer(config, { ...services, ...serviceOverrides });
  assert(url, 'A test server needs its API');

  return {
    url,
    config,
    clock,
    mailer,
    model: context.model,
    db: context.db,
    boss: context.boss,
    database,
    async sweep() {
      await sweepRecords(context);
      await sweepFiles(context);
    },
    async stop() {
      await stop();
      await database.drop();
      await rm(config.mediaDir, { recursive: true, force: true });
    },
  };
}
