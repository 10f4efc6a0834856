import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { FeedbackRetention } from '../../backend/src/feedback/feedback-retention.js';
import { startApi, type Api } from '../support/api-server.js';
import { createDatabase, type TestDatabase } from '../support/database.js';
import { aMessage, EVENTUALLY, ownApi } from './helpers.js';

const NOW = '2027-07-01T10:00:00+02:00';

let database: TestDatabase;
let api: Api;

const send = (message: object) => api.agent.post('/feedback').send(message);
const stored = () => database.query('SELECT * FROM feedback');

beforeAll(async () => {
  database = await createDatabase();
  api = await startApi({
    env: { DATABASE_URL: database.url },
    owner: { retentionDays: 30 },
    now: NOW,
  });
  await send(aMessage()).expect(201);
});
beforeEach(async () => {
  api.clock.set(NOW);
  await database.query('DELETE FROM feedback');
});
afterAll(async () => {
  await api.close();
  await database.drop();
});

describe('POST /feedback', () => {
  it('stores the message, and repeats none of it', async () => {
    const message = aMessage({
      lineId: 'L1',
      stopId: 'A',
      consent: true,
      replyEmail: ' rider@example.org ',
      consentedRecipients: ['Coaches'],
    });
    const { body } = await send(message).expect(201);

    expect(body).toEqual({ id: message.id, createdAt: NOW, status: 'new' });
    expect(await stored()).toEqual([
      {
        id: message.id,
        type: 'question',
        message: message.message,
        line_id: 'L1',
        stop_id: 'A',
        reply_email: 'rider@example.org',
        consent: true,
        consented_recipients: ['Coaches'],
        language: 'en',
        install_id: message.installId,
        app_version: '1.0.0',
        created_at: new Date(NOW),
        status: 'new',
      },
    ]);
  });

  it('sets createdAt and status itself, whatever the client sends', async () => {
    await send(
      aMessage({
        createdAt: '2099-01-01T00:00Z',
        status: 'answered',
        attempts: 3,
      }),
    ).expect(201);
    expect(await stored()).toMatchObject([
      { created_at: new Date(NOW), status: 'new' },
    ]);
  });

  it.each(['rider@example.org', 'not an address'])(
    'drops the e-mail without consent: %s',
    async (replyEmail) => {
      await send(
        aMessage({ replyEmail, consentedRecipients: ['Coaches'] }),
      ).expect(201);
      expect(await stored()).toMatchObject([
        { reply_email: null, consented_recipients: [] },
      ]);
    },
  );

  it.each([undefined, null, '', ' '])(
    'takes consent with %j as the e-mail',
    async (replyEmail) => {
      await send(
        aMessage({
          consent: true,
          replyEmail,
          lineId: null,
          consentedRecipients: null,
        }),
      ).expect(201);
      expect(await stored()).toMatchObject([{ reply_email: null }]);
    },
  );

  it('stores a message once, however often and however fast it is sent', async () => {
    const message = aMessage();
    await Promise.all(
      Array.from({ length: 15 }, () => send(message).expect(201)),
    );
    expect(await stored()).toHaveLength(1);
  });

  it('lets a repeat neither change nor read what is stored', async () => {
    const message = aMessage();
    const first = await send(message);
    await database.query("UPDATE feedback SET status = 'answered'");
    const before = await stored();
    api.clock.set('2027-07-02T10:00:00+02:00');

    const second = await send({
      ...message,
      message: 'Something else entirely',
    });
    expect(second.body).toEqual(first.body);
    expect(await stored()).toEqual(before);
  });

  it.each([
    ['10 characters', 'x'.repeat(10)],
    ['2000 emoji', '🚌'.repeat(2000)],
    ['SQL', "'); DROP TABLE feedback; --"],
    ['markup and lines', '<b>Güeñes</b>\r\n\t"$1" \\'],
  ])('keeps a message of %s as it is', async (_name, message) => {
    await send(aMessage({ message })).expect(201);
    expect(await stored()).toMatchObject([{ message }]);
  });

  it('keeps a message that holds a NUL or half a surrogate pair', async () => {
    await send(aMessage({ message: 'pasted \0 and \ud83d text' })).expect(201);
    expect(await stored()).toMatchObject([
      { message: 'pasted \uFFFD and \uFFFD text' },
    ]);
  });

  it.each([
    ['message', { message: 'x'.repeat(9) }],
    ['message', { message: '     short     ' }],
    ['message', { message: 'x'.repeat(2001) }],
    ['id', { id: '17' }],
    ['type', { type: 'complaint' }],
    ['language', { language: 'fr' }],
    ['consent', { consent: 'false' }],
    ['installId', { installId: '' }],
    ['lineId', { lineId: 'x'.repeat(256) }],
    ['replyEmail', { consent: true, replyEmail: 'rider@nowhere' }],
  ])('refuses a bad %s by name (%#)', async (field, fields) => {
    const { body } = await send(aMessage(fields)).expect(400);
    expect(body.code).toBe('invalid_request');
    expect(body.message).toMatch(new RegExp(`^${field} `));
    expect(await stored()).toEqual([]);
  });

  it('has no route that reads feedback', async () => {
    const message = aMessage();
    await send(message).expect(201);
    for (const path of ['', `/${message.id}`, '/erasure']) {
      await api.agent.get(`/feedback${path}`).expect(404);
    }
  });
});

describe('POST /feedback/erasure', () => {
  const erase = (body: object) =>
    api.agent.post('/feedback/erasure').send(body);

  it("deletes that install's messages and no others", async () => {
    const { installId } = aMessage();
    const other = aMessage();
    for (const message of [
      aMessage({ installId }),
      aMessage({ installId }),
      other,
    ]) {
      await send(message).expect(201);
    }
    await erase({ installId }).expect(200, { erased: 2 });
    await erase({ installId }).expect(200, { erased: 0 });
    expect(await stored()).toMatchObject([{ id: other.id }]);
  });

  it('deletes nothing for a missing id or a wildcard', async () => {
    await send(aMessage()).expect(201);
    await erase({}).expect(400);
    await erase({ installId: '%' }).expect(200, { erased: 0 });
    expect(await stored()).toHaveLength(1);
  });
});

describe('retention', () => {
  it('deletes a message after retentionDays, and not before', async () => {
    await send(aMessage()).expect(201);
    const retention = api.app.get(FeedbackRetention);

    api.clock.set('2027-07-31T09:59:59+02:00');
    await retention.sweep();
    expect(await stored()).toHaveLength(1);

    api.clock.set('2027-07-31T10:00:00+02:00');
    await retention.sweep();
    expect(await stored()).toEqual([]);
  });

  it('deletes at start what expired while the server was off', async () => {
    await send(aMessage()).expect(201);
    await ownApi({
      env: { DATABASE_URL: database.url },
      now: '2028-07-01T00:00Z',
    });
    await expect.poll(stored, EVENTUALLY).toEqual([]);
  });
});
