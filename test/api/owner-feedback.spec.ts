import {
  Decrypter,
  generateIdentity,
  identityToRecipient,
} from 'age-encryption';
import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { runOwner } from '../support/api-server-process.js';
import { startApi, type Api } from '../support/api-server.js';
import {
  createDatabase,
  MISSING_DATABASE_URL,
  type TestDatabase,
} from '../support/database.js';
import { aMessage } from './helpers.js';

const identity = await generateIdentity();
const publicKey = await identityToRecipient(identity);
const purpose = { es: 'Responder', eu: 'Erantzun', en: 'Replying' };
const RECIPIENTS = [
  { name: 'Coaches', receives: ['feedback'], purpose, publicKey },
  { name: 'Help desk', receives: ['feedback', 'email'], purpose, publicKey },
  { name: 'Mailer', receives: ['email'], purpose, publicKey },
  { name: 'Host', receives: ['location'], purpose, publicKey },
  { name: 'Keyless', receives: ['feedback'], purpose },
];

let database: TestDatabase;
let api: Api;

const feedback = (...args: string[]) =>
  runOwner(['feedback', ...args], {
    DATABASE_URL: database.url,
    OWNER_FILE: api.env.OWNER_FILE,
  });

const send = async (fields?: object) => {
  const message = aMessage(fields);
  api.clock.set(api.clock.now() + 1000);
  await api.agent.post('/feedback').send(message).expect(201);
  return message;
};

const exported = async (...args: string[]) => {
  const file = join(api.folder, randomUUID());
  const result = await feedback('export', '--out', file, ...args);
  return { ...result, bytes: existsSync(file) ? await readFile(file) : null };
};

const rowsOf = (csv: Uint8Array) =>
  parse(Buffer.from(csv), { bom: true, columns: true });

const decrypted = (bytes: Uint8Array, key = identity) => {
  const decrypter = new Decrypter();
  decrypter.addIdentity(key);
  return decrypter.decrypt(bytes).then(rowsOf);
};

beforeAll(async () => {
  database = await createDatabase();
  api = await startApi({
    env: { DATABASE_URL: database.url },
    owner: { recipients: RECIPIENTS, authority: 'AVPD' },
  });
  await send();
});
beforeEach(() => database.query('DELETE FROM feedback'));
afterAll(async () => {
  await api.close();
  await database.drop();
});

describe('GET /privacy', () => {
  it('names the owner and the very recipients that exports go to', async () => {
    await api.agent.get('/privacy').expect(200, {
      controller: 'Test Transport Authority',
      contact: 'privacy@example.org',
      authority: 'AVPD',
      retentionDays: 365,
      recipients: RECIPIENTS.map(({ publicKey, ...shown }) => shown),
    });
  });
});

describe('owner feedback', () => {
  it('lists, marks and shows messages', async () => {
    const first = await send({
      consent: true,
      replyEmail: 'rider@example.org',
    });
    const second = await send();
    expect((await feedback('list')).output).toMatch(
      new RegExp(
        `^${first.id} .* new .*night bus.*\n${second.id} .*\n2 messages`,
      ),
    );

    await feedback('mark', 'answered', first.id);
    expect((await feedback('list', '--status', 'new')).output).toMatch(
      new RegExp(`^${second.id} .*\n1 message`),
    );
    expect((await feedback('show', first.id)).output).toMatch(
      /replyEmail +rider@example\.org[^]*status +answered\n\n {2}Does the night bus/,
    );
  });

  it('erases by id or by install, and nothing when a command is in doubt', async () => {
    const [byId, byInstall, kept] = [await send(), await send(), await send()];
    expect((await feedback('erase')).code).toBe(1);
    expect(await feedback('erase', kept.id, 'typo')).toEqual({
      code: 1,
      output: 'No message has the id "typo".\n',
    });
    await feedback('erase', byId.id);
    await feedback('erase', '--install', byInstall.installId);
    expect(await database.query('SELECT id FROM feedback')).toEqual([
      { id: kept.id },
    ]);
  });

  it('shows a terminal escape as text, in any field', async () => {
    const { id } = await send({
      message: '\x1b[2Jgone\r\x9b31m\u202e\x07',
      appVersion: '\x1b]0;title\x07',
    });
    const { bytes } = await exported();
    const [listed, shown] = [
      await feedback('list'),
      await feedback('show', id),
    ];

    for (const text of [listed.output, shown.output, String(bytes)]) {
      expect(text).toContain(
        String.raw`\u001b[2Jgone\u000d\u009b31m\u202e\u0007`,
      );
      expect(text.replaceAll('\n', '')).not.toMatch(/\p{Cc}/u);
    }
  });

  it('says so when the database is away', async () => {
    const { code, output } = await runOwner(['feedback', 'list'], {
      DATABASE_URL: MISSING_DATABASE_URL,
      OWNER_FILE: api.env.OWNER_FILE,
    });
    expect(code).toBe(1);
    expect(output).toMatch(/^PostgreSQL at DATABASE_URL cannot be used: .*\n$/);
  });
});

describe('owner feedback export', () => {
  const sendWithEmails = async () => {
    await send({
      consent: true,
      replyEmail: 'told@example.org',
      consentedRecipients: ['Coaches', 'Help desk', 'Mailer'],
    });
    await send({
      consent: true,
      replyEmail: 'earlier@example.org',
      consentedRecipients: ['Coaches'],
    });
    await send({ consent: true, replyEmail: 'unasked@example.org' });
  };

  it('gives the owner each message whole', async () => {
    const sent = await send({
      message: 'Güeñes, "tarde"; otra vez\n🚌',
      lineId: 'L1',
    });
    expect(rowsOf((await exported()).bytes!)).toMatchObject([
      { ...sent, consent: 'false', status: 'new' },
    ]);
  });

  it('keeps a formula as text, also in a spreadsheet that splits at semicolons', async () => {
    await send({
      message: '=HYPERLINK("x");+1+1\n@SUM(A1)',
      appVersion: ' -2+3',
    });
    expect(rowsOf((await exported()).bytes!)).toMatchObject([
      { message: `'=HYPERLINK("x");'+1+1\n'@SUM(A1)`, appVersion: "'-2+3" },
    ]);
  });

  it('leaves out a message past retentionDays that is not yet deleted', async () => {
    await send();
    await database.query(
      "UPDATE feedback SET created_at = created_at - interval '366 days'",
    );
    expect(rowsOf((await exported()).bytes!)).toEqual([]);
  });

  it("encrypts a recipient's export to its key, with only what it receives", async () => {
    await sendWithEmails();
    const { bytes } = await exported('--recipient', 'Coaches');
    expect(String(bytes)).not.toContain('night bus');
    await expect(decrypted(bytes!, await generateIdentity())).rejects.toThrow();

    const rows = await decrypted(bytes!);
    expect(rows).toHaveLength(3);
    expect(Object.keys(rows[0]).join()).toBe(
      'id,createdAt,type,language,lineId,stopId,message',
    );
  });

  it('passes on an e-mail only to a recipient listed when the rider consented', async () => {
    await sendWithEmails();
    const desk = await decrypted(
      (await exported('--recipient', 'Help desk')).bytes!,
    );
    expect(desk.map((row) => row.replyEmail)).toEqual([
      'told@example.org',
      '',
      '',
    ]);

    const mailer = await decrypted(
      (await exported('--recipient', 'Mailer')).bytes!,
    );
    expect(mailer).toEqual([{ replyEmail: 'told@example.org' }]);
  });

  it.each([
    ['Keyless', /no valid age publicKey/],
    ['Host', /receives neither feedback nor email/],
    ['Stranger', /no recipient "Stranger"\. It lists "Coaches"/],
    ['', /no recipient ""/],
  ])('refuses an export for %j, and writes no file', async (name, reason) => {
    await send();
    expect(await exported('--recipient', name)).toEqual({
      code: 1,
      output: expect.stringMatching(reason),
      bytes: null,
    });
  });
});
