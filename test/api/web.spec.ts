import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startApi, type Api } from '../support/api-server.js';
import { ownApi } from './helpers.js';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE = `/_expo/static/js/web/index-${HASH}.js`;
const PAGE = '<!doctype html><title>Badator</title>';
const FILES = {
  '/index.html': PAGE,
  '/favicon.ico': 'icon',
  [BUNDLE]: 'start();'.repeat(1000),
  '/../outside.txt': 'not for the web',
};

describe('the web app', () => {
  let folder: string;
  let api: Api;
  beforeAll(async () => {
    // A leading dot, as in a clone under ~/.local, must not hide the files.
    folder = await mkdtemp(join(tmpdir(), '.badator-web-'));
    const webAppFolder = join(folder, 'dist');
    for (const [name, text] of Object.entries(FILES)) {
      await mkdir(dirname(join(webAppFolder, name)), { recursive: true });
      await writeFile(join(webAppFolder, name), text);
    }
    api = await startApi({ webAppFolder });
  });
  afterAll(async () => {
    await api.close();
    await rm(folder, { recursive: true });
  });

  it.each(['/', '/?stop=300', '/app', '/app/', '/app/stops/a.b%2Fc'])(
    'opens at %s, never from a stale cache',
    async (path) => {
      await api.agent
        .get(path)
        .expect('Content-Type', /html/)
        .expect('Cache-Control', 'no-cache')
        .expect(200, PAGE);
    },
  );

  it.each(['br', 'gzip'])(
    'sends a bundle as %s, to be kept for a year',
    async (encoding) => {
      await api.agent
        .get(BUNDLE)
        .set('Accept-Encoding', encoding)
        .expect('Content-Encoding', encoding)
        .expect('Content-Type', /javascript/)
        .expect('Vary', /Accept-Encoding/)
        .expect('Cache-Control', 'public, max-age=31536000, immutable')
        .expect(200, FILES[BUNDLE]);
    },
  );

  it('sends a bundle as it is to a client that takes no compression', async () => {
    const { headers } = await api.agent
      .get(BUNDLE)
      .set('Accept-Encoding', 'identity')
      .expect(200, FILES[BUNDLE]);
    expect(headers).not.toHaveProperty('content-encoding');
  });

  it.each([{ Range: 'bytes=900-' }, { 'If-Match': '"other"' }])(
    'refuses %j as JSON',
    async (headers) => {
      const { body } = await api.agent
        .get('/favicon.ico')
        .set(headers)
        .expect('Cache-Control', 'no-store');
      expect(body.code).toBe('invalid_request');
      await api.agent.get('/').set(headers).expect(400);
    },
  );

  it('has a file with no hash in its name checked each time', async () => {
    const { headers } = await api.agent
      .get('/favicon.ico')
      .expect('Cache-Control', 'no-cache');
    await api.agent
      .get('/favicon.ico')
      .set('If-None-Match', headers.etag)
      .expect(304);
  });

  it.each([
    '/_expo/gone.js',
    '/application',
    '/outside.txt',
    '/_expo/..%2F..%2Foutside.txt',
  ])('has nothing at %s', async (path) => {
    const { body } = await api.agent
      .get(path)
      .expect('Cache-Control', 'no-store')
      .expect(404);
    expect(body.code).toBe('not_found');
  });

  it('may reach no origin but its own', async () => {
    const { headers } = await api.agent.get('/');
    expect(headers['content-security-policy'].split(';')).toEqual([
      "default-src 'self'",
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data:",
      "object-src 'none'",
      "base-uri 'none'",
      "form-action 'self'",
      "frame-ancestors 'none'",
    ]);
    expect(headers['permissions-policy']).toBe(
      'camera=(self), geolocation=(self), microphone=()',
    );
  });
});

describe('/.well-known', () => {
  const APPLE = '/.well-known/apple-app-site-association';
  const ANDROID = '/.well-known/assetlinks.json';

  it('has no files until the owner names the apps', async () => {
    const { agent } = await ownApi();
    await agent.get(APPLE).expect(404);
    await agent.get(ANDROID).expect(404);
  });

  it.each(['ABCDE12345.app.badator', 'ABCDE12345'])(
    'gives sticker links to the iOS app %s',
    async (IOS_APP_ID) => {
      const { agent } = await ownApi({ env: { IOS_APP_ID } });
      const { body } = await agent
        .get(APPLE)
        .expect('Content-Type', /^application\/json/);
      expect(body.applinks.details).toEqual([
        {
          appIDs: ['ABCDE12345.app.badator'],
          components: [{ '/': '/', '?': { stop: '?*' } }],
        },
      ]);
    },
  );

  it('lists each Android fingerprint as Android wants it, however it was pasted', async () => {
    const withColons = (byte: string) => Array(32).fill(byte).join(':');
    const { agent } = await ownApi({
      env: { ANDROID_CERT_SHA256: `${withColons('1F')}, ${'ab'.repeat(32)}` },
    });
    await agent.get(ANDROID).expect(200, [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.badator',
          sha256_cert_fingerprints: [withColons('1F'), withColons('AB')],
        },
      },
    ]);
  });
});
