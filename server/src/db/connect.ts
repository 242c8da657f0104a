import { Client } from 'pg';
import { StartupError } from '../startup/startup-error';

async function connect(url: string): Promise<Client> {
  try {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (cause) {
    // Where a host has several addresses, the error has a code and no message.
    const { message, code }: NodeJS.ErrnoException = Object(cause);
    const advice = 'Check that it runs and that DATABASE_URL is right.';
    throw new StartupError(`Cannot reach PostgreSQL (${message || code}). ${advice}`, { cause });
  }
}

/** Lends a connection of its own, for work that comes before the server starts. */
export async function withConnection<Result>(
  url: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = await connect(url);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function requireDatabase(url: string): Promise<void> {
  await withConnection(url, (client) => client.query('select 1'));
}
