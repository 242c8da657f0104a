import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export function openDatabase(url: string, poolSize: number, log: Logger): Database {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: url,
    // Idle connections stay open, as opening one would add to a learner's wait.
    min: poolSize,
    max: poolSize,
    types: parsers,
    connectionTimeoutMillis: 10_000,
    // Frees a learner's lock when the process that holds it has stalled.
    idle_in_transaction_session_timeout: 15_000,
  });
  // Without these listeners a lost connection, idle or in use, would end the process.
  const logLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
