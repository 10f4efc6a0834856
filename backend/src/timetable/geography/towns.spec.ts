import { describe, expect, it } from 'vitest';

import { FeedBuilder, at } from '../../../../test/support/feed-builder.js';
import { metresBetween } from '../../common/geo.js';

const valley = {
  box: [
    [-1000, -1000],
    [9000, 9000],
  ],
};
const stopsAt = (a: number, b: number) =>
  new FeedBuilder().stop('A', a).stop('B', b).trip('A 08:00, B 08:10');

describe("a stop's town", () => {
  it('is its polygon, else the nearest point within 5 km, else none', async () => {
    const { stopPlaces } = await stopsAt(8900, 9100)
      .stop('C', 14_000)
      .stop('D', 21_100)
      .town('Valley', valley)
      .town('Near', { point: [9000, 0] })
      .town('Far', { point: [16_000, 0] })
      .load();
    expect(stopPlaces.map(({ town }) => town)).toEqual([
      'Valley',
      'Near',
      'Far',
      undefined,
    ]);
  });

  it('is the enclave where two borders hold it', async () => {
    const { stopPlaces } = await stopsAt(0, 5000)
      .town('Valley', valley)
      .town('Enclave', {
        box: [
          [-100, -100],
          [100, 100],
        ],
      })
      .load();
    expect(stopPlaces.map(({ town }) => town)).toEqual(['Enclave', 'Valley']);
  });

  it('is one town when its border comes in two features', async () => {
    const { towns } = await stopsAt(0, 12_000)
      .town('Valley', valley)
      .town('Valley', {
        box: [
          [11_000, -500],
          [13_000, 500],
        ],
      })
      .load();
    expect([...towns.values()]).toMatchObject([{ stops: [0, 1] }]);
  });
});

describe("a town's centre", () => {
  const centreOf = async (feed: FeedBuilder) =>
    (await feed.load()).towns.get('town:valley')!.place;

  it("is the file's", async () => {
    const feed = stopsAt(0, 100).town('Valley', {
      ...valley,
      centre: [700, 0],
    });
    expect(await centreOf(feed)).toMatchObject(at(700));
  });

  it('is else the stop with the most calls within 500 m', async () => {
    const feed = stopsAt(0, 400)
      .stop('C', 800)
      .stop('Lone', 6000)
      .trip('C 09:00, Lone 09:10')
      .trip('Lone 10:00, Away 10:10')
      .town('Valley', valley);
    expect(await centreOf(feed)).toMatchObject(at(400));
  });

  it('lies inside a town with no stop, on the side of the nearest one', async () => {
    const region = await stopsAt(-1200, -9000).town('Valley', valley).load();
    const { place } = region.towns.get('town:valley')!;
    expect(region.townAt(place)?.place).toBe(place);
    expect(metresBetween(place, at(-1200))).toBeLessThan(1000);
  });

  it('is not taken with latitude and longitude swapped', async () => {
    const feed = stopsAt(0, 20_000)
      .town('Valley', valley)
      .edit('towns.geojson', (text) =>
        text.replace('"name"', '"centre":[43.25,-2.9],"name"'),
      );
    expect(await centreOf(feed)).toMatchObject(at(0));
    expect((await feed.load()).report.describe().join()).toContain(
      'centre ignored',
    );
  });
});

describe('town ids', () => {
  it('do not depend on the order of the file, and tell namesakes apart', async () => {
    const towns = [
      ['Güeñes', 0],
      ['Elexalde', 9000],
      ['Elexalde', 30_000],
    ] as const;
    const [one, other] = await Promise.all(
      [towns, towns.toReversed()].map((list) =>
        list
          .reduce(
            (feed, [name, east]) => feed.town(name, { point: [east, 0] }),
            stopsAt(0, 100),
          )
          .load(),
      ),
    );
    expect(one.towns.size).toBe(3);
    expect(one.towns).toEqual(other.towns);
  });

  it("never equal a stop's", async () => {
    const { towns } = await stopsAt(0, 100)
      .stop('town:valley', 0)
      .town('Valley', valley)
      .load();
    expect([...towns.keys()]).toEqual(['town:valley+']);
  });
});

it.each([
  [
    '{\n"type": "FeatureCollection",\n}',
    'towns.geojson line 3: not valid JSON',
  ],
  ['[]', 'towns.geojson is not a GeoJSON FeatureCollection'],
  [
    '{"type":"Feature","properties":{"name":"UTM"},"geometry":{"type":"Point","coordinates":[505000,4790000]}}',
    'no polygon or point in longitude and latitude ("UTM")',
  ],
])('refuses the towns file %j', async (text, message) => {
  await expect(
    stopsAt(0, 100)
      .edit('towns.geojson', () => text)
      .load(),
  ).rejects.toThrow(message);
});
