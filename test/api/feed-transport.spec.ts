import { zipSync } from 'fflate';
import { once } from 'node:events';
import http, { type RequestListener } from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAuthority, issueCertificate } from '../../dev/certificate.js';
import { spawnServer } from '../support/api-server-process.js';
import { FeedBuilder } from '../support/feed-builder.js';
import { tempFile } from '../support/temp-file.js';

const authority = await createAuthority();
const certificate = await issueCertificate(authority);

const sendFeed: RequestListener = (_request, response) =>
  response.end(zipSync(new FeedBuilder().trip('A 08:00, B 08:10').files()));

const publish = async (scheme: 'http' | 'https', answer: RequestListener) => {
  const server =
    scheme === 'https'
      ? https.createServer(certificate, answer)
      : http.createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `${scheme}://127.0.0.1:${(server.address() as AddressInfo).port}/gtfs.zip`;
};

const serverOn = (GTFS_SOURCE: string, isTrusted = true) =>
  spawnServer({
    env: {
      GTFS_SOURCE,
      NODE_EXTRA_CA_CERTS: isTrusted ? tempFile('ca.pem', authority.cert) : '',
    },
  });

describe('the hop from the server to a feed', () => {
  it('reads a feed over verified https', async () => {
    const server = await serverOn(await publish('https', sendFeed));
    const { agent } = await server.listening();
    expect((await agent.get('/lines')).body).toMatchObject([{ id: 'L1' }]);
  });

  it('refuses a feed with a bad certificate', async () => {
    const server = await serverOn(await publish('https', sendFeed), false);
    await expect(server.listening()).rejects.toThrow('unable to verify');
  });

  it('follows no redirect down to http', async () => {
    const plain = vi.fn(sendFeed);
    const location = await publish('http', plain);
    const server = await serverOn(
      await publish('https', (_request, response) =>
        response.writeHead(302, { location }).end(),
      ),
    );
    await expect(server.listening()).rejects.toThrow(
      'redirects from https down to http',
    );
    expect(plain).not.toHaveBeenCalled();
  });
});
