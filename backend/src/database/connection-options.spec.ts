import { userInfo } from 'node:os';
import pg from 'pg';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { tempFile } from '../../../test/support/temp-file.js';
import { connectionOptions } from './connection-options.js';

/** What the driver itself makes of the options. It connects to nothing. */
const driverFor = (url: string) => new pg.Client(connectionOptions(url));

const VERIFIED = {
  host: 'db.example.org',
  rejectUnauthorized: true,
  minVersion: 'TLSv1.2',
};

describe('connectionOptions', () => {
  beforeEach(() => {
    for (const name of ['PGHOST', 'PGUSER', 'PGSSLMODE'])
      vi.stubEnv(name, undefined);
  });
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    'db.example.org/x',
    'db.example.org/x?sslmode=disable',
    'db.example.org/x?sslmode=no-verify',
    'db.example.org/x?ssl=0',
    'db.example.org/x?uselibpqcompat=true&sslmode=require',
    'db.example.org/x?connectionString=postgresql://db.example.org/x?ssl=0',
    'localhost/x?host=db.example.org',
  ])('verifies TLS off this machine, whatever the URL says: %s', (rest) => {
    expect(driverFor(`postgresql://${rest}`).ssl).toEqual(VERIFIED);
  });

  it('verifies TLS to a host that PGHOST names', () => {
    vi.stubEnv('PGHOST', 'db.example.org');
    vi.stubEnv('PGSSLMODE', 'disable');
    expect(driverFor('postgresql:///x').ssl).toEqual(VERIFIED);
  });

  it("trusts the owner's own authority, and still checks the host's name", () => {
    const file = encodeURIComponent(tempFile('ca.pem', 'PEM'));
    const url = `postgresql://db.example.org/x?uselibpqcompat=true&sslmode=verify-ca&sslrootcert=${file}`;
    expect(driverFor(url).ssl).toEqual({ ...VERIFIED, ca: 'PEM' });
  });

  it.each([
    'localhost/x',
    '127.0.0.1/x',
    '[::1]/x',
    'me@/x?host=/run/postgresql',
  ])('needs no TLS for %s', (rest) => {
    expect(driverFor(`postgresql://${rest}`).ssl).toBe(false);
  });

  it('takes no user or host as the current user on the local server', () => {
    expect(connectionOptions('postgresql:///x')).toMatchObject({
      user: userInfo().username,
      host: expect.stringMatching(/^(\/|localhost$)/),
      database: 'x',
    });
  });
});
