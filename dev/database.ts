import { loadEnvFile } from '@badator/backend/config/env-file';
import { connectionOptions } from '@badator/backend/database/connection-options';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

/** The database `name` on the server at DATABASE_URL, or on the local one. */
export const databaseUrl = (name: string): string => {
  const env = { ...process.env };
  loadEnvFile(env);
  const server = env.DATABASE_URL || 'postgresql://';
  return server.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
};

/** Runs one statement on a connection of its own, and gives the rows. */
export const query = async (
  url: string,
  sql: string,
  values?: unknown[],
): Promise<pg.QueryResultRow[]> => {
  const client = new pg.Client({
    ...connectionOptions(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

/** Creates the database unless it is there. The backend migrates it. */
export const ensureDatabase = async (name: string): Promise<void> => {
  const server = databaseUrl('postgres');
  const existing = 'SELECT 1 FROM pg_database WHERE datname = $1';
  if ((await query(server, existing, [name])).length > 0) return;
  await query(
    server,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
};
