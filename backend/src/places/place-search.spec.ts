import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { FeedBuilder, at } from '../../../test/support/feed-builder.js';
import { PlaceSearch } from './place-search.js';

const network = () => {
  const feed = new FeedBuilder()
    .town('Bilbao', { point: [0, 0], names: { eu: 'Bilbo' } })
    .town('Loiu', { point: [0, 6000] })
    .town('Güeñes', { point: [-20_000, 0] })
    .town('Gernika-Lumo', { point: [20_000, 0] })
    .town('Ea', { point: [40_000, 0] })
    .address('Gran Vía', '1', 'BILBAO', 100)
    .address('Gran Vía', '12', 'BILBAO', 200)
    .address('Gran Vía', '12 B', 'BILBAO', 210)
    .address('Gran Vía', '80', 'BILBAO', 900)
    .address('Gran Vía', '5', 'GÜEÑES', -20_000)
    .address('2 de Mayo', '2', 'BILBAO', 300)
    .address('2 de Mayo', '9', 'BILBAO', 340);
  const stops = [
    ['1', 'BILBAO INTERMODAL', 0],
    ['2', 'ELEXALDE', -20_000],
    ['3', 'ELEXALDE', 20_000],
    ['4', 'ELEXALDE', 20_010],
    ['300', 'CRUCES OSPITALEA', 500],
    ['3001', 'E.H.U. EAKO BIDEA', 600],
    ['6', 'AIREPORTUA', 0, 6000],
  ] as const;
  for (const [id, name, east, north] of stops)
    feed.stop(id, east, north, { stop_name: name });
  return feed
    .row('translations.txt', {
      table_name: 'stops',
      field_name: 'stop_name',
      language: 'en',
      translation: 'Coach terminal',
      record_id: '1',
    })
    .trip('3001 07:50, 1 08:00, 3 08:30, 6 09:00', { headsign: 'Txorierri' })
    .trip('3001 08:50, 1 09:00, 3 09:30, 6 10:00', { headsign: 'Txorierri' })
    .trip('2 08:00, 4 08:30, 300 09:00', { headsign: 'Gurutzeta' });
};

let places: PlaceSearch;
const labels = (text: string) => places.search(text).map(({ label }) => label);

beforeAll(async () => {
  places = await PlaceSearch.of(await network().load());
});

describe('the first suggestion', () => {
  it.each([
    ['guenes', 'Güeñes'],
    ['BILBO', 'Bilbao'],
    ['bil', 'Bilbao'],
    ['ea', 'Ea'],
    ['lumo, gernika', 'Gernika-Lumo'],
    ['guernica', 'Gernika-Lumo'],
    ['bilbap', 'Bilbao'],
    ['iblbao', 'Bilbao'],
    ['grnika', 'Gernika-Lumo'],
    ['interrmod', 'BILBAO INTERMODAL'],
    ['intermodal bilbo', 'BILBAO INTERMODAL'],
    ['coach', 'BILBAO INTERMODAL'],
    ['hospital de cruces', 'CRUCES OSPITALEA'],
    ['gurutzeta', 'CRUCES OSPITALEA'],
    ['300', 'CRUCES OSPITALEA'],
    ['0300', 'CRUCES OSPITALEA'],
    ['ehu', 'E.H.U. EAKO BIDEA'],
    ['bilbao airport', 'AIREPORTUA'],
    ['gran via 12', 'Gran Vía 12'],
    ['12b gran via', 'Gran Vía 12 B'],
    ['C/ Gran Vía nº80, 3º A, 48001 Bilbo', 'Gran Vía 80'],
    ['gran via 5', 'Gran Vía 5'],
    ['2 de mayo', '2 de Mayo'],
    ['2 de mayo 9', '2 de Mayo 9'],
  ])('for "%s" is %s', (text, label) => {
    expect(labels(text)[0]).toBe(label);
  });

  it.each(['', ' ¿? ', 'zzzzz', '999', 'bilxyo', 'airport gernika'])(
    'for "%s" is none',
    (text) => {
      expect(labels(text)).toEqual([]);
    },
  );
});

it('tells stops of one name apart, the best served first', () => {
  expect(places.search('elexalde')).toMatchObject([
    { code: '3', town: 'Gernika-Lumo', directions: ['Txorierri'] },
    { code: '2', town: 'Güeñes', directions: ['Gurutzeta'] },
    { code: '4', town: 'Gernika-Lumo', directions: ['Gurutzeta'] },
  ]);
  expect(places.search('elexalde guenes')).toMatchObject([{ id: '2' }]);
});

it('finds a street with no number once in each town, at one of its addresses', () => {
  expect(places.search('gran via')).toMatchObject([
    { kind: 'address', label: 'Gran Vía', town: 'Bilbao', ...at(210) },
    { kind: 'address', label: 'Gran Vía', town: 'Güeñes' },
  ]);
});

it('makes up no house number, and puts the street at the nearest one', () => {
  expect(places.search('gran via 78 bilbao')).toMatchObject([
    { label: 'Gran Vía', ...at(900) },
  ]);
});

it('keeps room for an address after many stops', async () => {
  const feed = network();
  for (let n = 0; n < 30; n++)
    feed.stop(`g${n}`, n, 0, { stop_name: 'GRAN VÍA' });
  const kinds = (await PlaceSearch.of(await feed.load()))
    .search('gran')
    .map(({ kind }) => kind);
  expect(kinds).toEqual([...Array(18).fill('stop'), 'address', 'address']);
});

it('still takes a town in the query when no towns are known', async () => {
  const search = await PlaceSearch.of(
    await network()
      .edit('towns.geojson', () => null)
      .load(),
  );
  expect(search.search('cruces barakaldo')).toMatchObject([{ id: '300' }]);
  expect(search.search('gran via guenes')).toMatchObject([{ town: 'GÜEÑES' }]);
});

it('answers any text with places that differ', () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('gran', 'via', '12', 'de', 'bilbao', 'e'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const ids = places.search(words.join(' ')).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
