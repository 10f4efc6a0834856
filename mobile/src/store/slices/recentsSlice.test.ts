import { MY_LOCATION } from '@/utils/myLocation';

import { town } from '../../../jest/journeys';
import { recentsSlice, searchMade } from './recentsSlice';

const after = (searches) =>
  searches
    .map(([origin, destination]) => searchMade({ origin, destination }))
    .reduce(recentsSlice.reducer, undefined);

it('keeps the last 10 searches, newest first and each once', () => {
  const recents = after(
    [...'ABCDEFGHIJKE'].map((name) => [town('Z'), town(name)]),
  );
  expect(recents.map(({ destination }) => destination.label).join('')).toBe(
    'EKJIHGFDCB',
  );
});

it('remembers "My location", at either end, but not where that was', () => {
  const here = { ...MY_LOCATION, lat: 43.2567, lon: -2.9234 };
  const recents = after([
    [here, town('A')],
    [{ ...here, lat: 43.3 }, town('A')],
    [town('A'), here],
  ]);
  expect(recents).toMatchObject([
    { destination: MY_LOCATION },
    { origin: MY_LOCATION },
  ]);
});
