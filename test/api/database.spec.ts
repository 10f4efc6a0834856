import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { connectionOptions } from '../../backend/src/database/connection-options.js';
import { applyMigrations } from '../../backend/src/database/migrate.js';
import { createAuthority, issueCertificate } from '../../dev/certificate.js';
import { startRelay } from '../support/database-relay.js';
import { aMessage, EVENTUALLY, ownApi, ownDatabase } from './helpers.js';

const behindRelay = async (state: 'up' | 'away') => {
  const database = await ownDatabase();
  const relay = await startRelay(database.url);
  relay.become(state);
  const { agent } = await ownApi({ env: { DATABASE_URL: relay.url } });
  return {
    database,
    relay,
    agent,
    send: (message = aMessage()) => agent.post('/feedback').send(message),
    isHealthy: async () =>
      (await agent.get('/health').expect(200)).body.database.ok,
  };
};

describe('PostgreSQL', () => {
  it.each(['away', 'hung'] as const)(
    'costs only feedback while it is %s, and comes back by itself',
    async (state) => {
      const { database, relay, agent, send, isHealthy } =
        await behindRelay('up');
      await send().expect(201);

      relay.become(state);
      const message = aMessage();
      const [{ body }] = await Promise.all([
        send(message).expect(503),
        agent.post('/feedback/erasure').send(message).expect(503),
        agent.get('/lines').expect(200),
      ]);
      expect(body.code).toBe('feedback_unavailable');
      expect(await isHealthy()).toBe(false);

      relay.become('up');
      await expect.poll(isHealthy, EVENTUALLY).toBe(true);
      await send(message).expect(201);
      expect(await database.query('SELECT id FROM feedback')).toHaveLength(2);
    },
  );

  it('may be away at start: the migrations follow when it arrives', async () => {
    const { database, relay, agent, send } = await behindRelay('away');
    const tables = () =>
      database.query("SELECT 1 FROM pg_tables WHERE tablename = 'feedback'");
    await agent.get('/lines').expect(200);
    await send().expect(503);
    expect(await tables()).toHaveLength(0);

    relay.become('up');
    await expect.poll(tables, EVENTUALLY).toHaveLength(1);
    await send().expect(201);
  });

  it('is migrated again when it comes back empty', async () => {
    const { database, relay, send } = await behindRelay('up');
    await send().expect(201);
    relay.become('away');
    await send().expect(503);
    await database.query(
      'DROP SCHEMA public, drizzle CASCADE; CREATE SCHEMA public',
    );

    relay.become('up');
    await send().expect(201);
  });

  it('is migrated once when several copies start together', async () => {
    const database = await ownDatabase();
    await Promise.all(
      Array.from({ length: 6 }, () =>
        applyMigrations(connectionOptions(database.url)),
      ),
    );
    const runs = await database.query(
      'SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash',
    );
    expect(runs).toEqual([{ count: 1 }]);
  });
});

describe('TLS to a database off this machine', () => {
  // Only a name to verify: every connection goes to the relay, on loopback.
  const REMOTE = '10.0.0.5';

  const connect = async (certifiedHost: string, isTrusted: boolean) => {
    const authority = await createAuthority();
    const { url } = await ownDatabase();
    const relay = await startRelay(
      url,
      await issueCertificate(authority, [certifiedHost]),
    );
    const { ssl } = connectionOptions(
      `postgresql://${REMOTE}/x?sslmode=no-verify`,
    );
    const client = new pg.Client({
      ...connectionOptions(relay.url),
      ssl: { ...(ssl as object), ca: isTrusted ? authority.cert : undefined },
    });
    await client.connect();
    await client.end();
    return 'connected';
  };

  it('accepts a trusted certificate for that host', async () => {
    expect(await connect(REMOTE, true)).toBe('connected');
  });

  it('refuses a certificate from an unknown authority', async () => {
    await expect(connect(REMOTE, false)).rejects.toThrow(/unable to verify/);
  });

  it("refuses another host's certificate", async () => {
    await expect(connect('localhost', true)).rejects.toThrow(/does not match/);
  });
});
