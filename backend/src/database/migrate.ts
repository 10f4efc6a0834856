import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../config/project-files.js';

const STATEMENT_TIMEOUT_MS = 60_000;

/** Safe when several copies of the server start at once: they take turns. */
export const applyMigrations = async (
  options: pg.ClientConfig,
): Promise<void> => {
  const client = new pg.Client({
    ...options,
    query_timeout: STATEMENT_TIMEOUT_MS,
  });
  // A lost connection also fails the query under way, which reports it.
  client.on('error', () => undefined);
  try {
    await client.connect();
    // The lock ends with the connection, so a crash cannot leave it held.
    await client.query(
      "SELECT pg_advisory_lock(hashtext('badator migrations'))",
    );
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
};
