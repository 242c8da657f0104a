import { DatabaseError, escapeIdentifier } from 'pg';
import { requireDatabase, withConnection } from '../../server/src/db/connect';
import { blame } from '../../server/src/startup/startup-error';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same PostgreSQL. */
export function siblingDatabaseUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

export async function createDatabase(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await withConnection(siblingDatabaseUrl(url, 'postgres'), (client) =>
    client.query(`create database ${escapeIdentifier(name)}`).catch(blame('the role in DATABASE_URL')),
  );
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await requireDatabase(url).catch((error: Error) => {
    const isMissing = error.cause instanceof DatabaseError && error.cause.code === NO_SUCH_DATABASE;
    if (!isMissing) throw error;
    return createDatabase(url);
  });
}
