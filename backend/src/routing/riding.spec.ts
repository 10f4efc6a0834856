import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { plannerFor } from '../../../test/support/planner.js';

/** Tuesday morning's journeys, which the two search directions must agree on. */
const morning = async (feed, from, to) => {
  const { departAt, arriveBy } = await plannerFor(feed);
  const forward = departAt(from, to, '06:00');
  expect(arriveBy(from, to, '12:00').reverse()).toEqual(forward);
  return forward;
};

describe('riding', () => {
  it('finds an express that leaves later and overtakes', async () => {
    const feed = new FeedBuilder()
      .trip('A 08:00, B 08:30, C 09:00')
      .trip('A 08:10, B 08:25, C 08:40', { id: 'Express' });
    expect(await morning(feed, 'A', 'C')).toEqual([
      '08:10 A>C (Express) 08:40',
    ]);
  });

  it('takes the right call of a loop that passes a stop twice', async () => {
    const feed = new FeedBuilder().trip(
      'A 08:00, B 08:10, C 08:20, B 08:30, D 08:40',
    );
    expect(await morning(feed, 'A', 'B')).toEqual(['08:00 A>B (T1) 08:10']);
    expect(await morning(feed, 'B', 'C')).toEqual(['08:10 B>C (T1) 08:20']);
    expect(await morning(feed, 'C', 'B')).toEqual(['08:20 C>B (T1) 08:30']);
    expect(await morning(feed, 'B', 'D')).toEqual(['08:30 B>D (T1) 08:40']);
  });

  it('neither boards nor alights where the feed forbids it', async () => {
    const feed = new FeedBuilder().trip('A 08:00, B 08:10, C 08:20, D 08:30', {
      noPickup: ['B'],
      noDropOff: ['C'],
    });
    expect(await morning(feed, 'B', 'D')).toEqual([]);
    expect(await morning(feed, 'A', 'C')).toEqual([]);
    expect(await morning(feed, 'A', 'B')).toEqual(['08:00 A>B (T1) 08:10']);
    expect(await morning(feed, 'C', 'D')).toEqual(['08:20 C>D (T1) 08:30']);
  });

  it('makes at most four transfers', async () => {
    const feed = new FeedBuilder();
    for (let leg = 0; leg < 6; leg++)
      feed.trip(`S${leg} 08:${leg}0, S${leg + 1} 08:${leg}5`);
    expect(await morning(feed, 'S0', 'S5')).toHaveLength(1);
    expect(await morning(feed, 'S0', 'S6')).toEqual([]);
  });
});

describe('changing', () => {
  const interchange = (metres, ...departures) => {
    const feed = new FeedBuilder()
      .stop('B', 0)
      .stop('C', metres)
      .trip('A 08:00, B 08:10', { id: 'In' });
    for (const time of departures)
      feed.trip(`C ${time}, D ${time.replace('08', '09')}`, {
        id: time,
        line: 'L2',
      });
    return feed;
  };
  const caught = async (feed) =>
    (await morning(feed, 'A', 'D')).map((text) => /C>D \((.*)\)/.exec(text)[1]);

  it('takes the walk plus 120 s, to the second', async () => {
    // 100 m is 109 s on foot.
    expect(await caught(interchange(100, '08:13:48', '08:14:50'))).toEqual([
      '08:14:50',
    ]);
    expect(await caught(interchange(100, '08:13:49', '08:14:50'))).toEqual([
      '08:13:49',
    ]);
  });

  it('walks 600 m at most, and never across a river', async () => {
    expect(await caught(interchange(599, '08:40'))).toEqual(['08:40']);
    expect(await caught(interchange(601, '08:40'))).toEqual([]);
    expect(
      await caught(interchange(100, '08:40').barrier([50, -900], [50, 900])),
    ).toEqual([]);
  });

  it.each([
    ['a recommendation', 0, { min_transfer_time: 0 }, ['08:15']],
    ['a timed transfer', 1, {}, ['08:10']],
    ['a minimum time', 2, { min_transfer_time: 900 }, ['08:30']],
    ['a ban', 3, {}, []],
    ['a ban for the line', 3, { to_route_id: 'L2' }, []],
    ['a ban for another line', 3, { from_route_id: 'L2' }, ['08:15']],
    [
      'a ban for one trip',
      3,
      { from_trip_id: 'In', to_trip_id: '08:15' },
      ['08:30'],
    ],
  ])('obeys %s in transfers.txt', async (_, type, columns, expected) => {
    const feed = interchange(100, '08:10', '08:15', '08:30').transfer(
      'B',
      'C',
      type,
      columns,
    );
    expect(await caught(feed)).toEqual(expected);
  });

  it('lets the most specific rule win', async () => {
    const feed = interchange(100, '08:10', '08:11', '08:30')
      .transfer('B', 'C', 3, { from_route_id: 'L1', to_route_id: 'L2' })
      .transfer('B', 'C', 1, { to_trip_id: '08:11' });
    expect(await caught(feed)).toEqual(['08:11']);
  });

  it('walks further when transfers.txt says so', async () => {
    const feed = interchange(900, '08:15', '08:30').transfer('B', 'C', 2, {
      min_transfer_time: 600,
    });
    expect(await caught(feed)).toEqual(['08:30']);
  });

  it("applies a station's rule to its platforms", async () => {
    const feed = interchange(100, '08:15', '08:30')
      .stop('Station', 50, 0, { location_type: 1 })
      .stop('B', 0, 0, { parent_station: 'Station' })
      .stop('C', 100, 0, { parent_station: 'Station' })
      .transfer('Station', 'Station', 2, { min_transfer_time: 600 });
    expect(await caught(feed)).toEqual(['08:30']);
  });
});

describe('staying on board', () => {
  const throughBus = (block) =>
    new FeedBuilder()
      .trip('A 08:00, B 08:10', { block, days: 'tue' })
      .trip('B 08:11, C 08:20', { block, days: 'tue', line: 'L2' });
  const through = ['08:00 A>B (T1), B>C (T2) 08:20'];

  it('is no transfer, and needs no time', async () => {
    expect(await morning(throughBus('X'), 'A', 'C')).toEqual(through);
    const { journeys } = await plannerFor(throughBus('X'));
    expect(journeys('A', 'C', '07:00')).toMatchObject([
      {
        transfers: 0,
        sections: [
          { staysOnBoard: false },
          { type: 'wait' },
          { staysOnBoard: true },
        ],
      },
    ]);
  });

  it('follows transfers.txt before blocks', async () => {
    const trips = { from_trip_id: 'T1', to_trip_id: 'T2' };
    expect(await morning(throughBus(undefined), 'A', 'C')).toEqual([]);
    expect(
      await morning(throughBus(undefined).transfer('', '', 4, trips), 'A', 'C'),
    ).toEqual(through);
    expect(
      await morning(throughBus('X').transfer('', '', 5, trips), 'A', 'C'),
    ).toEqual([]);
  });

  it('finds the through bus behind an earlier one that ends', async () => {
    const feed = throughBus('X').trip('A 07:59, B 08:09:30');
    expect(await morning(feed, 'A', 'C')).toEqual(through);
  });
});
