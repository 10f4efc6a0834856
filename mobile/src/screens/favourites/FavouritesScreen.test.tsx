import { MAX_FAVOURITES } from '@badator/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

import { FavouriteStopCards } from '@/components/favourites/FavouriteStopCards';
import { LineStar } from '@/components/favourites/LineStar';
import { RequestFailure } from '@/services/backend/failure';
import { lightPalette } from '@/theme/tokens';

import {
  aDeparture,
  aLine,
  aNotice,
  aStop,
  favouritesOf,
} from '../../../jest/records';
import { renderApp, settle } from '../../../jest/renderApp';
import { FavouritesScreen } from './FavouritesScreen';

// Gestures need a real screen, and are tried in the browser tests.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => 'Swipeable',
);
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const A1 = aLine('A1');
const [MARKET, HARBOUR, SCHOOL] = ['Market', 'Harbour', 'School'].map((name) =>
  aStop(name),
);

/** A backend whose stops have a bus in 1, 12 and 25 minutes. */
const serving = (stops, lines = []) => {
  const departures = [
    aDeparture('Getxo', 1),
    aDeparture('Bermeo', 12),
    aDeparture('Durango', 25),
  ];
  const find = (list, id) => list.find((entry) => entry.id === id) ?? null;
  return {
    boards: ({ stopIds, lineIds, count }) => ({
      stops: stopIds.map((stopId) => ({
        stopId,
        stop: find(stops, stopId),
        lineIds: [],
        departures: find(stops, stopId) ? departures.slice(0, count) : [],
      })),
      lines: lineIds.map((lineId) => ({
        lineId,
        line: find(lines, lineId),
        directions: stops.map((stop, index) => ({
          direction: departures[index].direction,
          stop,
          departures: [departures[index]],
        })),
      })),
    }),
  };
};

const show = (favourites, options, element = <FavouritesScreen />) =>
  renderApp(element, {
    state: { favourites: favouritesOf(favourites) },
    ...options,
  });

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

const wait = (seconds) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00+01:00') }),
);
afterEach(() => jest.useRealTimers());

describe('Favourites', () => {
  it('says how to add one, and asks the backend nothing', async () => {
    const { services } = await show({});
    expect(
      screen.getByText('Star a stop or line to see it here.'),
    ).toBeOnTheScreen();
    expect(services.backend.boards).not.toHaveBeenCalled();
  });

  it("shows a line's next bus each way from a named stop, and its incident", async () => {
    const notices = () => [aNotice('Landslide', { lineIds: [A1.id] })];
    await show(
      { lines: [A1] },
      { backend: { ...serving([MARKET, HARBOUR], [A1]), notices } },
    );

    expect(screen.getByTestId('favourite')).toHaveTextContent(
      /A1.*Incident.*From Market.*Getxo.*From Harbour.*Bermeo/,
    );
    expect(screen.getByLabelText(/Bermeo, in 12 minutes/)).toBeOnTheScreen();
  });

  it('reorders, deletes and undoes without a gesture, renumbering each time', async () => {
    const stops = [MARKET, HARBOUR, SCHOOL];
    const { store } = await show({ stops }, { backend: serving(stops) });
    const stored = () =>
      store
        .getState()
        .favourites.stops.map(({ order, name }) => `${order} ${name}`);

    await press('Edit');
    await press('Move Market up');
    await press('Move School up');
    expect(stored()).toEqual(['0 Market', '1 School', '2 Harbour']);

    await press('Delete School');
    expect(stored()).toEqual(['0 Market', '1 Harbour']);

    await press('Undo');
    expect(stored()).toEqual(['0 Market', '1 School', '2 Harbour']);
  });

  it('marks and keeps a stop and a line that left the timetable', async () => {
    await show({ stops: [MARKET], lines: [A1] }, { backend: serving([]) });

    const [stop, line] = screen.getAllByTestId('favourite');
    expect(stop).toHaveTextContent(
      /Market.*This stop is no longer in the timetable/,
    );
    expect(line).toHaveTextContent(
      /Route A1.*This line is no longer in the timetable/,
    );
  });

  it('offline after a restart with a changed list, greys the saved times and gives their age', async () => {
    const stops = [MARKET, HARBOUR];
    (await show({ stops }, { backend: serving(stops) })).unmount();
    await wait(301);
    await show({ stops: [SCHOOL, HARBOUR] }, { online: false });

    const [unseen, saved] = screen.getAllByTestId('favourite');
    expect(unseen).toHaveTextContent(/School.*No times to show yet/);
    expect(saved).toHaveTextContent(/Harbour.*12:01.*12:12/);
    expect(screen.getByText('12:12')).toHaveStyle({
      color: lightPalette.muted,
    });
    expect(screen.getByText('Updated 5 minutes ago')).toBeOnTheScreen();
  });

  it('offline, gives the place of a bus long gone to one still to come', async () => {
    const stops = [MARKET];
    (await show({ stops }, { backend: serving(stops) })).unmount();
    await wait(20 * 60);
    await show({ stops }, { online: false });
    expect(screen.getByTestId('favourite')).toHaveTextContent(/12:12.*12:25/);
  });

  it('keeps the list and offers a retry after a timeout', async () => {
    const boards = jest
      .fn(serving([MARKET]).boards)
      .mockRejectedValueOnce(new RequestFailure('timeout'));
    await show({ stops: [MARKET] }, { backend: { boards } });
    expect(screen.getByText('Market')).toBeOnTheScreen();

    await press('Retry');
    expect(screen.getAllByTestId('departure')).toHaveLength(2);
  });
});

it("Home's card still has two buses when one leaves", async () => {
  await show(
    { stops: [MARKET] },
    { backend: serving([MARKET]) },
    <FavouriteStopCards />,
  );
  expect(screen.queryByText('Durango')).toBeNull();

  await wait(125);
  expect(screen.queryByText('Getxo')).toBeNull();
  expect(screen.getByTestId('favourite')).toHaveTextContent(/Bermeo.*Durango/);
});

it('the 31st line is refused with a message', async () => {
  const lines = Array.from({ length: MAX_FAVOURITES }, (_, index) =>
    aLine(`B${index}`),
  );
  const { store } = await show({ lines }, {}, <LineStar line={A1} />);
  await press('Add to favourites');

  expect(screen.getByText(/You can keep 30 favourite lines/)).toBeOnTheScreen();
  expect(store.getState().favourites.lines).toHaveLength(MAX_FAVOURITES);
});
