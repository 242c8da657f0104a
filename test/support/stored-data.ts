import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { sql } from 'kysely';
import type { Database } from '../../server/src/db/database';

/** The tables, the job queue's included, in which any row holds the text. */
export async function tablesHolding(db: Database, text: string): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'pgboss')`.execute(db);

  const holding = [];
  for (const { name } of tables) {
    const { rows } = await sql`select from ${sql.raw(name)} t where strpos(t::text, ${text}) > 0`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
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
