import { once } from 'node:events';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkServerIdentity, connect, createServer } from 'node:tls';

import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createAuthority,
  issueCertificate,
  writeCertificates,
} from './certificate.js';

/** Shakes hands on loopback with a server that claims to be `host`. */
const shakeHandsWith = async (host) => {
  const authority = await createAuthority();
  const server = createServer(await issueCertificate(authority, [host]));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const socket = connect({
    host: '127.0.0.1',
    port: server.address().port,
    ca: authority.cert,
    checkServerIdentity: (_, cert) => checkServerIdentity(host, cert),
  });
  try {
    await once(socket, 'secureConnect');
    return socket.authorized;
  } finally {
    socket.destroy();
    server.close();
  }
};

const newFolder = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'badator-certificate-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
};

describe('the local authority', () => {
  it.each(['localhost', '127.0.0.1', '192.168.1.20', '10.0.2.2', '172.20.1.1'])(
    'vouches for %s',
    async (host) => {
      expect(await shakeHandsWith(host)).toBe(true);
    },
  );

  it.each(['bank.example', '203.0.113.7'])(
    'cannot vouch for %s',
    async (host) => {
      await expect(shakeHandsWith(host)).rejects.toThrow(/permitted subtree/);
    },
  );

  it('is kept from one start to the next, while the server’s certificate is new', async () => {
    const folder = await newFolder();
    const first = await writeCertificates(folder);
    const firstServer = await readFile(first.certFile, 'utf8');
    const second = await writeCertificates(folder);

    expect(second.ca).toBe(first.ca);
    expect(await readFile(second.certFile, 'utf8')).not.toBe(firstServer);
  });

  it.skipIf(process.platform === 'win32')(
    'has keys that only the user can read',
    async () => {
      const folder = await newFolder();
      await writeCertificates(folder);

      for (const name of ['ca.key', 'server.key']) {
        expect((await stat(join(folder, name))).mode & 0o777).toBe(0o600);
      }
    },
  );
});
