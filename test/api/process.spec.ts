import { once } from 'node:events';
import { request } from 'node:https';
import { connect } from 'node:net';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { spawnServer } from '../support/api-server-process.js';
import { aMessage, EVENTUALLY, ownApi, ownDatabase } from './helpers.js';

const NOT_PEM = fileURLToPath(import.meta.url);

describe('the built server', () => {
  it.each([
    [
      { env: { TLS_CERT_FILE: '', TLS_KEY_FILE: '' } },
      /TLS_CERT_FILE is not set.*TRUST_PROXY/,
    ],
    [{ env: { TLS_KEY_FILE: NOT_PEM } }, /TLS_KEY_FILE cannot be read as PEM/],
    [
      { env: { DATABASE_URL: 'postgresql://me:secret@localhost:port/x' } },
      /DATABASE_URL/,
    ],
    [
      { owner: { retentionDays: undefined } },
      /OWNER_FILE[^]*line 1: retentionDays must be/,
    ],
  ])('does not start with %j, and says why', async (inputs, reason) => {
    const { code, output } = await (await spawnServer(inputs)).exited;
    expect(code).toBe(1);
    expect(output).toMatch(reason);
    expect(output).not.toMatch(/secret|\n +at /);
  });

  it('does not start on a port that is taken', async () => {
    const PORT = new URL((await ownApi()).url).port;
    const { code, output } = await (
      await spawnServer({ env: { PORT } })
    ).exited;
    expect(code).toBe(1);
    expect(output).toMatch(/PORT cannot be used.*EADDRINUSE/);
  });

  // Windows has no SIGTERM to catch.
  it.skipIf(process.platform === 'win32')(
    'answers the requests in flight at SIGTERM, and does not wait for a silent client',
    async () => {
      const database = await ownDatabase();
      const server = await spawnServer({ env: { DATABASE_URL: database.url } });
      const { url, agent } = await server.listening();
      const silent = connect(Number(new URL(url).port), '127.0.0.1');
      await once(silent, 'connect');
      const inFlight = request(`${url}/feedback`, {
        ca: server.ca,
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
      });
      await once(inFlight, 'continue');

      server.child.kill('SIGTERM');
      const nextRequest = () =>
        agent.get('/lines').then(() => 'served', String);
      await expect.poll(nextRequest, EVENTUALLY).toContain('ECONNREFUSED');
      const [response] = await once(
        inFlight.end(JSON.stringify(aMessage())),
        'response',
      );

      expect(response.statusCode).toBe(201);
      expect(await database.query('SELECT id FROM feedback')).toHaveLength(1);
      expect((await server.exited).code).toBe(0);
    },
  );
});
