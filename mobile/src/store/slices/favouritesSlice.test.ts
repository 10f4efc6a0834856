import { stop } from '../../../jest/journeys';
import {
  favouritesSlice,
  lineStarred,
  stopMoved,
  stopRestored,
  stopStarred,
  stopUnstarred,
} from './favouritesSlice';

const after = (...actions) =>
  actions.reduce(favouritesSlice.reducer, undefined);
const stars = (names) => [...names].map((name) => stopStarred(stop(name)));
const listed = ({ stops }) =>
  stops.map(({ order, name }) => order + name).join(' ');

it('stars a stop or a line only once', () => {
  const line = lineStarred({
    id: 'A',
    code: '1',
    name: 'Coast',
    colour: '#000000',
  });
  const favourites = after(...stars('ABA'), line, line);
  expect(listed(favourites)).toBe('0A 1B');
  expect(favourites.lines).toMatchObject([
    { lineId: 'A', code: '1', order: 0 },
  ]);
});

it('holds 30 at most', () => {
  const names = Array.from({ length: 31 }, (_, index) => `stop ${index}`);
  expect(after(...stars(names)).stops.map(({ name }) => name)).toEqual(
    names.slice(0, 30),
  );
});

it.each([
  [0, 2, '0B 1C 2A'],
  [2, 1, '0A 1C 2B'],
  [0, -1, '0A 1B 2C'],
])('renumbers after a move from %i to %i', (from, to, expected) => {
  expect(listed(after(...stars('ABC'), stopMoved({ from, to })))).toBe(
    expected,
  );
});

it('puts an unstarred stop back in its place on Undo', () => {
  const removed = after(...stars('ABC')).stops[1];
  const actions = [...stars('ABC'), stopUnstarred('B')];
  expect(listed(after(...actions))).toBe('0A 1C');
  expect(listed(after(...actions, stopRestored(removed)))).toBe('0A 1B 2C');
});
