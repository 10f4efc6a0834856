import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { tempFile } from '../../../test/support/temp-file.js';
import { MEGABYTE, Source } from './source.js';

const LIMITS = { maxBytes: MEGABYTE };
const OVERSIZED = Buffer.alloc(MEGABYTE + 1);

const served = async (answer: RequestListener, timeoutMs?: number) => {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return new Source(`http://127.0.0.1:${port}/feed?key=secret`, {
    ...LIMITS,
    timeoutMs,
  });
};

const text = async (source: Source) =>
  (await source.read())?.toString() ?? null;

describe('a local source', () => {
  it('is read again only when it has changed', async () => {
    const path = tempFile('feed', 'one');
    const source = new Source(path, LIMITS);
    expect([await text(source), await text(source)]).toEqual(['one', null]);
    writeFileSync(path, 'three');
    expect(await text(source)).toBe('three');
  });

  it('sees a change to a file inside a folder', async () => {
    const file = tempFile('stops.txt', 'one');
    const source = new Source(dirname(file), LIMITS);
    const look = () => source.withPath(async (path) => path);
    expect([await look(), await look()]).toEqual([dirname(file), null]);
    writeFileSync(file, 'three');
    expect(await look()).toBe(dirname(file));
  });

  it('is refused past its limit', async () => {
    const source = new Source(tempFile('feed', OVERSIZED), LIMITS);
    await expect(source.read()).rejects.toThrow('over the limit of 1 MB');
  });
});

describe('a remote source', () => {
  it.each([
    ['etag', 'if-none-match', '"v1"'],
    ['last-modified', 'if-modified-since', 'Mon, 01 Mar 2021 12:00:00 GMT'],
  ])(
    'is not downloaded again while its %s holds',
    async (header, condition, value) => {
      let downloads = 0;
      const source = await served((request, response) => {
        if (request.headers[condition] === value) response.writeHead(304).end();
        else response.setHeader(header, value).end(String(++downloads));
      });
      expect([await text(source), await text(source)]).toEqual(['1', null]);
    },
  );

  it('is unchanged when the same bytes come again, but not after a failure', async () => {
    const statuses = [200, 200, 502, 200];
    const source = await served((_request, response) =>
      response.writeHead(statuses.shift()!).end('one'),
    );
    expect([await text(source), await text(source)]).toEqual(['one', null]);
    await expect(source.read()).rejects.toThrow(
      /\/feed cannot be read: it answered HTTP 502$/,
    );
    expect(await text(source)).toBe('one');
  });

  it('follows a redirect into a file that is removed after use', async () => {
    const source = await served((request, response) => {
      if (request.url === '/moved') response.end('one');
      else response.writeHead(302, { location: '/moved' }).end();
    });
    const [path, content] = (await source.withPath(async (file) => [
      file,
      readFileSync(file, 'utf8'),
    ]))!;
    expect(content).toBe('one');
    expect(existsSync(dirname(path))).toBe(false);
  });

  it.each<[string, RequestListener]>([
    [
      'over the limit of 1 MB',
      (_, response) =>
        response.writeHead(200, { 'content-length': 1e10 }).write('x'),
    ],
    [
      'over the limit of 1 MB',
      (_, response) =>
        response.setHeader('content-encoding', 'gzip').end(gzipSync(OVERSIZED)),
    ],
    [
      'redirects more than 5 times',
      (_, response) => response.writeHead(307, { location: '/' }).end(),
    ],
    [
      'not https',
      (_, response) => response.writeHead(302, { location: 'data:,one' }).end(),
    ],
  ])('is refused with "%s" (%#)', async (reason, answer) => {
    await expect((await served(answer)).read()).rejects.toThrow(reason);
  });

  it.each<[string, RequestListener]>([
    ['before its headers', () => undefined],
    ['in its body', (_, response) => response.write('x')],
  ])('is given up when it hangs %s', async (_when, answer) => {
    await expect((await served(answer, 100)).read()).rejects.toThrow(
      'took more than 0.1 s',
    );
  });

  it('can be cancelled', async () => {
    const source: Source = await served(() => source.cancel());
    await expect(source.read()).rejects.toThrow('cancelled');
  });
});
