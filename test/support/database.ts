import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { loadEnvFile } from '../../backend/src/config/env-file.js';
import { connectionOptions } from '../../backend/src/database/connection-options.js';

/** The database `name` on the server at DATABASE_URL, or on the local one. */
export const databaseUrl = (name: string) => {
  const env = { ...process.env };
  loadEnvFile(env);
  const server = env.DATABASE_URL || 'postgresql://';
  return server.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
};

const query = async (url: string, sql: string, values?: unknown[]) => {
  const client = new pg.Client(connectionOptions(url));
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

/** An empty database of the test's own. The server migrates it. */
export const createDatabase = async () => {
  const name = `badator_test_${randomUUID().replaceAll('-', '')}`;
  const url = databaseUrl(name);
  await query(
    databaseUrl('postgres'),
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
  return {
    url,
    /** Gives the rows. */
    query: (sql: string, values?: unknown[]) => query(url, sql, values),
    drop: async () => {
      await query(
        databaseUrl('postgres'),
        `DROP DATABASE ${name} WITH (FORCE)`,
      );
    },
  };
};

export type TestDatabase = Awaited<ReturnType<typeof createDatabase>>;
