import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { liveNetwork } from '../../../test/support/live-builder-board.js';
import {
  cancellation,
  seconds,
  tripUpdate,
} from '../../../test/support/live-builder.js';

const oneBus = () =>
  liveNetwork(
    new FeedBuilder().trip('A 08:00, B 08:10, C 08:20-08:22, D 08:30, E 08:40'),
  );

/** The bus's row at A, B, C and D after one poll. */
const rowsAfter = async (update: object, now = '07:58') => {
  const network = await oneBus();
  await network.poll(now, [update]);
  return [...'ABCD'].map((stop) =>
    network.board(stop, now).join().replace('T1 ', ''),
  );
};

describe('a trip update', () => {
  it.each([
    [
      'a delay carries forward',
      'B +5',
      ['08:00', '08:15 live', '08:27 live', '08:35 live'],
    ],
    [
      'a delay of 0 is live',
      'B +0',
      ['08:00', '08:10 live', '08:22 live', '08:30 live'],
    ],
    [
      'a sequence names a call',
      '#3 +1',
      ['08:00', '08:10', '08:23 live', '08:31 live'],
    ],
    [
      'a delay carries past a skipped stop',
      'A +5, B skipped',
      ['08:05 live', '08:15 skipped', '08:27 live', '08:35 live'],
    ],
    [
      'a skip alone predicts nothing',
      'B skipped',
      ['08:00', '08:10 skipped', '08:22', '08:30'],
    ],
    [
      'NO_DATA ends a delay',
      'A +5, C no-data',
      ['08:05 live', '08:15 live', '08:22', '08:30'],
    ],
    [
      'a delay resumes after NO_DATA',
      'A +5, B no-data, D +2',
      ['08:05 live', '08:10', '08:22', '08:32 live'],
    ],
    [
      'a stated time caps a carried one',
      'A +15, D +1',
      ['08:15 live', '08:25 live', '08:31 live', '08:31 live'],
    ],
    [
      'calls may come in any order',
      'D +1, B +3',
      ['08:00', '08:13 live', '08:25 live', '08:31 live'],
    ],
  ])('%s', async (_, calls, rows) => {
    expect(await rowsAfter(tripUpdate('T1', calls))).toEqual(rows);
  });

  it.each([
    [
      'time beats delay',
      { departure: { time: seconds('08:25'), delay: 600 } },
      '08:25 live',
    ],
    ['an arrival is enough', { arrival: { delay: 180 } }, '08:25 live'],
    [
      'an absent delay is not 0',
      { arrival: { delay: 180 }, departure: { uncertainty: 30 } },
      '08:25 live',
    ],
    ['an empty event predicts nothing', { arrival: {} }, '08:22'],
    [
      'a time of 0 is none',
      { departure: { time: 0, delay: 180 } },
      '08:25 live',
    ],
    [
      'a time in milliseconds is none',
      { departure: { time: seconds('08:30') * 1000 } },
      '08:22',
    ],
  ])('%s', async (_, events, row) => {
    const rows = await rowsAfter(
      tripUpdate('T1', [{ stopId: 'C', ...events }]),
    );
    expect(rows[2]).toBe(row);
  });

  it("holds the trip's own delay up to the first call that has one", async () => {
    expect(await rowsAfter(tripUpdate('T1', 'C +1', { delay: 240 }))).toEqual([
      '08:04 live',
      '08:14 live',
      '08:23 live',
      '08:31 live',
    ]);
  });

  it('keeps a bus that reached its first stop early until its time', async () => {
    const arrived = [{ stopId: 'A', arrival: { time: seconds('07:50') } }];
    expect((await rowsAfter(tripUpdate('T1', arrived)))[0]).toBe('08:00 live');
  });

  it("moves the later stops of that day's run only, given one absolute time", async () => {
    const network = await oneBus();
    await network.poll('07:58', [
      tripUpdate('T1', [{ stopId: 'B', arrival: { time: seconds('08:14') } }]),
    ]);
    expect(network.board('A', '07:58')).toEqual(['T1 08:00']);
    expect(network.board('D', '07:58', 26 * 60)).toEqual([
      'T1 08:34 live',
      'T1 2027-01-13 08:30',
    ]);
    expect(network.departures('D', '07:58')[0].scheduledTime).toBe(
      '2027-01-12T08:30:00+01:00',
    );
  });

  it.each(['D +5', 'D -5'])(
    'leaves a bus at the stops before %s',
    async (call) => {
      const rows = await rowsAfter(tripUpdate('T1', call));
      expect(rows.slice(0, 3)).toEqual(['08:00', '08:10', '08:22']);
    },
  );

  it('takes a bus off the stops before one that it has left', async () => {
    expect(await rowsAfter(tripUpdate('T1', 'C 08:05'), '08:07')).toEqual([
      '',
      '',
      '',
      '08:13 live',
    ]);
  });

  it('closes skipped, passed and cancelled calls to journeys', async () => {
    const network = await oneBus();
    const accessAt = (now: string) => [...network.overlay(now).runs[0].access];
    await network.poll('08:05', [tripUpdate('T1', 'A +1, C skipped')]);
    expect(accessAt('08:05')).toEqual([0, 3, 0, 3, 2]);
    await network.poll('08:06', [cancellation('T1')]);
    expect(accessAt('08:06')).toEqual([0, 0, 0, 0, 0]);
  });

  it('moves a call to the platform assigned, under its new headsign', async () => {
    const network = await liveNetwork(
      new FeedBuilder().stop('A', 0).stop('A2', 20).trip('A 08:00, B 08:10'),
    );
    const stopTimeProperties = { assignedStopId: 'A2', stopHeadsign: 'Beach' };
    await network.poll('07:58', [
      tripUpdate('T1', [
        { stopSequence: 1, departure: { delay: 60 }, stopTimeProperties },
      ]),
    ]);
    expect(network.board('A', '07:58')).toEqual([]);
    expect(network.board('A2', '07:58')).toEqual(['T1 08:01 live']);
    expect(network.departures('A2', '07:58')[0].direction).toBe('Beach');
  });
});

describe('an update to a loop, by stop_id alone', () => {
  it.each([
    ['B 08:12', ['T1 08:12 live', 'T1 08:32 live']],
    ['B 08:22', ['T1 08:22 live', 'T1 08:42 live']],
    ['B 08:33', ['T1 08:10', 'T1 08:33 live']],
    ['B 08:33, C 08:43', ['T1 08:33 live', 'T1 08:53 live']],
    ['C +2, B +4', ['T1 08:10', 'T1 08:34 live']],
    ['B +1, C +2, B +3', ['T1 08:11 live', 'T1 08:33 live']],
  ])('finds the right visit for %s', async (calls, rows) => {
    const network = await liveNetwork(
      new FeedBuilder().trip('A 08:00, B 08:10, C 08:20, B 08:30, A 08:40'),
    );
    await network.poll('08:05', [tripUpdate('T1', calls)]);
    expect(network.board('B', '08:05')).toEqual(rows);
  });
});
