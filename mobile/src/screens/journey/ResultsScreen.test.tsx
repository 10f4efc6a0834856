import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { RequestFailure } from '@/services/backend/failure';

import {
  at,
  bus,
  journey,
  timetableOf,
  town,
  wait,
  walk,
} from '../../../jest/journeys';
import { renderApp, settle } from '../../../jest/renderApp';
import { ResultsScreen } from './ResultsScreen';

const NOW = { from: town('Bilbao'), to: town('Lekeitio'), mode: 'now' };

const HOURLY = Array.from({ length: 12 }, (_, index) =>
  journey(bus('1', `A ${8 + index}:10, B ${8 + index}:40`)),
);

const showResults = (journeys, { query = {}, backend = {}, ...options } = {}) =>
  renderApp(<ResultsScreen />, {
    backend: {
      journeys: Array.isArray(journeys) ? timetableOf(journeys) : journeys,
      ...backend,
    },
    state: { planner: { query: { ...NOW, ...query } } },
    ...options,
  });

const button = (name) => screen.getByRole('button', { name });
const press = async (name) => {
  fireEvent.press(button(name));
  await settle();
  await settle();
};

const hoursShown = () =>
  screen
    .getAllByText(/^\d\d:\d\d – /)
    .map(({ children }) => parseInt(children[0]));

const failing = (kind, field) => () =>
  Promise.reject(Object.assign(new RequestFailure(kind), { field }));

beforeEach(() => jest.useFakeTimers({ now: new Date(at('08:00')) }));
afterEach(() => jest.useRealTimers());

describe('a journey card', () => {
  const CHANGE = journey(
    walk('Home 08:05, A 08:09'),
    bus('A1', 'A 08:09, B 08:20', { realtime: true }),
    wait('B 08:20, B 08:25'),
    bus('B2', 'B 08:25, C 08:41'),
  );

  it('gives times, duration, transfers, walking, lines and their incidents', async () => {
    const text = { es: 'Obras', eu: '', en: '' };
    const incident = {
      id: 'n',
      category: 'incident',
      title: text,
      body: text,
      lineIds: ['B2'],
      stopIds: [],
      validFrom: at('06:00'),
      source: 'operator',
    };
    await showResults([CHANGE], { backend: { notices: () => [incident] } });

    const card = await screen.findByTestId('journey');
    for (const fact of [
      '08:05 – 08:41',
      '36 min',
      '1 transfer · 4 min walk',
      'A1',
      'B2',
      'Incident',
    ]) {
      expect(await within(card).findByText(fact)).toBeVisible();
    }
    expect(card).toHaveAccessibleName(
      'Leaves 08:05, arrives 08:41. 36 minutes. Line A1. Line B2, which has an incident. 1 transfer. 4 minutes on foot. Bus at 08:09 from A. Leave in 5 minutes. Realtime',
    );
  });

  it('stops looking live, and says when its start has passed', async () => {
    await showResults([CHANGE]);
    await act(() => jest.advanceTimersByTimeAsync(7 * 60_000));

    expect(screen.queryByText('Realtime')).toBeNull();
    expect(screen.getByText('Last known time')).toBeVisible();
    expect(screen.getByText('Start time has passed')).toBeVisible();
  });

  it.each([
    ['Tomorrow', journey(bus('1', 'A 30:00, B 30:30'))],
    ['Arrives: Tomorrow', journey(bus('1', 'A 23:50, B 24:20'))],
    ['Walk all the way', journey(walk('A 08:01, B 08:07'))],
    [
      'Stay on board',
      journey(
        bus('1', 'A 09:00, B 09:10'),
        bus('2', 'B 09:10, C 09:20', { staysOnBoard: true }),
      ),
    ],
    [
      'Long wait: 110 min',
      {
        ...journey(
          bus('1', 'A 09:00, B 09:10'),
          wait('B 09:10, B 11:00'),
          bus('2', 'B 11:00, C 11:20'),
        ),
        longWait: true,
      },
    ],
  ])('says "%s" in words', async (words, found) => {
    await showResults([found]);

    expect(await screen.findByText(words)).toBeVisible();
  });

  it('opens Journey detail, and is kept as the last journey', async () => {
    const { currentRoute, store } = await showResults([CHANGE]);
    await press(/^Leaves 08:05/);

    expect(currentRoute()).toEqual({
      name: 'JourneyDetail',
      params: undefined,
    });
    expect(store.getState().lastJourney.journey).toEqual(CHANGE);
  });
});

describe('Earlier and Later', () => {
  it('turn through the day five at a time, and never before now', async () => {
    await showResults(HOURLY);
    expect(hoursShown()).toEqual([8, 9, 10, 11, 12]);
    expect(button('Earlier')).toBeDisabled();

    await press('Later');
    expect(hoursShown()).toEqual([13, 14, 15, 16, 17]);
    await press('Later');
    await press('Later');
    expect(hoursShown()).toEqual([18, 19]);
    expect(screen.getByText('No later journey was found.')).toBeOnTheScreen();
    expect(button('Later')).toBeDisabled();

    await press('Earlier');
    expect(hoursShown()).toEqual([13, 14, 15, 16, 17]);
  });

  it('keep the latest departure first for arrive-by', async () => {
    await showResults(HOURLY, {
      query: { mode: 'arriveBy', dateTime: at('15:00') },
    });
    expect(hoursShown()).toEqual([14, 13, 12, 11, 10]);

    await press('Earlier');
    expect(hoursShown()).toEqual([9, 8]);
  });

  it('offer a retry when a page fails, and the way back', async () => {
    const { services } = await showResults(HOURLY);
    const failOnce = () =>
      services.backend.journeys.mockImplementationOnce(failing('timeout'));

    failOnce();
    await press('Later');
    await press('Earlier');
    expect(hoursShown()).toEqual([8, 9, 10, 11, 12]);

    failOnce();
    await press('Later');
    await press('Retry');
    expect(hoursShown()).toEqual([13, 14, 15, 16, 17]);
  });
});

describe('a refresh', () => {
  it('owns up when the time to arrive by has passed', async () => {
    await showResults(HOURLY, {
      query: { mode: 'arriveBy', dateTime: at('09:00') },
    });
    jest.setSystemTime(new Date(at('09:05')));
    await press('Refresh');

    expect(hoursShown()).toEqual([9, 10, 11, 12, 13]);
    expect(screen.getByText('Leaving now')).toBeVisible();
    expect(screen.getByText(/That time has passed/)).toBeVisible();
  });

  it('keeps the journeys on screen when it fails', async () => {
    const { setOnline } = await showResults(HOURLY);
    await setOnline(false);
    await press('Refresh');

    expect(screen.getByText('Needs a connection.')).toBeVisible();
    expect(hoursShown()).toHaveLength(5);
  });
});

describe('with nothing to show', () => {
  it.each([
    [{ mode: 'now' }, { mode: 'departAt', dateTime: at('09:00') }],
    [
      { mode: 'arriveBy', dateTime: at('08:20') },
      { mode: 'arriveBy', dateTime: at('09:20') },
    ],
  ])('tries %j one hour later', async (query, later) => {
    const { services } = await showResults([], { query });
    expect(screen.getByText('No routes found for this time')).toBeVisible();

    await press('Try 1 hour later');

    expect(services.backend.journeys.mock.lastCall[0]).toEqual({
      ...NOW,
      ...later,
    });
  });

  it.each([
    ['offline', 'Needs a connection.', 'Retry'],
    ['timeout', 'This is taking too long.', 'Retry'],
    ['busy', 'Service busy, try again shortly.', 'Retry'],
    ['internal_error', 'Something went wrong.', 'Retry'],
    ['same_place', 'Origin and destination must differ.', 'Change search'],
    ['date_too_far', 'You can plan up to 30 days ahead.', 'Change search'],
    ['timetable_not_published', 'Published up to 31 Dec 2099', 'Change search'],
    [
      'place_not_found',
      'That place is no longer in the timetable.',
      'Change search',
    ],
  ])('gives the reason for %s', async (kind, reason, action) => {
    await showResults(failing(kind));

    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.getByText(action)).toBeEnabled();
  });

  it('names the end that has no stop nearby', async () => {
    await showResults(failing('no_stop_nearby', 'to'));

    expect(screen.getByText('No stop within walking distance.')).toBeVisible();
    expect(screen.getByText('Destination: Lekeitio')).toBeVisible();
  });
});

it('heads the page after an arrive-by list with the next bus, and says so', async () => {
  await showResults(HOURLY, {
    query: { mode: 'arriveBy', dateTime: at('12:00') },
  });
  await press('Later');
  expect(hoursShown()).toEqual([12, 13, 14, 15, 16]);
  expect(screen.getByText('Later journeys')).toBeOnTheScreen();
});

it('does not call a short walk 0 minutes', async () => {
  await showResults([
    journey(walk('Home 08:09, A 08:09'), bus('1', 'A 08:09, B 08:20')),
  ]);
  expect(await screen.findByText(/Under 1 min walk/)).toBeOnTheScreen();
});

it('refreshes from where the rider is now', async () => {
  const from = {
    id: 'my-location',
    label: '',
    kind: 'coords',
    lat: 43,
    lon: -3,
  };
  const position = { lat: 43.4, lon: -2.6 };
  const { services } = await showResults(HOURLY, {
    query: { from },
    location: { locate: async () => ({ kind: 'precise', position }) },
  });
  await press(/^Refresh/);
  const origins = services.backend.journeys.mock.calls.map(
    ([query]) => query.from,
  );
  expect(origins).toMatchObject([from, position]);
});
