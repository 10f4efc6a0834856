import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { plannerFor, point } from '../../../test/support/planner.js';

const refusal = (code, field) =>
  expect.objectContaining({ body: expect.objectContaining({ code, field }) });

describe('a stop as an end', () => {
  it('reaches the stops within 600 m, but not over a river', async () => {
    const feed = () =>
      new FeedBuilder()
        .stop('A', 0)
        .stop('Near', 500)
        .trip('A 20:00, X 20:30')
        .trip('Near 08:00, B 08:30');
    expect((await plannerFor(feed())).departAt('A', 'B', '07:00')).toEqual([
      '07:50 walk>Near, Near>B (T2) 08:30',
    ]);
    expect(
      (await plannerFor(feed().barrier([250, -900], [250, 900]))).departAt(
        'A',
        'B',
        '07:00',
      ),
    ).toEqual([]);
  });

  it("stands for a station's platforms, with no walk", async () => {
    const { departAt } = await plannerFor(
      new FeedBuilder()
        .stop('Station', 0, 0, { location_type: 1 })
        .stop('Bay', 80, 0, { parent_station: 'Station' })
        .trip('Bay 08:00, B 08:30'),
    );
    expect(departAt('Station', 'B', '07:00')).toEqual([
      '08:00 Bay>B (T1) 08:30',
    ]);
  });

  const windingRoad = () =>
    new FeedBuilder()
      .stop('A', 0)
      .stop('A2', 200)
      .stop('B2', 9000)
      .stop('B', 9200)
      .trip('A 08:00, A2 08:08, B2 08:30, B 08:38');

  it('is where the rider gets on and off, even if a walk would gain minutes', async () => {
    const { departAt, arriveBy } = await plannerFor(windingRoad());
    expect(departAt('A', 'B', '07:00')).toEqual(['08:00 A>B (T1) 08:38']);
    expect(arriveBy('A', 'B', '09:00')).toEqual(['08:00 A>B (T1) 08:38']);
  });

  it('gets the direct bus, not the loop that passes nearby first', async () => {
    const { departAt, arriveBy } = await plannerFor(
      new FeedBuilder()
        .stop('Near', 0)
        .stop('B', 220)
        .trip('A 08:00, Near 08:10, X 08:40, B 09:10')
        .trip('A 08:00, B 08:20'),
    );
    expect(departAt('A', 'B', '07:00')).toEqual(['08:00 A>B (T2) 08:20']);
    expect(arriveBy('A', 'B', '10:00')).toEqual(['08:00 A>B (T2) 08:20']);
  });

  it('gives way to a walk when only that meets the time asked for', async () => {
    const { departAt, arriveBy } = await plannerFor(windingRoad());
    expect(departAt('A', 'B', '08:02')[0]).toBe(
      '08:04 walk>A2, A2>B (T1) 08:38',
    );
    expect(arriveBy('A', 'B', '08:35')[0]).toBe(
      '08:00 A>B2 (T1), walk>B 08:33',
    );
  });
});

describe('coordinates as an end', () => {
  const feed = () =>
    new FeedBuilder()
      .stop('Near', 0)
      .stop('Far', 2000)
      .trip('Near 08:00, B 09:00')
      .trip('Far 08:40, B 08:50');

  it('reach 1 km, and 3 km only when that has no stop', async () => {
    const { departAt } = await plannerFor(feed());
    expect(departAt(point(900), 'B', '07:00')).toEqual([
      '07:43 walk>Near, Near>B (T1) 09:00',
    ]);
    expect(departAt(point(4000), 'B', '07:00')).toEqual([
      '08:03 walk>Far, Far>B (T2) 08:50',
    ]);
  });

  it('are refused beyond that, naming the end', async () => {
    const { departAt } = await plannerFor(feed());
    expect(() => departAt('B', point(5100), '07:00')).toThrow(
      refusal('no_stop_nearby', 'to'),
    );
  });
});

describe('a town as an end', () => {
  const valley = () =>
    new FeedBuilder()
      .town('Valley', {
        box: [
          [0, -1000],
          [6000, 20_000],
        ],
        centre: [3000, 0],
      })
      .town('Next', {
        box: [
          [6000, -1000],
          [9000, 20_000],
        ],
      })
      .stop('Edge', 500)
      .stop('Square', 3000)
      .stop('Border', 5900)
      .stop('Beyond', 6100)
      .trip(
        'X 08:00, Edge 08:20, Square 08:25, Border 08:30, Beyond 08:31, Y 09:00',
      );

  it('is its centre, not the first stop within its border', async () => {
    const { departAt } = await plannerFor(valley());
    expect(departAt('X', 'Valley', '07:00')).toEqual([
      '08:00 X>Square (T1) 08:25',
    ]);
    expect(departAt('Valley', 'Y', '07:00')).toEqual([
      '08:25 Square>Y (T1) 09:00',
    ]);
  });

  it('has routes when its middle is a mountain, and they do not end in its neighbour', async () => {
    const { departAt } = await plannerFor(valley());
    expect(departAt('X', 'Next', '07:00')).toEqual([
      '08:00 X>Beyond (T1) 08:31',
    ]);
  });

  it('ends with a walk into a town that has no stop', async () => {
    const { departAt } = await plannerFor(
      valley().town('Hamlet', {
        box: [
          [0, -3000],
          [6000, -1000],
        ],
        centre: [3000, -1200],
      }),
    );
    expect(departAt('X', 'Hamlet', '07:00')).toEqual([
      '08:00 X>Square (T1), walk>Hamlet 08:46',
    ]);
  });

  it('is the point of its centre when it holds the other end', async () => {
    const { departAt } = await plannerFor(valley());
    expect(departAt(point(3000, 300), 'Valley', '07:00')).toEqual([
      '07:00 walk>Valley 07:05',
    ]);
    expect(departAt('Edge', 'Valley', '07:00')).toEqual([
      '08:20 Edge>Square (T1) 08:25',
    ]);
  });

  it('is refused when the timetable no longer has it', async () => {
    const { departAt } = await plannerFor(valley());
    const gone = { ...point(0), kind: 'town', id: 'gone' };
    expect(() => departAt(gone, 'Y', '07:00')).toThrow(
      refusal('place_not_found', 'from'),
    );
  });
});
