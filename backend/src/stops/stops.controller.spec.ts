import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startApi, type Api } from '../../../test/support/api-server.js';
import { FeedBuilder } from '../../../test/support/feed-builder.js';

let api: Api;

beforeAll(async () => {
  const feed = new FeedBuilder()
    .stop('7', 0, 0, { stop_name: 'Plaza (300)', stop_code: '300' })
    .stop('300', 3000, 0, { stop_name: 'Port', stop_code: '7' })
    .stop('x/1', 6000, 0, { stop_name: 'Quarry' })
    .town('Bermeo', { point: [0, 0] })
    .line('L1', {
      route_short_name: 'A35',
      route_color: '0B5C5A',
      route_text_color: 'FFFFFF',
    })
    .trip('7 09:30, 300 09:40, x/1 09:50')
    .trip('7 09:31, 300 09:41, x/1 09:51');
  api = await startApi({ feed, now: '2027-01-12T08:00:00+01:00' });
});
afterAll(() => api.close());

const get = async (path: string, status = 200) =>
  (await api.agent.get(path).expect(status)).body;

describe('GET /stops/{code}', () => {
  it('gives the stop and its lines', async () => {
    expect(await get('/stops/300')).toMatchObject({
      id: '7',
      code: '300',
      kind: 'stop',
      label: 'Plaza',
      town: 'Bermeo',
      lines: [{ id: 'L1', code: 'A35' }],
    });
  });

  it.each([
    ['0300', 'Plaza'],
    ['300?by=id', 'Port'],
    ['x%2F1', 'Quarry'],
  ])('takes %s for %s', async (ref, label) => {
    expect((await get(`/stops/${ref}`)).label).toBe(label);
  });

  it.each(['/stops/999', '/stops/999/departures', '/stops/__proto__'])(
    'answers 404 to %s',
    async (path) => {
      expect((await get(path, 404)).code).toBe('stop_not_found');
    },
  );
});

describe('GET /stops/{code}/departures', () => {
  it('gives the next 90 minutes, or as many as asked for', async () => {
    expect(await get('/stops/300/departures')).toEqual([
      {
        lineId: 'L1',
        lineCode: 'A35',
        direction: 'Quarry',
        time: '2027-01-12T09:30:00+01:00',
        scheduledTime: '2027-01-12T09:30:00+01:00',
        realtime: false,
        cancelled: false,
        tripId: 'T1',
        colour: '#0B5C5A',
        textColour: '#FFFFFF',
      },
    ]);
    expect(await get('/stops/300/departures?minutes=91')).toHaveLength(2);
  });

  it.each(['0', '-5', '1441', '1.5', 'soon', '1&minutes=2'])(
    'refuses minutes=%s',
    async (minutes) => {
      expect(
        (await get(`/stops/300/departures?minutes=${minutes}`, 400)).code,
      ).toBe('invalid_request');
    },
  );
});

describe('POST /boards', () => {
  it('answers for stops and lines, by id and in order', async () => {
    const { body } = await api.agent
      .post('/boards')
      .send({ stopIds: ['300', '7'], lineIds: ['L1'], count: 1 })
      .expect(200);
    expect(body).toMatchObject({
      stops: [
        {
          stop: { label: 'Port' },
          departures: [{ time: '2027-01-12T09:40:00+01:00' }],
        },
        {
          stop: { label: 'Plaza' },
          departures: [{ time: '2027-01-12T09:30:00+01:00' }],
        },
      ],
      lines: [
        {
          line: { code: 'A35' },
          directions: [{ direction: 'Quarry', stop: { label: 'Port' } }],
        },
      ],
    });
  });

  it.each([
    { stopIds: Array(31).fill('7') },
    { stopIds: '7' },
    { lineIds: [1] },
    { count: 0 },
  ])('refuses bad query %#', async (query) => {
    const { body } = await api.agent.post('/boards').send(query).expect(400);
    expect(body.code).toBe('invalid_request');
  });
});
