import { Body, Controller, Module, Post } from '@nestjs/common';
import { describe, expect, it } from 'vitest';
import { spawnServer } from '../support/api-server-process.js';
import { at } from '../support/feed-builder.js';
import { smallNetwork } from './good-requests.js';
import { aMessage, EVENTUALLY, ownApi, ownDatabase } from './helpers.js';

const MARKER = 'zq7marker';
const HERE = {
  id: 'here',
  label: MARKER,
  kind: 'coords',
  lat: 43.2517,
  lon: -2.8973,
};
const TRACES = /zq7marker|43\.2517|2\.8973|192\.0\.2\.77/i;

const markedMessage = () =>
  aMessage({
    message: `${MARKER} wrote this`,
    consent: true,
    replyEmail: `${MARKER}@example.org`,
    installId: MARKER,
  });

/** The built server, so that all it prints is seen, and not only what goes through its logger. */
const watchedServer = async () => {
  const database = await ownDatabase();
  const server = await spawnServer({
    feed: smallNetwork(),
    env: { DATABASE_URL: database.url, TRUST_PROXY: 'loopback' },
  });
  const { agent } = await server.listening();
  agent.set('X-Forwarded-For', '192.0.2.77').set('User-Agent', MARKER);
  const printed = async () => {
    await agent.get('/privacy');
    await expect.poll(server.output, EVENTUALLY).toContain('GET /privacy');
    return server.output();
  };
  return { agent, database, printed };
};

@Controller()
class FaultyController {
  @Post('fault')
  fail(@Body('text') text: string) {
    throw new RangeError(`Cannot use ${text}`, { cause: text });
  }
}

@Module({ controllers: [FaultyController] })
class FaultyModule {}

describe('what the server logs and keeps', () => {
  it("logs a route's template, status and duration, and no search, stop code or address", async () => {
    const { agent, printed } = await watchedServer();
    const answers = [
      await agent.get(`/places?q=${MARKER}`).expect(200),
      await agent.get(`/places?q=${MARKER.repeat(50)}`).expect(400),
      await agent.get(`/stops/${MARKER}/departures`).expect(404),
      await agent.get(`/stops/${MARKER}%FF`).expect(400),
      await agent.get(`/${MARKER}`).expect(404),
      await agent.get(`/?stop=${MARKER}`),
      await agent.get(`/app/stop/${MARKER}`),
    ];
    const log = await printed();

    expect(log).toMatch(/GET \/stops\/:code\/departures 404 [\d.]+ ms$/m);
    expect(log).not.toMatch(TRACES);
    expect(answers.map(({ text }) => text).join()).not.toMatch(TRACES);
  });

  it("leaves a rider's coordinates in no log, error or table", async () => {
    const { agent, database, printed } = await watchedServer();
    const query = {
      from: HERE,
      to: { id: 'B', label: 'B', kind: 'stop', ...at(5000) },
      mode: 'now',
    };
    const search = (body: object | string) =>
      agent.post('/journeys').type('json').send(body);

    await search(query).expect('Cache-Control', 'no-store').expect(200);
    const refusals = [
      await search({ ...query, to: HERE }).expect(400),
      await search({ ...query, mode: MARKER }).expect(400),
      await search({ ...query, mode: 'departAt', dateTime: MARKER }).expect(
        400,
      ),
      await search({ ...query, to: { ...HERE, lon: 0 } }).expect(422),
      await search({ ...query, more: 'x'.repeat(110_000) }).expect(413),
      await search(`{"lat":${HERE.lat},"x":oops}`).expect(400),
    ];
    await agent
      .post('/feedback')
      .send(aMessage({ from: HERE, lat: HERE.lat }))
      .expect(201);
    const tables = await database.query(
      "SELECT database_to_xml(false, false, '')::text AS xml",
    );

    expect(tables[0].xml).toContain('night bus');
    expect(tables[0].xml).not.toMatch(TRACES);
    expect(await printed()).not.toMatch(TRACES);
    expect(refusals.map(({ text }) => text).join()).not.toMatch(TRACES);
  });

  it("logs why the database refused a message, and none of the query's values", async () => {
    const { agent, database, printed } = await watchedServer();
    await agent.post('/feedback/erasure').send(markedMessage()).expect(200);
    // PostgreSQL will now quote the message in its own error.
    await database.query(
      'ALTER TABLE feedback ALTER message TYPE integer USING 0',
    );
    const { text } = await agent
      .post('/feedback')
      .send(markedMessage())
      .expect(503);
    const log = await printed();

    expect(log).toContain('SQLSTATE 22P02');
    expect(log + text).not.toMatch(TRACES);
  });

  it('logs where a fault arose, and not its message', async () => {
    const { agent, logs } = await ownApi({ imports: [FaultyModule] });
    await agent
      .post('/fault')
      .send({ text: `${MARKER}\n    at ${MARKER}` })
      .expect(500, {
        statusCode: 500,
        code: 'internal_error',
        message: 'The server failed.',
      });

    expect(logs.join()).toMatch(/RangeError\n {4}at FaultyController\.fail/);
    expect(logs.join()).not.toMatch(TRACES);
  });
});
