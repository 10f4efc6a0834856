import { once } from 'node:events';
import { createServer, globalAgent } from 'node:https';
import { inspect } from 'node:util';

import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { createAuthority, issueCertificate } from '../../dev/certificate.js';
import { createBackendClient } from '../../mobile/src/services/backend/client.js';

let authority;
beforeAll(async () => {
  authority = await createAuthority();
  globalAgent.options.ca = authority.cert;
  vi.stubEnv('no_proxy', '*');
});

const answering =
  (status, body, headers = {}) =>
  (_request, response) =>
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));

/** The app's client, pointed at a real HTTPS server that answers with `handler`. */
const connect = async (handler, credentials?) => {
  const urls = [];
  const server = createServer(
    credentials ?? (await issueCertificate(authority)),
    (request, response) => {
      urls.push(request.url);
      handler(request, response);
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const client = createBackendClient(
    `https://127.0.0.1:${server.address().port}`,
  );
  const contacts = [];
  client.onContact((contact) => contacts.push(contact));
  return { client, contacts, urls };
};

it.each([
  'http://localhost:3000',
  'http://127.0.0.1',
  '//localhost',
  'localhost',
  '',
])('refuses an address that is not https: "%s"', (address) => {
  expect(() => createBackendClient(address)).toThrow(
    'must start with https://',
  );
});

it.each([
  [
    'from an unknown authority',
    async () => issueCertificate(await createAuthority()),
  ],
  ['for another host', () => issueCertificate(authority, ['localhost'])],
])(
  'sends nothing to a server with a certificate %s',
  async (_name, certificate) => {
    const { client, urls } = await connect(
      answering(200, []),
      await certificate(),
    );
    await expect(client.notices()).rejects.toMatchObject({ kind: 'offline' });
    expect(urls).toEqual([]);
  },
);

it('reads the server’s clock from an answer, and from a refusal', async () => {
  const date = 'Sat, 09 Jan 2027 07:05:00 GMT';
  for (const status of [200, 404]) {
    const { client, contacts } = await connect(answering(status, [], { date }));
    await Promise.allSettled([client.notices()]);
    expect(contacts).toMatchObject([
      { reached: true, clock: { serverTime: Date.parse(date) } },
    ]);
  }
});

it('keeps a rider’s text and a feed’s ids as text in a URL', async () => {
  const { client, urls } = await connect(answering(200, []));
  await client.places('Güeñes & #1+');
  await client.departures({ id: 'a/b?c' });
  await client.stop({ code: '0300' });
  expect(urls).toEqual([
    '/places?q=G%C3%BCe%C3%B1es+%26+%231%2B',
    '/stops/a%2Fb%3Fc/departures?minutes=90&by=id',
    '/stops/0300',
  ]);
});

it.each([
  [429, 'Slow down', { kind: 'busy' }, true],
  [404, { code: 'stop_not_found' }, { kind: 'stop_not_found' }, true],
  [
    422,
    { code: 'no_stop_nearby', field: 'to' },
    { kind: 'no_stop_nearby', field: 'to' },
    true,
  ],
  [
    503,
    { code: 'feedback_unavailable' },
    { kind: 'feedback_unavailable' },
    true,
  ],
  [400, { code: 'from_a_later_release' }, { kind: 'internal_error' }, true],
  [200, '<h1>Back soon</h1>', { kind: 'internal_error' }, true],
  [502, '<h1>Bad Gateway</h1>', { kind: 'offline' }, false],
])('reads %i %j as %j', async (status, body, failure, reached) => {
  const { client, contacts } = await connect(answering(status, body));
  await expect(client.lines()).rejects.toMatchObject(failure);
  expect(contacts).toMatchObject([{ reached }]);
});

it('does not take a request that it called off for a lost connection', async () => {
  const controller = new AbortController();
  const { client, contacts } = await connect(() => controller.abort());
  await expect(client.places('bil', controller.signal)).rejects.toThrow();
  expect(contacts).toEqual([]);
});

it('leaves the rider’s position out of the URL and out of a failure', async () => {
  const { client, urls } = await connect(
    answering(500, { message: 'at 43.2567' }),
  );
  const failure = await client
    .journeys({ from: { lat: 43.2567 } })
    .catch((error) => error);
  expect(urls).toEqual(['/journeys']);
  expect(inspect(failure, { depth: null, showHidden: true })).not.toContain(
    '43.2567',
  );
});
