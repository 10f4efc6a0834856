import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { RequestFailure } from '@/services/backend/failure';
import { lightPalette } from '@/theme/tokens';

import { at, bus, oneStop, STOP } from '../../../jest/boards';
import { setAppState } from '../../../jest/device';
import { renderApp, settle } from '../../../jest/renderApp';
import { StopDetailScreen } from './StopDetailScreen';

const LATE = bus('08:05', { time: at('08:12'), realtime: true });

const openStop = async (departures, { backend, ...options } = {}) => {
  const app = await renderApp(<StopDetailScreen />, {
    params: { code: STOP.code },
    backend: { ...oneStop(departures), ...backend },
    ...options,
  });
  await settle();
  return app;
};

const laterBuses = (...departures) => ({
  backend: {
    boards: () => ({
      stops: [{ stopId: STOP.id, lineIds: ['l-7'], departures }],
      lines: [],
    }),
  },
});

const rows = () => screen.queryAllByTestId('departure');
const expectRow = (index, ...texts) =>
  texts.forEach((text) =>
    expect(within(rows()[index]).getByText(text)).toBeOnTheScreen(),
  );
const spoken = () =>
  rows().map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
const pass = async (seconds) => {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await settle();
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse(at('08:00')) }));
afterEach(() => jest.useRealTimers());

describe('a row', () => {
  it.each([
    ['07:59:10', 'Now'],
    ['08:00:00', 'Now'],
    ['08:00:01', '1 min'],
    ['08:04:01', '5 min'],
    ['08:59:00', '59 min'],
    ['08:59:01', '08:59'],
  ])('due at %s reads %s', async (clock, text) => {
    await openStop([bus(clock)]);
    expectRow(0, text, clock.slice(0, 5), 'Scheduled');
    expect(screen.queryByText('60 min')).toBeNull();
  });

  it('counts down between refreshes, and goes a minute after its time', async () => {
    await openStop([bus('08:01:10'), bus('08:30')]);
    expectRow(0, '2 min');
    await pass(11);
    expectRow(0, '1 min');
    await pass(117);
    expectRow(0, 'Now');
    await pass(3);
    expect(rows()).toHaveLength(1);
  });

  it('of a late bus has both times and the only pulse', async () => {
    await openStop([LATE, bus('08:20')]);
    expectRow(0, 'A7', 'Bilbao', '12 min', '08:12', 'Realtime');
    expect(screen.getByText('08:05')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(screen.getAllByTestId('pulse')).toHaveLength(1);
  });

  it('is one spoken sentence in full words', async () => {
    await openStop([
      bus('08:01'),
      LATE,
      bus('08:15', { cancelled: true, realtime: true }),
      bus('08:20', { cancelled: true, skipped: true }),
      bus('08:25', { time: at('08:31') }),
    ]);
    expect(spoken()).toEqual([
      'Line A7 to Bilbao, in 1 minute, at 08:01, scheduled.',
      'Line A7 to Bilbao, in 12 minutes, at 08:12, realtime, scheduled for 08:05.',
      'Line A7 to Bilbao, at 08:15, cancelled.',
      'Line A7 to Bilbao, at 08:20, not stopping here.',
      'Line A7 to Bilbao, in 31 minutes, at 08:31, last known time, scheduled for 08:25.',
    ]);
    expectRow(2, 'Cancelled');
    expectRow(3, 'Not stopping here');
  });

  it('past midnight carries its day', async () => {
    jest.setSystemTime(Date.parse(at('23:50', '2027-03-09')));
    await openStop([bus('00:10'), bus('01:10')]);
    expectRow(0, '20 min', 'Tomorrow', '00:10');
    expectRow(1, '01:10', 'Tomorrow');
  });

  it('opens its line', async () => {
    const { visits } = await openStop([LATE]);
    fireEvent.press(rows()[0]);
    expect(visits).toEqual([{ name: 'LineDetail', params: { lineId: 'l-7' } }]);
  });
});

describe('refreshing', () => {
  it('asks for the departures without waiting for the stop', async () => {
    await openStop([LATE], { backend: { stop: () => new Promise(() => {}) } });
    expect(rows()).toHaveLength(1);
  });

  it('happens every 30 s in front, never behind, and at once on return', async () => {
    const { departures } = (await openStop([LATE])).services.backend;
    await pass(29);
    expect(departures).toHaveBeenCalledTimes(1);
    await pass(2);
    expect(departures).toHaveBeenCalledTimes(2);

    await act(async () => setAppState('background'));
    await pass(100);
    expect(departures).toHaveBeenCalledTimes(2);
    await act(async () => setAppState('active'));
    await settle();
    expect(departures).toHaveBeenCalledTimes(3);
  });

  it('by a pull keeps each row’s element, and so a screen reader’s focus', async () => {
    const { services } = await openStop([bus('08:02'), LATE]);
    const focused = rows()[1];
    services.backend.departures.mockResolvedValue([
      { ...LATE, time: at('08:14') },
    ]);
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await settle();

    expect(rows()[0] === focused).toBe(true);
    expect(focused).toHaveTextContent(/14 min/);
  });

  it('that fails says why, and the times stop looking live', async () => {
    const { services } = await openStop([LATE]);
    services.backend.departures.mockRejectedValueOnce(
      new RequestFailure('busy'),
    );
    await pass(31);
    expect(
      screen.getByText('Service busy, try again shortly.'),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('pulse')).toBeNull();

    fireEvent.press(screen.getByText('Retry'));
    expect(await screen.findByTestId('pulse')).toBeOnTheScreen();
  });

  it('after hours away never claims that no bus is coming', async () => {
    const { services } = await openStop([LATE]);
    await act(async () => setAppState('background'));
    jest.setSystemTime(Date.parse(at('12:00')));
    services.backend.departures.mockReturnValue(new Promise(() => {}));
    await act(async () => setAppState('active'));

    expect(rows()).toEqual([]);
    expect(screen.queryByText(/no bus/i)).toBeNull();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('a board with no bus to catch', () => {
  it('names the next bus and its day', async () => {
    const time = at('06:45', '2027-03-11');
    await openStop([], laterBuses(bus('06:45', { time, scheduledTime: time })));
    expect(
      screen.getByText('No buses in the next 90 minutes.'),
    ).toBeOnTheScreen();
    expect(
      await screen.findByText('Next bus: Tomorrow, 06:45'),
    ).toBeOnTheScreen();
    expect(spoken()).toEqual([
      'Line A7 to Bilbao, Tomorrow at 06:45, scheduled.',
    ]);
  });

  it('looks past a cancelled bus, and lists it once', async () => {
    const cancelled = bus('08:30', { cancelled: true });
    await openStop([cancelled], laterBuses(cancelled, bus('13:45')));
    expect(await screen.findByText('Next bus: Today, 13:45')).toBeOnTheScreen();
    expect(rows()).toHaveLength(2);
  });

  it('says when buses only drop off', async () => {
    const board = {
      stopId: STOP.id,
      stop: { ...STOP, directions: [] },
      lineIds: ['l-7'],
      departures: [],
    };
    await openStop([], {
      backend: { boards: () => ({ stops: [board], lines: [] }) },
    });
    expect(
      await screen.findByText(/^Buses only drop off here/),
    ).toBeOnTheScreen();
  });

  it('says when there is none all week', async () => {
    await openStop([], laterBuses());
    expect(
      await screen.findByText('No buses leave this stop in the next 7 days.'),
    ).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('after a restart, keeps every row, greyed, with clock times and its age', async () => {
    const first = await openStop([LATE, bus('08:40')]);
    await pass(5);
    first.unmount();
    jest.setSystemTime(Date.parse(at('08:25:30')));
    await openStop([], { online: false, params: { stopId: STOP.id } });

    expect(
      screen.getByText('Offline – showing last update 08:00'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/25 minutes ago/)).toBeOnTheScreen();
    expect(spoken()).toEqual([
      'Line A7 to Bilbao, at 08:12, last known time, scheduled for 08:05.',
      'Line A7 to Bilbao, at 08:40, scheduled.',
    ]);
    expect(screen.getByText('08:40')).toHaveStyle({
      color: lightPalette.muted,
    });
    expect(screen.queryByTestId('pulse')).toBeNull();
  });

  it('a stop never seen needs a connection, and loads when there is one', async () => {
    const { setOnline } = await openStop([LATE], { online: false });
    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
    await setOnline(true);
    expect(await screen.findByTestId('pulse')).toBeOnTheScreen();
  });
});

it('drops the times of a stop that has left the timetable', async () => {
  const { services } = await openStop([LATE]);
  services.backend.departures.mockRejectedValue(
    new RequestFailure('stop_not_found'),
  );
  await pass(31);
  expect(screen.getByText('Stop not found.')).toBeOnTheScreen();
  expect(rows()).toEqual([]);
});

it('shows each of the stop’s notices once, and marks the line with an incident', async () => {
  const notice = (id, lineIds, stopIds) => ({
    id,
    category: 'incident',
    title: { es: id },
    body: { es: 'Obras.' },
    lineIds,
    stopIds,
    validFrom: at('06:00'),
    source: 'operator',
  });
  const notices = () => [
    notice('About the line', ['l-7'], []),
    notice('About this stop', ['l-7'], [STOP.id]),
    notice('About another stop', ['l-7'], ['s-9']),
  ];
  await openStop([LATE], { backend: { notices } });

  expect(
    screen.getAllByText(/^About/).map(({ props }) => props.children),
  ).toEqual(['About this stop', 'About the line']);
  expectRow(0, 'Incident');
  expect(spoken()[0]).toMatch(/with an incident on the line\.$/);
});
