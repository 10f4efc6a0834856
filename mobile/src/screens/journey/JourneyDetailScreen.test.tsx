import { fireEvent, screen } from '@testing-library/react-native';

import {
  at,
  bus,
  journey,
  stop,
  town,
  wait,
  walk,
} from '../../../jest/journeys';
import { renderApp } from '../../../jest/renderApp';
import { JourneyDetailScreen } from './JourneyDetailScreen';

const ENDS = { from: town('Bilbao'), to: town('Lekeitio') };

const NIGHT = journey(
  walk('A 23:30, B 23:34', { metres: 212 }),
  bus('N1', 'B 23:34, C 23:50', {
    realtime: true,
    stops: [stop('X'), stop('Y')],
  }),
  wait('C 23:50, C 23:55'),
  bus('N2', 'C 23:55, D 24:20'),
  walk('D 24:20, E 24:20'),
);

const open = (opened) =>
  renderApp(<JourneyDetailScreen />, {
    state: {
      planner: { opened: { ...ENDS, journey: opened, foundAt: Date.now() } },
    },
  });

const stopsSaid = () =>
  screen
    .getAllByTestId('journey-stop')
    .map(({ props }) => props.accessibilityLabel);

beforeEach(() => jest.useFakeTimers({ now: new Date(at('23:00')) }));
afterEach(() => jest.useRealTimers());

it('lists each section in order, with the day once it is past midnight', async () => {
  await open(NIGHT);

  expect(stopsSaid()).toEqual([
    '23:30, A, Stop',
    '23:34, Get on, B, Stop',
    '23:50, Get off, C, Stop',
    '23:55, Get on, C, Stop',
    'Tomorrow, 00:20, Get off, D, Stop',
    'Tomorrow, 00:20, E, Stop',
  ]);
  expect(screen.getByTestId('timeline')).toHaveTextContent(
    /Walk about 4 min · 220 m.*N1.*Realtime.*Towards Harbour.*Wait 5 min.*N2.*Scheduled.*Walk under 1 min/,
  );
});

it('folds the stops between away, and opens any stop or line', async () => {
  const { visits } = await open(NIGHT);
  expect(screen.queryByText('Y')).toBeNull();

  fireEvent.press(screen.getByText('16 min, 2 stops between'));
  for (const text of ['Y', 'D', 'N2']) fireEvent.press(screen.getByText(text));

  expect(visits).toEqual([
    { name: 'StopDetail', params: { stopId: 'Y' } },
    { name: 'StopDetail', params: { stopId: 'D' } },
    { name: 'LineDetail', params: { lineId: 'N2' } },
  ]);
});

it('never tells a rider who stays on board to get off', async () => {
  await open(
    journey(
      bus('1', 'A 23:10, B 23:20'),
      wait('B 23:20, B 23:24'),
      bus('2', 'B 23:24, C 23:40', { staysOnBoard: true }),
    ),
  );

  expect(stopsSaid()).toEqual([
    '23:10, Get on, A, Stop',
    '23:20, B, Stop',
    '23:24, B, Stop',
    '23:40, Get off, C, Stop',
  ]);
  expect(screen.getByText('Wait on board 4 min')).toBeVisible();
  expect(
    screen.getByText('Stay on board. The same bus carries on as line 2.'),
  ).toBeVisible();
});

it('shows the saved journey offline after a restart, and not as realtime', async () => {
  await renderApp(<JourneyDetailScreen />, {
    online: false,
    state: { lastJourney: { ...ENDS, journey: NIGHT } },
  });

  expect(screen.getByText('Times from when you searched')).toBeVisible();
  expect(screen.getByText('Last known time')).toBeVisible();
  expect(screen.queryByText('Realtime')).toBeNull();
});
