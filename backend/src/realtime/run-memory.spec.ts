import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { liveNetwork } from '../../../test/support/live-builder-board.js';
import {
  cancellation,
  seconds,
  tripUpdate,
} from '../../../test/support/live-builder.js';

const CALLS = 'A 08:00, B 08:10, C 08:20, D 08:30, E 08:40';
const timetable = () => new FeedBuilder().trip(CALLS).trip('Y 07:00, Z 10:00');
/** Shows that the feed is working. */
const another = tripUpdate('T2', 'Z +0');

describe('a late bus', () => {
  it('stays after its scheduled time, until 60 s past its own', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:17', [tripUpdate('T1', 'B +10')]);
    expect(network.board('B', '08:21:00')).toEqual(['T1 08:20 live']);
    expect(network.board('B', '08:21:01')).toEqual([]);
  });

  it('stops looking live 5 minutes after the feed freezes, and stays late', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:07', [tripUpdate('T1', 'B +10')]);
    const overlay = network.overlay('08:07');
    expect(network.overlay('08:12:00')).toBe(overlay);
    expect(network.board('B', '08:12:00')).toEqual(['T1 08:20 live']);
    expect(network.board('B', '08:12:01')).toEqual(['T1 08:20']);
  });

  it('goes back to the timetable where the feed then says NO_DATA', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:05', [tripUpdate('T1', 'B +10')]);
    await network.poll('08:06', [tripUpdate('T1', 'B no-data, C +10')]);
    expect(network.board('B', '08:06')).toEqual(['T1 08:10']);
    expect(network.board('C', '08:06')).toEqual(['T1 08:30 live']);
  });

  it('is on time again when a fresh feed is empty before it starts', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('07:30', [tripUpdate('T1', 'A +10')]);
    await network.poll('07:31', []);
    expect(network.board('B', '07:31')).toEqual(['T1 08:10']);
  });

  it("ages by its own timestamp before the feed's", async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:12', [
      tripUpdate('T1', 'B +10', { timestamp: seconds('08:05') }),
    ]);
    expect(network.board('B', '08:12')).toEqual(['T1 08:20']);
  });

  it("ages from arrival when the publisher's clock is ahead", async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:05', [tripUpdate('T1', 'B +10')], '09:05');
    expect(network.board('B', '08:11')).toEqual(['T1 08:20']);
  });

  it('stays late when it drops out of the feed on its way', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:12', [tripUpdate('T1', 'B +10')]);
    await network.poll('08:13', [another]);
    expect(network.board('B', '08:13')).toEqual(['T1 08:20']);
  });

  it('stays at a stop that it has yet to reach when the feed names one far ahead', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:11', [tripUpdate('T1', 'B +10')]);
    await network.poll('08:13', [tripUpdate('T1', 'E +10')]);
    expect(network.board('B', '08:13')).toEqual(['T1 08:20 live']);
  });

  it('stays there too when it is to make up its delay by then', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:11', [tripUpdate('T1', 'B +10')]);
    await network.poll('08:12', [tripUpdate('T1', 'E +0')]);
    expect(network.board('B', '08:12')).toEqual(['T1 08:20 live']);
  });

  it('is marked where riders still wait for it, once it is cancelled', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:12', [tripUpdate('T1', 'B +10')]);
    await network.poll('08:13', [cancellation('T1')]);
    expect(network.board('B', '08:13')).toEqual(['T1 08:20 cancelled']);
  });
});

describe('a bus that has passed', () => {
  it.each([
    ['drops the stop', [tripUpdate('T1', 'D +0')]],
    ['reports a jam further on', [tripUpdate('T1', 'D +20', { delay: 1200 })]],
    ['has no data for it', [tripUpdate('T1', 'C no-data')]],
    ['drops the trip', [another]],
    ['goes blank', []],
  ])('does not come back when the feed %s', async (_, updates) => {
    const network = await liveNetwork(timetable());
    await network.poll('08:12', [tripUpdate('T1', 'C -9')]);
    await network.poll('08:13', updates);
    expect(network.board('C', '08:13')).toEqual([]);
    expect(network.board('C', '08:19')).toEqual([]);
  });

  it('is known from a feed that only ever names the next stop', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:09', [tripUpdate('T1', 'C 08:13')]);
    await network.poll('08:12', [tripUpdate('T1', 'D 08:21')]);
    expect(network.board('C', '08:12:30')).toEqual([]);
    expect(network.board('C', '08:19')).toEqual([]);
  });

  it('does not come back at a stop that it skipped', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:09', [tripUpdate('T1', 'C skipped')]);
    await network.poll('08:16', [tripUpdate('T1', 'D -6')]);
    expect(network.board('C', '08:16')).toEqual([]);
  });

  it('does not come back at a first stop that it left early', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('07:57', [tripUpdate('T1', 'A -4')]);
    await network.poll('07:58', [another]);
    expect(network.board('A', '07:58')).toEqual([]);
  });

  it('is not one that waits at its first stop before a quick first hop', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('07:56', [tripUpdate('T1', 'A +0, B -5')]);
    await network.poll('07:57', [tripUpdate('T1', 'B -5')]);
    expect(network.board('A', '07:57')).toEqual(['T1 08:00']);
  });

  it('comes back when the feed corrects itself', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:12', [tripUpdate('T1', 'B +0')]);
    await network.poll('08:13', [tripUpdate('T1', 'B +6')]);
    expect(network.board('B', '08:13')).toEqual(['T1 08:16 live']);
  });
});

describe('an early prediction that has gone stale', () => {
  it('does not hide the bus', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:05', [tripUpdate('T1', 'C -8')]);
    expect(network.board('C', '08:05')).toEqual(['T1 08:12 live']);
    expect(network.board('C', '08:15')).toEqual(['T1 08:20']);
  });

  it('holds where the bus was about to arrive', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:11', [tripUpdate('T1', 'C -8')]);
    expect(network.board('C', '08:17')).toEqual([]);
    expect(network.board('D', '08:17')).toEqual(['T1 08:30']);
  });
});

describe('a cancellation', () => {
  const cancelledAt = async (moment: string) => {
    const network = await liveNetwork(timetable());
    await network.poll(moment, [cancellation('T1'), another]);
    return network;
  };

  it('outlives a feed that stops, goes blank or turns stale', async () => {
    const network = await cancelledAt('07:10');
    expect(network.board('B', '07:30')).toEqual(['T1 08:10 cancelled']);
    await network.poll('07:31', []);
    await network.poll('07:40', []);
    await network.poll('07:41', [another], '07:00');
    expect(network.board('B', '07:41')).toEqual(['T1 08:10 cancelled']);
  });

  it('is withdrawn by a working feed before the trip starts', async () => {
    const network = await cancelledAt('07:30');
    await network.poll('07:31', [another]);
    expect(network.board('B', '07:31')).toEqual(['T1 08:10']);
  });

  it('holds down the line when the feed drops it after its start', async () => {
    const network = await cancelledAt('07:59');
    await network.poll('08:01', [another]);
    expect(network.board('D', '08:01')).toEqual(['T1 08:30 cancelled']);
  });

  it('ends when the bus is reported running', async () => {
    const network = await cancelledAt('08:01');
    await network.poll('08:02', [tripUpdate('T1', 'B +3')]);
    expect(network.board('B', '08:02')).toEqual(['T1 08:13 live']);
  });

  it('is forgotten once the run is over', async () => {
    const network = await cancelledAt('08:01');
    await network.poll('10:02', []);
    expect(network.overlay('10:02').runs).toEqual([]);
  });
});

describe('a new timetable', () => {
  const renumbered = (id: string) =>
    new FeedBuilder()
      .trip('Y 07:00, Z 10:00', { id: 'T2', line: 'L0' })
      .trip(CALLS.replace('B', 'N 08:05, B'), { id });

  it.each(['T1', 'new-id'])(
    'keeps what the feed no longer says of %s',
    async (id) => {
      const network = await liveNetwork(timetable());
      await network.poll('08:05', [tripUpdate('T1', 'B -7, C +9')]);
      await network.poll('08:06', [another]);
      await network.reload('08:07', renumbered(id));
      expect(network.board('B', '08:07')).toEqual([]);
      expect(network.board('C', '08:07')).toEqual([`${id} 08:29`]);
    },
  );

  it('keeps a cancellation and an extra bus through an outage', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('07:30', [
      cancellation('T1'),
      tripUpdate(
        { tripId: 'X', routeId: 'L1', scheduleRelationship: 'NEW' },
        'B 08:15, E 08:45',
      ),
    ]);
    await network.poll('07:31', [], '07:00');
    await network.reload('07:32', renumbered('T1'));
    expect(network.board('B', '07:32')).toEqual([
      'T1 08:10 cancelled',
      'X 08:15',
    ]);
  });

  it('gets the updates that the old one had no trip for', async () => {
    const network = await liveNetwork(timetable());
    await network.poll('08:05', [tripUpdate('new-id', 'C +2')]);
    await network.reload('08:06', renumbered('new-id'));
    expect(network.board('C', '08:06')).toEqual(['new-id 08:22 live']);
  });
});

it('gives whole times that never go back, and no bus twice, whatever the polls say', async () => {
  const optional = { requiredKeys: [] };
  const time = fc.oneof(
    fc.integer({ min: seconds('07:30'), max: seconds('09:30') }),
    fc.maxSafeInteger(),
  );
  const event = fc.record(
    { time, scheduledTime: time, delay: fc.integer({ min: -3000, max: 3000 }) },
    optional,
  );
  const call = fc.record(
    {
      stopId: fc.constantFrom(...'ABCDEZ?'),
      stopSequence: fc.nat(6),
      arrival: event,
      departure: event,
      scheduleRelationship: fc.nat(3),
    },
    optional,
  );
  const name = {
    tripId: fc.constantFrom('T1', 'T1', 'X'),
    startDate: fc.constantFrom('20270112', '20270113', '99991231', 'soon'),
    startTime: fc.constantFrom('08:00:00', '08:15:00', '99:00:00'),
  };
  const update = fc.record({
    trip: fc.record(
      { ...name, routeId: fc.constant('L1'), scheduleRelationship: fc.nat(8) },
      optional,
    ),
    tripProperties: fc.record(name, optional),
    stopTimeUpdate: fc.array(call, { maxLength: 5 }),
  });
  const polls = fc.array(
    fc.array(fc.record({ tripUpdate: update }), { maxLength: 3 }),
    { maxLength: 6 },
  );

  await fc.assert(
    fc.asyncProperty(polls, async (feeds) => {
      const network = await liveNetwork(timetable());
      for (const [index, entities] of feeds.entries()) {
        const now = `08:${index}0`;
        await network.poll(now, entities);
        const { runs } = network.overlay(now);
        for (const { arrivals, departures } of runs) {
          const times = [...arrivals].flatMap((arrival, at) => [
            arrival,
            departures[at],
          ]);
          expect(times.every(Number.isInteger)).toBe(true);
          expect(times).toEqual(times.toSorted((a, b) => a - b));
        }
        const replaced = runs
          .filter((run) => run.replaces)
          .map((run) => `${run.replaces.id} ${run.day}`);
        expect(replaced).toEqual([...new Set(replaced)]);
      }
    }),
    { seed: 8, numRuns: 300 },
  );
});
