import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import {
  liveNetwork,
  rowOf,
} from '../../../test/support/live-builder-board.js';
import {
  cancellation,
  tripUpdate,
} from '../../../test/support/live-builder.js';

describe("a stop's departures", () => {
  it("shows yesterday's 25:30 bus at 01:00, among today's", async () => {
    const network = await liveNetwork(
      new FeedBuilder()
        .trip('A 25:30, B 25:50', { days: 'mon' })
        .trip('A 01:15, B 01:35', { days: 'tue' })
        .trip('A 25:20, B 25:40', { days: 'tue' }),
    );
    expect(network.board('A', '01:00')).toEqual(['T2 01:15', 'T1 01:30']);
  });

  it('leaves out a bus that ends here, and one that only sets down', async () => {
    const network = await liveNetwork(
      new FeedBuilder()
        .trip('A 08:00, B 08:10')
        .trip('A 08:05, B 08:15, C 08:25', { noPickup: ['B'] })
        .trip('B 08:20, A 08:30'),
    );
    expect(network.board('B', '08:00')).toEqual(['T3 08:20']);
  });

  it('counts two calls in a row at one stop as one', async () => {
    const network = await liveNetwork(
      new FeedBuilder().trip('A 08:00, B 08:10, B 08:15, C 08:25, C 08:26'),
    );
    expect(network.board('B', '08:00')).toEqual(['T1 08:15']);
    expect(network.board('C', '08:00')).toEqual([]);
  });

  it("has a loop's start, and each call on the way, but not its return", async () => {
    const network = await liveNetwork(
      new FeedBuilder().trip('A 08:00, B 08:10, C 08:20, B 08:30, A 08:40'),
    );
    expect(network.board('A', '07:55')).toEqual(['T1 08:00']);
    expect(network.board('B', '07:55')).toEqual(['T1 08:10', 'T1 08:30']);
  });

  it('runs from 60 s ago to the last minute asked for', async () => {
    const network = await liveNetwork(
      new FeedBuilder().trip('A 08:00, B 08:10').trip('A 09:31:01, B 09:40'),
    );
    expect(network.board('A', '08:01:00')).toEqual(['T1 08:00']);
    expect(network.board('A', '08:01:01')).toEqual(['T2 09:31']);
  });

  it('filters and sorts on the predicted time', async () => {
    const network = await liveNetwork(
      new FeedBuilder()
        .trip('A 08:00, B 08:10')
        .trip('A 08:05, B 08:15')
        .trip('A 08:25, B 08:35')
        .trip('A 08:32, B 08:42'),
    );
    await network.poll('08:00', [
      tripUpdate('T1', 'A +10'),
      tripUpdate('T3', 'A +10'),
      tripUpdate('T4', 'A -3'),
    ]);
    expect(network.board('A', '08:00', 30)).toEqual([
      'T2 08:05',
      'T1 08:10 live',
      'T4 08:29 live',
    ]);
  });

  it.each([
    ['2027-03-27', '26:30', '2027-03-28 01:45', '2027-03-28T03:30:00+02:00'],
    ['2027-03-28', '08:00', '2027-03-28 07:00', '2027-03-28T08:00:00+02:00'],
    ['2027-03-28', '00:20', '2027-03-27 22:00', '2027-03-27T23:20:00+01:00'],
    ['2027-10-30', '27:30', '2027-10-31 02:10', '2027-10-31T02:30:00+01:00'],
    ['2027-10-31', '23:50', '2027-10-31 23:00', '2027-10-31T23:50:00+01:00'],
  ])('follows the clock change for %s %s', async (days, start, now, time) => {
    const network = await liveNetwork(
      new FeedBuilder().trip(`A ${start}, B ${start}:50`, { days }),
    );
    expect(network.departures('A', now)).toMatchObject([{ time }]);
  });

  it("merges a station's platforms", async () => {
    const network = await liveNetwork(
      new FeedBuilder()
        .stop('S', 0, 0, { location_type: 1 })
        .stop('P1', 10, 0, { parent_station: 'S' })
        .stop('P2', 20, 0, { parent_station: 'S' })
        .trip('P1 08:10, B 08:20')
        .trip('P2 08:05, C 08:20'),
    );
    expect(network.board('S', '08:00')).toEqual(['T2 08:05', 'T1 08:10']);
    expect(network.board('P1', '08:00')).toEqual(['T1 08:10']);
  });
});

describe('boards for many stops and lines', () => {
  const twoWays = () =>
    new FeedBuilder()
      .trip('A 08:00, B 08:10, C 08:20', { direction: 0 })
      .trip('A 09:00, B 09:10, C 09:20', { direction: 0 })
      .trip('C 08:30, B2 08:40, A 08:50', { direction: 1 });

  it('looks a week ahead for the next bus, and no further', async () => {
    const network = await liveNetwork(
      new FeedBuilder()
        .trip('A 08:00, Z 09:00', { days: 'tue' })
        .trip('B 08:00, Z 09:00', { days: '2027-01-20' }),
    );
    const { stops } = network.boards({ stopIds: ['A', 'B'] }, '08:02');
    expect(stops.map(({ departures }) => departures.map(rowOf))).toEqual([
      ['T1 2027-01-19 08:00'],
      [],
    ]);
  });

  it('does not count a cancelled bus among the next two', async () => {
    const network = await liveNetwork(twoWays());
    await network.poll('07:50', [cancellation('T1')]);
    const [board] = network.boards({ stopIds: ['B'] }, '07:50').stops;
    expect(board.lineIds).toEqual(['L1']);
    expect(board.departures.map(rowOf)).toEqual([
      'T1 08:10 cancelled',
      'T2 09:10',
      'T1 2027-01-13 08:10',
    ]);
  });

  const directionsOf = ({ lines: [line] }) =>
    line.directions.map(({ direction, stop, departures }) => [
      direction,
      stop.id,
      ...departures.map(rowOf),
    ]);

  it("shows a line from the rider's stop, and else from its first", async () => {
    const network = await liveNetwork(twoWays());
    expect(
      directionsOf(
        network.boards({ stopIds: ['B'], lineIds: ['L1'] }, '07:50'),
      ),
    ).toEqual([
      ['C', 'B', 'T1 08:10'],
      ['A', 'C', 'T3 08:30'],
    ]);
  });

  it('puts an extra bus under the direction that it goes', async () => {
    const network = await liveNetwork(twoWays());
    await network.poll('07:50', [
      tripUpdate(
        { tripId: 'X', routeId: 'L1', scheduleRelationship: 'NEW' },
        'C 07:52, A 07:58',
      ),
    ]);
    expect(directionsOf(network.boards({ lineIds: ['L1'] }, '07:50'))).toEqual([
      ['C', 'A', 'T1 08:00'],
      ['A', 'C', 'X 07:52 live'],
    ]);
  });

  it('marks a stop or line that has left the timetable', async () => {
    const network = await liveNetwork(twoWays());
    expect(
      network.boards({ stopIds: ['gone'], lineIds: ['gone'] }, '08:00'),
    ).toEqual({
      stops: [{ stopId: 'gone', stop: null, lineIds: [], departures: [] }],
      lines: [{ lineId: 'gone', line: null, directions: [] }],
    });
  });
});
