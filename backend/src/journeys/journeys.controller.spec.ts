import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { startApi } from '../../../test/support/api-server.js';
import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { point } from '../../../test/support/planner.js';

const stop = (id) => ({ ...point(0), id, kind: 'stop' });

let api;
beforeAll(async () => {
  const feed = new FeedBuilder({ from: '2027-01-01', to: '2027-06-30' })
    .stop('A', 0)
    .stop('B', 9000)
    .stop('C', 9100)
    .line('L1', { route_short_name: 'A1', route_color: '9CCD64' })
    .trip('A 08:00:40, M 08:10, B 08:20:50', { headsign: 'Harbour' })
    .trip('C 08:30, Z 08:41:10', { line: 'L2' })
    .trip('A 25:30, B 25:50', { id: 'Night' });
  api = await startApi({ feed });
});
beforeEach(() => api.clock.set('2027-03-02T07:00:00+01:00'));
afterAll(() => api.close());

const search = (fields) =>
  api.agent
    .post('/journeys')
    .send({ from: stop('A'), to: stop('B'), mode: 'departAt', ...fields });
const firstDeparture = async (fields) =>
  (await search(fields).expect(200)).body[0].departure;
const refusal = async (fields) => {
  const { status, body } = await search(fields);
  return `${status} ${body.code}`;
};

describe('POST /journeys', () => {
  it('answers with whole minutes in the network’s zone, joined end to end', async () => {
    const { body } = await search({
      from: point(-200),
      to: stop('Z'),
      mode: 'now',
    }).expect(200);
    const at = (time) => `2027-03-02T${time}:00+01:00`;
    expect(body).toMatchObject([
      {
        departure: at('07:57'),
        arrival: at('08:41'),
        durationSec: 44 * 60,
        transfers: 1,
        walkSec: 5 * 60,
        sections: [
          { type: 'walk', fromStop: { kind: 'coords' }, arrival: at('08:00') },
          {
            type: 'bus',
            lineId: 'L1',
            lineCode: 'A1',
            colour: '#9CCD64',
            direction: 'Harbour',
            tripId: 'T1',
            realtime: false,
            stops: [{ id: 'M' }],
            arrival: at('08:20'),
          },
          { type: 'walk', toStop: { id: 'C' }, arrival: at('08:22') },
          { type: 'wait', arrival: at('08:30') },
          { type: 'bus', lineId: 'L2', stops: [], arrival: at('08:41') },
        ],
      },
    ]);
  });

  it.each([
    '2027-03-05T08:00',
    '2027-03-05T07:00:00.000Z',
    '2027-03-05T16:00:00+09:00',
  ])('reads %s as 08:00 here', async (dateTime) => {
    expect(await firstDeparture({ dateTime })).toBe(
      '2027-03-05T08:00:00+01:00',
    );
  });

  it.each(['departAt', 'arriveBy'])(
    'turns a past %s into leave now',
    async (mode) => {
      expect(
        await firstDeparture({ mode, dateTime: '2026-01-01T10:00:00Z' }),
      ).toBe('2027-03-02T08:00:00+01:00');
    },
  );

  it('plans to the end of the 30th day, and no further', async () => {
    await search({ dateTime: '2027-04-01T23:59:59+02:00' }).expect(200);
    expect(await refusal({ dateTime: '2027-04-02T00:00:00+02:00' })).toBe(
      '400 date_too_far',
    );
    expect(await refusal({ dateTime: '9999-12-31T23:59' })).toBe(
      '400 date_too_far',
    );
  });

  it.each([
    undefined,
    'tomorrow',
    '2027-02-30T08:00:00Z',
    '2027-03-05',
    1_804_000_000,
  ])('refuses the time %j', async (dateTime) => {
    expect(await refusal({ dateTime })).toBe('400 invalid_request');
  });

  it('says why two places cannot be joined', async () => {
    expect(await refusal({ mode: 'now', to: stop('A') })).toBe(
      '400 same_place',
    );
    expect(await refusal({ mode: 'now', to: stop('gone') })).toBe(
      '422 place_not_found',
    );
    expect(await refusal({ mode: 'now', to: point(0, 9000) })).toBe(
      '422 no_stop_nearby',
    );
  });

  it('refuses a date past the timetable, but for its last night buses', async () => {
    api.clock.set('2027-06-29T12:00:00+02:00');
    expect(await firstDeparture({ dateTime: '2027-07-01T01:00' })).toBe(
      '2027-07-01T01:30:00+02:00',
    );
    for (const mode of ['departAt', 'arriveBy']) {
      expect(await refusal({ mode, dateTime: '2027-07-01T09:00' })).toBe(
        '422 timetable_not_published',
      );
    }
  });
});
