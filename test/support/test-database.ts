import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { createDatabase, siblingDatabaseUrl } from '../../dev/server/create-database';
import { DEV_DEFAULTS } from '../../dev/server/defaults';
import { withConnection } from '../../server/src/db/connect';

// Tests take this one setting from `.env`, and so never reach a real model or mail server.
const dotEnv = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
const databaseUrl = process.env.DATABASE_URL || dotEnv.DATABASE_URL || DEV_DEFAULTS.DATABASE_URL;

/** Tests make databases of their own beside the one in `DATABASE_URL`, and never touch that one. */
export const MAINTENANCE_URL = siblingDatabaseUrl(databaseUrl, 'postgres');

export interface TestDatabase {
  url: string;
  /** Ends every connection to it, as a restart of PostgreSQL would. */
  cutConnections(): Promise<void>;
  drop(): Promise<void>;
}

async function maintain(statement: string): Promise<void> {
  await withConnection(MAINTENANCE_URL, (client) => client.query(statement));
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `homework_test_${randomUUID().replaceAll('-', '')}`;
  const url = siblingDatabaseUrl(databaseUrl, name);
  await createDatabase(url);

  const cutConnections = (): Promise<void> =>
    maintain(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = '${name}' and usename = current_user`);

  return {
    url,
    cutConnections,
    async drop() {
      await cutConnections();
      await maintain(`drop database if exists ${name}`);
    },
  };
}
