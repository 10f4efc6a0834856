import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startApi, type Api } from '../support/api-server.js';
import { aMessage, ownApi, ownDatabase } from './helpers.js';

describe('rate limits', () => {
  it('counts each route by itself, whatever address a client claims', async () => {
    const { agent } = await ownApi({ env: { RATE_LIMIT_PER_MINUTE: '2' } });
    await agent.get('/lines/L1').expect(200);
    await agent.get('/lines/L2').expect(404);
    const refused = await agent
      .get('/lines/L1')
      .set('X-Forwarded-For', '192.0.2.7')
      .expect(429);

    expect(refused.body.code).toBe('rate_limited');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    await agent.get('/lines').expect(200);
  });

  it("never refuses a balancer's probe", async () => {
    const { agent } = await ownApi({ env: { RATE_LIMIT_PER_MINUTE: '1' } });
    await agent.get('/health').expect(200);
    await agent.get('/health').expect(200);
  });

  it('takes 60 messages at once from one address by default, and erasure after them', async () => {
    const { url } = await ownDatabase();
    const { agent } = await ownApi({
      env: { DATABASE_URL: url, RATE_LIMIT_PER_MINUTE: '' },
    });
    const send = () => agent.post('/feedback').send(aMessage());

    await Promise.all(Array.from({ length: 60 }, () => send().expect(201)));
    await send().expect(429);
    await agent.post('/feedback/erasure').send(aMessage()).expect(200);
  });
});

describe('input limits', () => {
  let api: Api;
  beforeAll(async () => {
    api = await startApi({});
  });
  afterAll(() => api.close());

  const post = () => api.agent.post('/feedback').type('json');
  const oversized = JSON.stringify(aMessage({ padding: 'x'.repeat(102_400) }));
  const TOO_LARGE = {
    statusCode: 413,
    code: 'too_large',
    message: 'The body is over 100 kB.',
  };

  it('refuses a body over 100 kB', async () => {
    await post().send(oversized).expect(413, TOO_LARGE);
  });

  it('refuses a small body that inflates past the limit', async () => {
    await post()
      .set('Content-Encoding', 'gzip')
      .serialize((bytes) => bytes)
      .send(gzipSync(oversized))
      .expect(413, TOO_LARGE);
  });

  it('refuses a body nested too deep to validate', async () => {
    const nested = '['.repeat(40_000) + ']'.repeat(40_000);
    const { body } = await post().send(`{"message":${nested}}`).expect(400);
    expect(body.message).toBe('The body is nested over 10 levels deep.');
  });

  it('refuses a URL over 16 kB', async () => {
    await api.agent.get(`/lines?q=${'x'.repeat(17_000)}`).expect(431);
  });

  it.each(['{"id":', 'null', '[]', '7', ''])(
    'refuses the body %j',
    async (text) => {
      const { body } = await post().send(text).expect(400);
      expect(body.code).toBe('invalid_request');
    },
  );

  it('answers an unknown route in the same shape', async () => {
    await api.agent.get('/nowhere').expect(404, {
      statusCode: 404,
      code: 'not_found',
      message: 'There is no such route.',
    });
  });
});
