import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { liveNetwork } from '../../../test/support/live-builder-board.js';
import {
  cancellation,
  seconds,
  tripUpdate,
} from '../../../test/support/live-builder.js';

const twoWays = () =>
  liveNetwork(
    new FeedBuilder()
      .stop('Z', 0)
      .trip('A 08:00, B 08:10, C 08:20', { direction: 0, headsign: 'Coast' })
      .trip('C 08:00, B 08:12, A 08:20', { direction: 1 }),
  );

const boardAfter = async (...updates: object[]) => {
  const network = await twoWays();
  await network.poll('07:55', updates);
  return network.board('B', '07:55');
};

describe('finding the run that an update is about', () => {
  it('goes by route, direction and start time when there is no id', async () => {
    const trip = {
      routeId: 'L1',
      directionId: 1,
      startTime: '08:00:00',
      startDate: '20270112',
    };
    expect(await boardAfter(tripUpdate(trip, 'B 08:15'))).toEqual([
      'T1 08:10',
      'T2 08:15 live',
    ]);
  });

  it('counts an unknown, ambiguous or misplaced update as unmatched', async () => {
    const network = await twoWays();
    const matches = await network.poll('07:55', [
      tripUpdate('T9', 'B +5'),
      tripUpdate({ routeId: 'L1', startTime: '08:00:00' }, 'B +5'),
      tripUpdate('T1', 'Z +5'),
      tripUpdate('T2', 'B +1'),
    ]);
    expect(matches).toEqual({ updates: 4, matched: 1 });
    expect(network.board('B', '07:55')).toEqual(['T1 08:10', 'T2 08:13 live']);
  });

  it('keeps to the start date', async () => {
    const network = await twoWays();
    await network.poll('07:55', [
      tripUpdate({
        tripId: 'T1',
        startDate: '20270113',
        scheduleRelationship: 'CANCELED',
      }),
    ]);
    expect(network.board('A', '07:55', 25 * 60)).toEqual([
      'T1 08:00',
      'T1 2027-01-13 08:00 cancelled',
    ]);
  });

  it.each([
    [{}, 'A +5'],
    [{ startDate: '20270111' }, 'A +5'],
    [{ startDate: '20270112' }, 'A 01:35'],
  ])("finds last night's bus from %j and %s", async (date, call) => {
    const network = await liveNetwork(
      new FeedBuilder().trip('A 25:30, B 25:50'),
    );
    await network.poll('01:20', [tripUpdate({ tripId: 'T1', ...date }, call)]);
    expect(network.board('A', '01:20')).toEqual(['T1 01:35 live']);
  });

  it("does not let yesterday's frozen feed cancel today's bus", async () => {
    const network = await twoWays();
    await network.poll('07:55', [cancellation('T1')], '2027-01-11 07:55');
    expect(network.board('A', '07:55')).toEqual(['T1 08:00']);
  });

  it.each([
    [
      { startTime: '08:20:00' },
      'A +3',
      ['T1 08:00', 'T1 08:23 live', 'T1 08:40'],
    ],
    [
      { startTime: '08:24:00', scheduleRelationship: 'UNSCHEDULED' },
      'A 08:25',
      ['T1 08:00', 'T1 08:25 live', 'T1 08:40'],
    ],
    [{}, 'A 08:42', ['T1 08:00', 'T1 08:20', 'T1 08:42 live']],
    [{}, 'A +3', ['T1 08:00', 'T1 08:20', 'T1 08:40']],
  ])(
    'tells the buses of a frequency apart by %j and %s',
    async (trip, call, rows) => {
      const network = await liveNetwork(
        new FeedBuilder().trip('A 00:00, B 00:10').row('frequencies.txt', {
          trip_id: 'T1',
          start_time: '08:00:00',
          end_time: '09:00:00',
          headway_secs: 1200,
        }),
      );
      await network.poll('07:55', [
        tripUpdate({ tripId: 'T1', ...trip }, call),
      ]);
      expect(network.board('A', '07:55')).toEqual(rows);
    },
  );
});

describe('trips that differ from the timetable', () => {
  const extra = (scheduleRelationship: string) =>
    tripUpdate(
      { tripId: 'X', routeId: 'L1', scheduleRelationship },
      'A 08:20, B 08:30, nowhere 08:35, Z 08:40',
    );
  const duplicate = tripUpdate(
    { tripId: 'T1', scheduleRelationship: 'DUPLICATED' },
    'B +1',
    {
      tripProperties: {
        tripId: 'X',
        startDate: '20270112',
        startTime: '08:19:00',
      },
    },
  );

  it('marks a CANCELED trip, whatever its calls say', async () => {
    const update = tripUpdate(
      { tripId: 'T1', scheduleRelationship: 'CANCELED' },
      'B +5',
    );
    expect(await boardAfter(update)).toEqual([
      'T1 08:10 cancelled',
      'T2 08:12',
    ]);
  });

  it('hides a DELETED trip', async () => {
    const update = tripUpdate({
      tripId: 'T1',
      scheduleRelationship: 'DELETED',
    });
    expect(await boardAfter(update)).toEqual(['T2 08:12']);
  });

  it.each([
    ['NEW', [extra('NEW')]],
    ['ADDED', [extra('ADDED')]],
    ['DUPLICATED', [duplicate]],
    ['NEW and ADDED', [extra('NEW'), extra('ADDED')]],
    ['DUPLICATED and ADDED', [duplicate, extra('ADDED')]],
  ])('runs one more bus for %s', async (_, updates) => {
    expect(await boardAfter(...updates)).toEqual([
      'T1 08:10',
      'T2 08:12',
      'X 08:30 live',
    ]);
  });

  it('copies a known trip that is ADDED at another time', async () => {
    const update = tripUpdate({
      tripId: 'T1',
      startTime: '08:30:00',
      scheduleRelationship: 'ADDED',
    });
    expect(await boardAfter(update)).toEqual([
      'T1 08:10',
      'T2 08:12',
      'T1 08:40',
    ]);
  });

  it("runs a REPLACEMENT in the trip's place, once, as its times move", async () => {
    const network = await twoWays();
    const trip = { tripId: 'T1', scheduleRelationship: 'REPLACEMENT' };
    await network.poll('08:01', [tripUpdate('T1', 'B +1')]);
    await network.poll('08:03', [
      tripUpdate(trip, 'A 08:01, Z 08:14, C 08:30'),
    ]);
    await network.poll('08:04', [
      tripUpdate(trip, 'A 08:02, Z 08:15, C 08:31'),
    ]);
    expect(network.board('B', '08:04')).toEqual(['T2 08:12']);
    expect(network.board('Z', '08:04')).toEqual(['T1 08:15 live']);
    expect(network.departures('Z', '08:04')[0].direction).toBe('Coast');
  });

  it('shows a NEW trip that has only scheduled times as scheduled', async () => {
    const call = (stopId: string, time: string) => ({
      stopId,
      scheduleRelationship: 'NO_DATA',
      departure: { scheduledTime: seconds(time) },
    });
    const update = tripUpdate(
      { tripId: 'X', routeId: 'L1', scheduleRelationship: 'NEW' },
      [call('B', '08:30'), call('Z', '08:40')],
    );
    expect(await boardAfter(update)).toContain('X 08:30');
  });

  it('cancels an extra bus by its id', async () => {
    const network = await twoWays();
    await network.poll('08:15', [extra('NEW')]);
    await network.poll('08:16', [cancellation('X')]);
    expect(network.board('B', '08:16')).toEqual(['X 08:30 cancelled']);
  });
});
