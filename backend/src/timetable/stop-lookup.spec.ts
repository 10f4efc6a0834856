import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import { describeStop, findStop, linesAt } from './stop-lookup.js';

const withCodes = (codes: Record<string, string>) => {
  const feed = new FeedBuilder();
  for (const [id, code] of Object.entries(codes)) {
    feed.stop(id, 0, 0, { stop_code: code, stop_name: `Plaza (${id})` });
  }
  const [first, second] = Object.keys(codes);
  return feed.trip(`${first} 08:00, ${second} 08:10`);
};

describe('stop codes', () => {
  it('are ids when stop_code is too long for a sign, and leave the name', async () => {
    const { stopPlaces } = await withCodes({
      1: '48044035',
      2: '48044070',
    }).load();
    expect(stopPlaces).toMatchObject([
      { code: '1', label: 'Plaza' },
      { code: '2', label: 'Plaza' },
    ]);
  });

  it('come from the column that the owner names', async () => {
    const { stopPlaces } = await withCodes({
      1: '48044035',
      2: '48044070',
    }).load('stop_code');
    expect(stopPlaces[0]).toMatchObject({
      code: '48044035',
      label: 'Plaza (1)',
    });
  });

  it.each([
    [{ code: '300' }, 'a'],
    [{ code: '0300' }, 'a'],
    [{ code: '00300' }, '00300'],
    [{ code: '07' }, 'b'],
    [{ code: '7' }, 'c'],
    [{ code: '55' }, undefined],
    [{ code: 'd' }, 'd'],
    [{ code: 'a' }, undefined],
    [{ id: '300' }, '300'],
    [{ code: '' }, undefined],
  ])('finds %j at stop %s', async (ref, id) => {
    const region = await withCodes({
      a: '300',
      b: '07',
      c: '7',
      d: '55',
      e: '55',
      300: '',
      '00300': '',
      55: '',
    }).load();
    expect(region.stopPlaces[findStop(region, ref)]?.id).toBe(id);
  });

  it('gives none to stops that share one', async () => {
    const { stopPlaces } = await withCodes({ a: '5', b: '5', c: '6' }).load();
    expect(stopPlaces.map(({ code }) => code)).toEqual([
      undefined,
      undefined,
      '6',
    ]);
  });
});

it('says where the buses of a stop head, most frequent first, and which lines call', async () => {
  const region = await new FeedBuilder()
    .trip('A 08:00, Fair 08:10', { line: '10', days: '2027-08-15' })
    .trip('A 09:00, Fair 09:10', { line: '10', days: '2027-08-15' })
    .trip('A 08:00, Port 08:10', { line: '9' })
    .trip('Port 09:00, A 09:10', { line: '11' })
    .trip('Port 09:00, A 09:05, Far 09:10', {
      line: 'X',
      noPickup: ['A'],
      noDropOff: ['A'],
    })
    .load();
  expect(describeStop(region, 0).directions).toEqual(['Port', 'Fair']);
  expect(linesAt(region, 0).map(({ code }) => code)).toEqual(['9', '10', '11']);
});
