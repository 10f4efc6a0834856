import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import {
  cancellation,
  liveFeed,
  tripUpdate,
} from '../../../test/support/live-builder.js';
import { plannerFor } from '../../../test/support/planner.js';
import { overlayFrom } from '../../../test/support/live-overlay.js';

const days = 'tue';
const network = () =>
  new FeedBuilder()
    .trip('A 08:00, M 08:10, B 08:20', { id: 'Feeder', days })
    .trip('B 08:25, Z 08:45', { id: 'First', line: 'L2', days })
    .trip('B 08:55, Z 09:15', { id: 'Second', line: 'L2', days });

const liveAt = async (time, updates, feed = network()) => {
  const planner = await plannerFor(feed);
  const now = planner.secondsOf(time);
  const overlay = await overlayFrom(
    planner.region.timetable,
    liveFeed(now, updates),
    now,
  );
  return {
    journeys: (from, to) => planner.journeys(from, to, time, { overlay }),
    departAt: (from, to, when = time) =>
      planner.departAt(from, to, when, { overlay }),
    arriveBy: (from, to, when) =>
      planner.arriveBy(from, to, when, { overlay, now: time }),
  };
};

describe('live data in a search', () => {
  it('removes a connection that a delay breaks', async () => {
    const { departAt, arriveBy } = await liveAt('07:55', [
      tripUpdate('Feeder', 'A +6'),
    ]);
    expect(departAt('A', 'Z')).toEqual([
      '08:06 A>B (Feeder), B>Z (Second) 09:15',
    ]);
    expect(arriveBy('A', 'Z', '09:00')).toEqual([]);
  });

  it('offers a late bus that can now be caught, and marks it', async () => {
    const { departAt, journeys } = await liveAt('08:30', [
      tripUpdate('First', 'B +10'),
    ]);
    expect(departAt('B', 'Z')).toEqual([
      '08:35 B>Z (First) 08:55',
      '08:55 B>Z (Second) 09:15',
    ]);
    expect(
      journeys('B', 'Z').map(({ sections }) => sections[0].realtime),
    ).toEqual([true, false]);
  });

  it('leaves out a cancelled bus, on that day only', async () => {
    const { departAt } = await liveAt('07:55', [cancellation('First')]);
    expect(departAt('B', 'Z')).toEqual(['08:55 B>Z (Second) 09:15']);
    expect(departAt('B', 'Z', '2027-03-09T07:55')).toHaveLength(2);
  });

  it('neither boards nor alights at a skipped stop', async () => {
    const { departAt } = await liveAt('07:55', [
      tripUpdate('Feeder', 'A +2, M skipped'),
    ]);
    expect([...departAt('M', 'B'), ...departAt('A', 'M')]).toEqual([]);
    expect(departAt('A', 'B')).toEqual(['08:02 A>B (Feeder) 08:22']);
  });

  it('rides an extra bus', async () => {
    const tripProperties = {
      tripId: 'Extra',
      startDate: '20270302',
      startTime: '08:40:00',
    };
    const extra = tripUpdate(
      { tripId: 'First', scheduleRelationship: 'DUPLICATED' },
      [],
      { tripProperties },
    );
    const { departAt } = await liveAt('08:30', [extra]);
    expect(departAt('B', 'Z')[0]).toBe('08:40 B>Z (Extra) 09:00');
  });

  it('stays on board a late bus only while it can make its next trip', async () => {
    const through = () =>
      new FeedBuilder()
        .trip('A 08:00, B 08:20', { block: 'X', days })
        .trip('B 08:22, Z 08:40', { block: 'X', days });
    const slightly = await liveAt(
      '07:55',
      [tripUpdate('T1', 'A +1')],
      through(),
    );
    expect(slightly.departAt('A', 'Z')).toEqual([
      '08:01 A>B (T1), B>Z (T2) 08:40',
    ]);
    const cancelled = await liveAt('07:55', [cancellation('T2')], through());
    expect(cancelled.departAt('A', 'Z')).toEqual([]);
  });
});
