import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';
import { eventually } from '../../support/server-for-file';
import { cluster } from './servers';

/** Stops each transaction at the point where it would write to the table. Reading goes on. */
export async function holdWritesTo(table) {
  // A scenario may cut this connection along with the servers'.
  const holder = new Client(cluster.database.url).on('error', noop);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; lock table ${table} in share mode`);

  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return {
    /** Counts the transactions that are held, and those that queue behind them. */
    untilWaiting: (count) =>
      eventually(async () =>
        expect((await waiting.execute(cluster.db)).rows.length).toBeGreaterThanOrEqual(count),
      ),
    release: () => holder.query('commit'),
  };
}
