import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { withDeadline } from '../common/deadline.js';
import { InputError, reasonOf } from '../common/errors.js';
import { connectionOptions } from './connection-options.js';
import { applyMigrations } from './migrate.js';

/** Half the app's timeout, so that it hears a 503 and keeps the message. */
const DEADLINE_MS = 5000;
const CLOSE_DEADLINE_MS = 1000;
/** SQLSTATE classes about the connection, the login or the schema. Others may quote a value. */
const QUOTES_NO_VALUE = /^(08|25|28|3D|3F|42|53|55|57)/;

type Work<T> = (orm: NodePgDatabase) => PromiseLike<T>;

/** Holds nothing of the query. Drizzle's own errors carry its parameters. */
export class DatabaseFailure extends InputError {
  constructor(error: unknown) {
    const inner = (error instanceof Error && error.cause) || error;
    const reason =
      inner instanceof pg.DatabaseError &&
      !QUOTES_NO_VALUE.test(inner.code ?? '')
        ? `SQLSTATE ${inner.code}`
        : reasonOf(inner);
    super(`PostgreSQL at DATABASE_URL cannot be used: ${reason}`);
  }
}

/** PostgreSQL, which may be away at any time, at start too. */
export class Database {
  private readonly options: pg.ClientConfig;
  private readonly pool: pg.Pool;
  private readonly orm: NodePgDatabase;
  private migrated?: Promise<void>;

  constructor(
    url: string,
    private readonly deadlineMs = DEADLINE_MS,
  ) {
    this.options = {
      ...connectionOptions(url),
      connectionTimeoutMillis: DEADLINE_MS,
      query_timeout: deadlineMs,
    };
    this.pool = new pg.Pool(this.options);
    // The pool drops an idle connection that breaks. Unheard, that would end the process.
    this.pool.on('error', () => undefined);
    this.orm = drizzle(this.pool);
  }

  /** Runs `work` on the migrated database, or throws a `DatabaseFailure`. */
  async run<T>(work: Work<T>, deadlineMs = this.deadlineMs): Promise<T> {
    try {
      return await withDeadline(this.afterMigrating(work), deadlineMs);
    } catch (error) {
      throw new DatabaseFailure(error);
    }
  }

  async close(): Promise<void> {
    await withDeadline(this.pool.end(), CLOSE_DEADLINE_MS).catch(
      () => undefined,
    );
  }

  private async afterMigrating<T>(work: Work<T>): Promise<T> {
    try {
      await (this.migrated ??= applyMigrations(this.options));
      return await work(this.orm);
    } catch (error) {
      // What comes back may be a new database, or one restored from an old backup.
      this.migrated = undefined;
      throw error;
    }
  }
}
