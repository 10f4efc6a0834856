import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../../test/support/feed-builder.js';

const clock = (seconds: number) =>
  [seconds / 3600, (seconds / 60) % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

/** Trip T1 as loaded, beside a sound trip that keeps the feed alive. */
const load = async (feed: FeedBuilder) => {
  const { timetable, report } = await feed.trip('Y 12:00, Z 12:10').load();
  const trips = timetable.tripsById.get('T1') ?? [];
  return {
    runs: trips.map(({ pattern, start, departures }) =>
      Array.from(
        pattern.stops,
        (stop, at) =>
          `${timetable.stops[stop].id} ${clock(start + departures[at])}`,
      ).join(', '),
    ),
    directions: trips[0]?.directions,
    report: report.describe().join('\n'),
  };
};

const trip = (...args: Parameters<FeedBuilder['trip']>) =>
  new FeedBuilder()
    .stop('A', 0)
    .stop('B', 1000)
    .stop('C', 4000)
    .stop('D', 5000)
    .trip(...args);

const everyHalfHour = {
  trip_id: 'T1',
  start_time: '06:00:00',
  end_time: '07:00:00',
  headway_secs: 1800,
};

describe('times', () => {
  it('takes rows in any order, and a row given twice once', async () => {
    const feed = trip('A 08:00, B 08:10, C 08:20').edit(
      'stop_times.txt',
      (text) => {
        const [header, a, b, c, y, z] = text.split('\n');
        return [header, c, z, a, y, b, a].join('\n');
      },
    );
    expect(await load(feed)).toMatchObject({
      runs: ['A 08:00, B 08:10, C 08:20'],
      report: '',
    });
  });

  it('fills blank times by distance', async () => {
    const { runs } = await load(trip('A 8:00, B, C, D 8:10'));
    expect(runs).toEqual(['A 08:00, B 08:02, C 08:08, D 08:10']);
  });

  it("prefers the feed's own distances", async () => {
    const calls = [0, 4.5, 5].map((km) => ({ shape_dist_traveled: km }));
    const { runs } = await load(trip('A 08:00, B, C 08:10', { calls }));
    expect(runs).toEqual(['A 08:00, B 08:09, C 08:10']);
  });

  it('reads a clock that wraps at midnight', async () => {
    const { runs } = await load(trip('A 23:50, B 00:05, C 00:20'));
    expect(runs).toEqual(['A 23:50, B 24:05, C 24:20']);
  });

  it('runs frequencies up to their end, and not at the times of the template', async () => {
    const { runs } = await load(
      trip('A 10:00, B 10:10').row('frequencies.txt', everyHalfHour),
    );
    expect(runs).toEqual(['A 06:00, B 06:10', 'A 06:30, B 06:40']);
  });
});

describe('a trip with a broken row', () => {
  it.each([
    [{ stop_id: 'X' }, 'stop_id is no stop in stops.txt (line 3: "X")'],
    [
      { arrival_time: '8h10' },
      'arrival_time is not a time like 08:05:00 (line 3: "8h10")',
    ],
    [{ stop_sequence: 'two' }, 'stop_sequence is not a whole number'],
    [
      {
        arrival_time: '',
        departure_time: '',
        start_pickup_drop_off_window: '08:00:00',
      },
      'on-demand service',
    ],
    [{ stop_id: '', location_id: 'zone' }, 'on-demand service'],
  ])('loses only the call with %j', async (fault, cause) => {
    const { runs, report } = await load(
      trip('A 08:00, B 08:10, C 08:20', { calls: [{}, fault] }),
    );
    expect(runs).toEqual(['A 08:00, C 08:20']);
    expect(report).toContain(cause);
  });

  it.each([
    [{ arrival_time: 'soon' }, 'C'],
    [{ stop_id: 'X' }, 'Line L1'],
    [{ stop_sequence: '' }, 'Line L1'],
    [{ trip_id: 'T!' }, 'Line L1'],
  ])(
    'never heads for the stop before its last, with %j',
    async (fault, direction) => {
      const { directions } = await load(
        trip('A 08:00, B 08:10, C 08:20', { calls: [{}, {}, fault] }),
      );
      expect(directions).toEqual([direction, direction]);
    },
  );

  it.each([{ arrival_time: '?' }, { stop_sequence: '?' }, { trip_id: '?' }])(
    'guesses no blank time across the timed call lost to %j',
    async (fault) => {
      const { runs } = await load(
        trip('A 08:00, B, C 08:04, D 09:00', { calls: [{}, {}, fault] }),
      );
      expect(runs).toEqual(['A 08:00, D 09:00']);
    },
  );

  it('counts frequencies from a first call whose stop is unknown', async () => {
    const feed = trip('A 10:00, B 10:10, C 10:20', {
      calls: [{ stop_id: 'X' }],
    });
    const { runs } = await load(feed.row('frequencies.txt', everyHalfHour));
    expect(runs).toEqual(['B 06:10, C 06:20', 'B 06:40, C 06:50']);
  });

  it.each([
    ['times go back', trip('A 08:00, B 09:10, C 08:20')],
    [
      'one stop_sequence',
      trip('A 08:00, B 08:10, C 08:20', { calls: [{}, { stop_sequence: 3 }] }),
    ],
    ['fewer than two', trip('A 08:00, B')],
    [
      'when its frequencies start',
      trip('A 10:00, B 10:10').row('frequencies.txt', {
        ...everyHalfHour,
        headway_secs: 0,
      }),
    ],
  ])('is left out, and the report says "%s"', async (cause, feed) => {
    const { runs, report } = await load(feed);
    expect(runs).toEqual([]);
    expect(report).toContain(cause);
  });

  it('never gives a call or a last stop that the sound trip lacks', async () => {
    const column = fc.constantFrom(
      'trip_id',
      'stop_id',
      'stop_sequence',
      'arrival_time',
      'departure_time',
    );
    const faults = fc.array(fc.option(column, { freq: 2 }), {
      minLength: 5,
      maxLength: 5,
    });
    await fc.assert(
      fc.asyncProperty(faults, fc.boolean(), async (columns, repeats) => {
        const [sound, broken] = await Promise.all(
          [[], columns.map((name) => (name ? { [name]: '?' } : {}))].map(
            (calls) => {
              const feed = trip('A 08:00, B 08:10, C 08:20, D 08:30, E 08:40', {
                calls,
              });
              return load(
                repeats ? feed.row('frequencies.txt', everyHalfHour) : feed,
              );
            },
          ),
        );
        for (const call of broken.runs.flatMap((run) => run.split(', '))) {
          expect(sound.runs.join()).toContain(call);
        }
        expect(['E', 'Line L1', undefined]).toContain(broken.directions?.[0]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('directions', () => {
  it.each([
    ['the last stop', '', ',,,', 'D,D,D,D'],
    ["the trip's sign", 'Coast', ',,,', 'Coast,Coast,Coast,Coast'],
    ['a sign that changes on the way', 'Coast', 'C,C,,', 'C,C,Coast,Coast'],
    ['a sign that changes for the last hop', 'Loop', 'C,C,D,D', 'C,C,D,D'],
    ["no next stop's name", 'Coast', 'B,c,D,D', 'Coast,Coast,Coast,Coast'],
    ["no next stop's name, and else the last stop", '', 'B,C,D,', 'D,D,D,D'],
  ])('shows %s', async (_, headsign, signs, expected) => {
    const calls = signs.split(',').map((sign) => ({ stop_headsign: sign }));
    const { directions } = await load(
      trip('A 08:00, B 08:10, C 08:20, D 08:30', { headsign, calls }),
    );
    expect(directions.join()).toBe(expected);
  });
});
