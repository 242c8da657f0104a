import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { sql } from 'kysely';
import type { Database } from '../../server/src/db/database';

/** Every row that holds the text, by table, the job queue's included. */
export async function rowsHolding(db: Database, text: string): Promise<Record<string, string[]>> {
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'pgboss')`.execute(db);

  const everyRow = tables.map(
    ({ name }) => sql`select ${name} as name, t::text as row from ${sql.raw(name)} t`,
  );
  const { rows: holding } = await sql<{ name: string; rows: string[] }>`
    select name, array_agg(row order by row) as rows from (${sql.join(everyRow, sql` union all `)}) every_row
    where strpos(row, ${text}) > 0 group by name order by name`.execute(db);
  return Object.fromEntries(holding.map(({ name, rows }) => [name, rows]));
}

export async function tablesHolding(db: Database, text: string): Promise<string[]> {
  return Object.keys(await rowsHolding(db, text));
}

/** The paths, from the media folder down, of the files whose path holds this learner's or capture's id. */
export async function filesOf(mediaDir: string, id: string): Promise<string[]> {
  const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(mediaDir, join(entry.parentPath, entry.name)))
    .filter((path) => path.includes(id))
    .sort();
}
