import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { plannerFor, point } from '../../../test/support/planner.js';

const fromSeven = async (feed, from = 'A', to = 'Z') =>
  (await plannerFor(feed)).departAt(from, to, '07:00');

describe('which journeys are offered', () => {
  it('gives the five earliest, or for arrive-by the five latest', async () => {
    const feed = new FeedBuilder();
    for (let hour = 10; hour < 20; hour++)
      feed.trip(`A ${hour}:00, Z ${hour}:30`);
    const { departAt, arriveBy } = await plannerFor(feed);
    const hours = (results) => results.map((text) => Number.parseInt(text));
    expect(hours(departAt('A', 'Z', '11:00'))).toEqual([11, 12, 13, 14, 15]);
    expect(hours(arriveBy('A', 'Z', '18:30'))).toEqual([18, 17, 16, 15, 14]);
  });

  it('gives the fifth place to a journey that leaves last but arrives sooner', async () => {
    const feed = new FeedBuilder();
    for (const minute of [10, 20, 30, 40])
      feed.trip(`A 07:${minute}, Z 09:${minute}`);
    for (const tens of [1, 2])
      feed
        .trip(`A 08:${tens}0, B 08:${tens}4`)
        .trip(`B 08:${tens}6, Z 08:${tens}9`);
    const arrivals = (await fromSeven(feed)).map((text) => text.slice(-5));
    expect(arrivals).toEqual(['09:10', '09:20', '09:30', '08:19', '08:29']);
  });

  it('never changes only to end up on the first bus', async () => {
    const feed = new FeedBuilder()
      .trip('A 08:00, B 08:10, C 08:50, Z 09:00')
      .trip('B 08:15, C 08:25', { line: 'L2' });
    expect(await fromSeven(feed)).toEqual(['08:00 A>Z (T1) 09:00']);
  });

  it('never gives two results that differ only in the last stop', async () => {
    const feed = new FeedBuilder()
      .stop('Y', 0)
      .stop('Z', 400)
      .trip('A 08:00, Y 08:30, Z 08:31');
    expect(await fromSeven(feed, 'A', point(300))).toEqual([
      '08:00 A>Z (T1), walk>point 08:32',
    ]);
  });

  it.each([
    ['the same stop', 'B', '08:00 A>B (T1), B>Z (T2) 09:20'],
    [
      'the stop across the road',
      'Opposite',
      '08:00 A>B (T1), walk>Opposite, Opposite>Z (T2) 09:20',
    ],
  ])(
    'never rides away and back to %s to fill time',
    async (_, stop, expected) => {
      const feed = new FeedBuilder()
        .stop('B', 0)
        .stop('Opposite', 30)
        .trip('A 08:00, B 08:10, C 08:30')
        .trip(`C 08:40, ${stop} 09:00, Z 09:20`, { line: 'L2' });
      expect(await fromSeven(feed)).toEqual([expected]);
    },
  );

  it('gives one result for a bus that makes the journey twice', async () => {
    const feed = new FeedBuilder().trip('A 08:00, Z 08:10, A 08:20, Z 08:30');
    expect(await fromSeven(feed)).toEqual(['08:00 A>Z (T1) 08:10']);
  });

  it('never rides out and back between two walks', async () => {
    const feed = new FeedBuilder()
      .stop('M', 0)
      .trip('M 08:00, X 08:10')
      .trip('X 08:20, M 08:30');
    expect(await fromSeven(feed, point(-800), point(800))).toEqual([]);
  });

  it.each([
    ['08:51', 1],
    ['08:50', 2],
  ])(
    'keeps a transfer only if it gains 10 minutes: arriving %s gives %i',
    async (time, count) => {
      const feed = new FeedBuilder()
        .trip('A 08:00, Z 09:00')
        .trip('A 08:00, B 08:10')
        .trip(`B 08:20, Z ${time}`);
      expect(await fromSeven(feed)).toHaveLength(count);
    },
  );

  it.each([
    ['09:29', 2],
    ['09:30', 1],
  ])(
    'drops a journey with a transfer that is 30 minutes longer: arriving %s gives %i',
    async (time, count) => {
      const feed = new FeedBuilder()
        .trip('A 08:00, B 08:10')
        .trip(`B 08:20, Z ${time}`)
        .trip('B 08:20, C 08:30')
        .trip('C 08:40, Z 09:00');
      expect(await fromSeven(feed)).toHaveLength(count);
    },
  );

  it('among equals walks least, then leaves most time to change', async () => {
    const feed = new FeedBuilder()
      .stop('D', 0)
      .stop('D2', 200)
      .trip('A 08:00, B 08:10, C 08:20, D 08:30')
      .trip('B 08:15, C 08:30, D2 08:50, Z 09:00', { line: 'L2' });
    expect(await fromSeven(feed)).toEqual(['08:00 A>C (T1), C>Z (T2) 09:00']);
  });

  it('judges on the minutes shown, so seconds never buy a walk', async () => {
    const feed = new FeedBuilder()
      .stop('Z', 0)
      .stop('Y', 50)
      .trip('A 08:00:00, Z 08:30:59')
      .trip('A 08:00:50, Y 08:29:10');
    expect(await fromSeven(feed)).toEqual(['08:00 A>Z (T1) 08:30']);
  });
});

describe('long waits', () => {
  const overnight = () =>
    new FeedBuilder()
      .trip('A 23:50, B 24:30', { days: 'tue' })
      .trip('B 06:00, Z 06:30');

  it('are not offered when a morning journey exists', async () => {
    const { departAt } = await plannerFor(
      overnight().trip('A 06:10, B 06:50').trip('B 07:00, Z 07:30'),
    );
    expect(departAt('A', 'Z', '23:30')).toEqual([
      '03-03T06:10 A>B (T3), B>Z (T4) 03-03T07:30',
    ]);
  });

  it('are offered, and marked, when there is nothing else', async () => {
    const { journeys } = await plannerFor(overnight());
    expect(journeys('A', 'Z', '23:30')).toMatchObject([
      { longWait: true, durationSec: 400 * 60 },
    ]);
  });
});

describe('walking the whole way', () => {
  const street = () =>
    new FeedBuilder()
      .stop('A', 0)
      .stop('Z', 800)
      .trip('A 07:30, Z 07:33')
      .trip('A 07:50, Z 07:53');

  it('is the answer for two points 300 m apart', async () => {
    const { departAt, arriveBy } = await plannerFor(street());
    expect(departAt(point(0), point(300), '07:00')).toEqual([
      '07:00 walk>point 07:05',
    ]);
    expect(arriveBy(point(0), point(300), '07:00')).toEqual([
      '06:54 walk>point 07:00',
    ]);
  });

  it('keeps a shorter bus that arrives within 30 minutes of it', async () => {
    expect(await fromSeven(street())).toEqual([
      '07:00 walk>Z 07:14',
      '07:30 A>Z (T1) 07:33',
    ]);
  });

  it('is not offered across a river', async () => {
    expect(await fromSeven(street().barrier([400, -900], [400, 900]))).toEqual([
      '07:30 A>Z (T1) 07:33',
      '07:50 A>Z (T2) 07:53',
    ]);
  });
});
