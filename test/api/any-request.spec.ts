import { ERROR_STATUS } from '@badator/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startApi, type Api } from '../support/api-server.js';
import { createDatabase, type TestDatabase } from '../support/database.js';
import { goodBodies, GOOD_URLS, NOW, smallNetwork } from './good-requests.js';

const RUNS = { seed: 20270301, numRuns: 150 };

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'long enough \0 \ud800',
    '\udc00',
    'x'.repeat(3000),
  ),
  fc.constantFrom(
    '__proto__',
    'constructor',
    'toString',
    '(',
    '[a',
    '\\',
    '%',
    '*',
    '"',
    '-a',
  ),
  fc.constantFrom(
    '-1',
    '0',
    '1.5',
    '1e999',
    'NaN',
    '1440',
    '000000',
    'id',
    'B',
  ),
  fc.constantFrom('stop', 'town', 'address', 'coords', 'now', 'arriveBy'),
  fc.constantFrom(
    '2027-02-30T08:00',
    '2027-03-28T02:30',
    '2027-03-01',
    '2027-W10-1',
    '2027-03-01T24:60+99:99',
  ),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

const oddValue = fc.oneof(
  { arbitrary: oddText, weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, 0, -1, 90, -180, 1e308, [[]], [null], [{}]),
  fc.dictionary(
    fc.constantFrom(
      'toString',
      'valueOf',
      'length',
      'constructor',
      '__proto__',
      'then',
    ),
    fc.constantFrom(null, 5, {}),
  ),
);

/** The path to each value in `value`, its own included. */
const pathsIn = (value: unknown): string[][] => [
  [],
  ...Object.entries(typeof value === 'object' ? value! : {}).flatMap(
    ([key, child]) => pathsIn(child).map((path) => [key, ...path]),
  ),
];

const replaced = (value, [key, ...rest]: string[], replacement: unknown) =>
  key === undefined
    ? replacement
    : Object.assign(structuredClone(value), {
        [key]: replaced(value[key], rest, replacement),
      });

const urlPart = fc.oneof(
  {
    arbitrary: oddText.map((text) => encodeURIComponent(text.toWellFormed())),
    weight: 4,
  },
  fc.constantFrom(
    '%',
    '%FF',
    '%ED%A0%80',
    'a&q=b&minutes=5&by=id',
    '&q[a]=b',
    'A?by=id',
  ),
);

const expectNoFault = ({ status, body }) => {
  expect(status).toBeLessThan(500);
  if (status >= 400) {
    expect(body).toMatchObject({
      statusCode: status,
      message: expect.any(String),
    });
    expect(ERROR_STATUS[body.code]).toBe(status);
  }
};

describe('no request gets a 500', () => {
  let database: TestDatabase;
  let api: Api;
  beforeAll(async () => {
    database = await createDatabase();
    api = await startApi({
      feed: smallNetwork(),
      now: NOW,
      env: { DATABASE_URL: database.url },
    });
  });
  afterAll(async () => {
    await api.close();
    await database.drop();
  });

  it('on any route that the API has', async () => {
    const { paths } = (await api.agent.get('/openapi.json')).body;
    expect(Object.keys(paths).sort()).toEqual(
      Object.keys({ ...GOOD_URLS, ...goodBodies() }).sort(),
    );
  });

  it.each(Object.keys(goodBodies()))(
    'to POST %s, with any one value spoilt',
    async (route) => {
      const paths = fc.constantFrom(...pathsIn(goodBodies()[route]));
      await fc.assert(
        fc.asyncProperty(paths, oddValue, async (path, value) => {
          const body = JSON.stringify(
            replaced(goodBodies()[route], path, value),
          );
          expectNoFault(await api.agent.post(route).type('json').send(body));
        }),
        { ...RUNS, numRuns: RUNS.numRuns * 3 },
      );
    },
  );

  it.each([
    '/places?q=…',
    '/lines/…',
    '/stops/…',
    '/stops/…?by=id',
    '/stops/A?by=…',
    '/stops/…/departures',
    '/stops/A/departures?minutes=…',
    '/notices?…',
    '/…',
  ])('to GET %s', async (template) => {
    await fc.assert(
      fc.asyncProperty(urlPart, async (part) => {
        expectNoFault(await api.agent.get(template.replace('…', part)));
      }),
      RUNS,
    );
  });

  it('with any method, type, encoding and bytes', async () => {
    const request = fc.record({
      method: fc.constantFrom('post', 'put', 'delete', 'options'),
      url: fc.constantFrom(
        ...Object.values(GOOD_URLS),
        ...Object.keys(goodBodies()),
      ),
      type: fc.constantFrom(
        'json',
        'form',
        'a/',
        'application/json; charset=utf-16',
        'application/json; charset=x',
      ),
      encoding: fc.constantFrom('identity', 'identity', 'gzip', 'br', 'x'),
      bytes: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    });
    await fc.assert(
      fc.asyncProperty(
        request,
        async ({ method, url, type, encoding, bytes }) => {
          expectNoFault(
            await api.agent[method](url)
              .type(type)
              .set('Content-Encoding', encoding)
              .serialize(() => bytes)
              .send(bytes),
          );
        },
      ),
      RUNS,
    );
  });
});
