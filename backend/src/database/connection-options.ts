import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import type { ConnectionOptions } from 'node:tls';
import type { ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { InputError, reasonOf } from '../common/errors.js';
import { isLoopback } from '../common/loopback.js';

const DEFAULT_PORT = 5432;
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** The socket comes first, as in psql: there the current user needs no password. */
const localServer = (port: number): string =>
  SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`)) ??
  'localhost';

/** Keeps the URL's certificates, and nothing that would weaken the check. */
const verifiedTls = (
  host: string,
  { ssl }: ClientConfig,
): ConnectionOptions => {
  const { ca, cert, key } = typeof ssl === 'object' ? ssl : {};
  return {
    host,
    ca,
    cert,
    key,
    rejectUnauthorized: true,
    minVersion: 'TLSv1.2',
  };
};

const parseUrl = (url: string): ClientConfig => {
  try {
    return parseIntoClientConfig(url);
  } catch (error) {
    throw new InputError(`DATABASE_URL cannot be used: ${reasonOf(error)}`);
  }
};

/** Off this machine the connection is verified TLS, whatever the URL's `sslmode` says. */
export const connectionOptions = (url: string): ClientConfig => {
  // The driver would let a nested connection string override all of this.
  const { connectionString, ...given } = parseUrl(url);
  const { PGHOST, PGPORT, PGUSER } = process.env;
  const port = given.port ?? Number(PGPORT || DEFAULT_PORT);
  const host = given.host || PGHOST || localServer(port);
  const isLocal = host.startsWith('/') || isLoopback(host);
  return {
    ...given,
    host,
    port,
    user: given.user || PGUSER || userInfo().username,
    ssl: isLocal ? given.ssl : verifiedTls(host, given),
  };
};
