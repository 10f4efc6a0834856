import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import tls, { type ConnectionOptions } from 'node:tls';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createAuthority,
  issueCertificate,
  writeCertificates,
} from '../../dev/certificate.js';
import type { Api } from '../support/api-server.js';
import { aMessage, EVENTUALLY, ownApi } from './helpers.js';

const handshake = async ({ url, ca }: Api, options?: ConnectionOptions) => {
  const { hostname, port } = new URL(url);
  const socket = tls.connect({
    host: hostname,
    port: Number(port),
    ca,
    ...options,
  });
  try {
    await once(socket, 'secureConnect');
    return {
      protocol: socket.getProtocol(),
      serial: socket.getPeerCertificate().serialNumber,
    };
  } finally {
    socket.destroy();
  }
};

describe('TLS', () => {
  it('speaks TLS 1.2 or later, even where Node would allow less', async () => {
    const usual = tls.DEFAULT_MIN_VERSION;
    tls.DEFAULT_MIN_VERSION = 'TLSv1';
    onTestFinished(() => void (tls.DEFAULT_MIN_VERSION = usual));
    const api = await ownApi();

    expect((await handshake(api)).protocol).toBe('TLSv1.3');
    expect((await handshake(api, { maxVersion: 'TLSv1.2' })).protocol).toBe(
      'TLSv1.2',
    );
    await expect(
      handshake(api, {
        minVersion: 'TLSv1',
        maxVersion: 'TLSv1.1',
        ciphers: 'DEFAULT@SECLEVEL=0',
      }),
    ).rejects.toThrow(/alert protocol version/);
  });

  it('gives plain http no answer', async () => {
    const { url } = await ownApi();
    await expect(
      supertest(url.replace('https', 'http')).get('/lines'),
    ).rejects.toThrow();
  });

  it('takes a renewed certificate without a restart', async () => {
    const api = await ownApi();
    const before = await handshake(api);
    const { certFile } = await writeCertificates(api.folder);
    const { serialNumber } = new X509Certificate(await readFile(certFile));

    expect(serialNumber).not.toBe(before.serial);
    await expect
      .poll(async () => (await handshake(api)).serial, EVENTUALLY)
      .toBe(serialNumber);
  });

  it('keeps its certificate while the new one lacks its key, and says so', async () => {
    const api = await ownApi();
    const before = await handshake(api);
    const { cert } = await issueCertificate(await createAuthority());
    await writeFile(api.env.TLS_CERT_FILE, cert);

    const isHealthy = async () =>
      (await api.agent.get('/health')).body.certificate.ok;
    await expect.poll(isHealthy, EVENTUALLY).toBe(false);
    expect(await handshake(api)).toEqual(before);
    expect(api.logs.join()).toContain(
      'TLS_KEY_FILE is not the key of TLS_CERT_FILE',
    );
  });
});

describe('headers', () => {
  it("sends HSTS, no-store and the server's time on every route, and on errors", async () => {
    const { agent } = await ownApi({ now: '2027-03-01T12:00:00Z' });
    const { paths } = (await agent.get('/openapi.json')).body;
    const routes = Object.entries({ ...paths, '/nowhere': { get: {} } });

    for (const [path, methods] of routes) {
      for (const method of Object.keys(methods as object)) {
        const { headers } = await agent[method](path.replace(/\{\w+\}/, 'A'));
        expect(headers, `${method} ${path}`).toMatchObject({
          'strict-transport-security': 'max-age=31536000; includeSubDomains',
          'cache-control': 'no-store',
          'referrer-policy': 'no-referrer',
          date: 'Mon, 01 Mar 2027 12:00:00 GMT',
        });
        expect(headers).not.toHaveProperty('set-cookie');
        expect(headers).not.toHaveProperty('etag');
      }
    }
  });
});

describe('behind TRUST_PROXY', () => {
  const behind = (TRUST_PROXY: string) =>
    ownApi({
      env: {
        TRUST_PROXY,
        TLS_CERT_FILE: '',
        TLS_KEY_FILE: '',
        RATE_LIMIT_PER_MINUTE: '2',
      },
    });

  it('refuses a request that did not arrive over https, but for /health', async () => {
    const { agent } = await behind('10.0.0.0/8, 127.0.0.1');
    await agent.get('/lines').set('X-Forwarded-Proto', 'https').expect(200);
    await agent.get('/lines').set('X-Forwarded-Proto', 'http').expect(403);
    await agent.get('/').expect(403);
    await agent.get('/openapi.json').expect(403);
    const { body } = await agent.post('/feedback').send(aMessage()).expect(403);
    expect(body.code).toBe('https_required');
    await agent.get('/health').expect(200);
  });

  it('ignores forwarded headers from anyone else', async () => {
    const { agent } = await behind('10.0.0.0/8');
    await agent.get('/lines').set('X-Forwarded-Proto', 'https').expect(403);
  });

  it('limits each rider by the address that the proxy saw', async () => {
    const { agent } = await behind('loopback');
    const from = (addresses: string) =>
      agent
        .get('/lines')
        .set({ 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': addresses });
    await from('192.0.2.1').expect(200);
    await from('192.0.2.1').expect(200);
    await from('192.0.2.99, 192.0.2.1').expect(429);
    await from('192.0.2.2').expect(200);
  });
});
