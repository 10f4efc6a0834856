import { randomUUID } from 'node:crypto';
import { databaseUrl, ensureDatabase, query } from '../../dev/database.js';

export const MISSING_DATABASE_URL = databaseUrl('badator_test_never_created');

/** An empty database of the test's own. The server migrates it. */
export const createDatabase = async () => {
  const name = `badator_test_${randomUUID().replaceAll('-', '')}`;
  const url = databaseUrl(name);
  await ensureDatabase(name);
  return {
    url,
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
