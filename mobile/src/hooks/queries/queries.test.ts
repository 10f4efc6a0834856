import { act } from '@testing-library/react-native';
import { useState } from 'react';

import { setAppState } from '../../../jest/device';
import { bus, journey, stop, town } from '../../../jest/journeys';
import { renderAppHook } from '../../../jest/renderApp';
import { useBoards } from './useBoards';
import { useDepartures } from './useDepartures';
import { useJourneys } from './useJourneys';
import { useNotices } from './useNotices';
import { usePlaces } from './usePlaces';

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const slowly = (answer, ms) =>
  new Promise((resolve) => setTimeout(resolve, ms, answer));

/** Runs a query hook whose argument the test changes with `ask`. */
const renderQuery = async (useSubject, first, options) => {
  const useAsked = () => {
    const [asked, ask] = useState(first);
    const { data, error, dataUpdatedAt } = useSubject(asked);
    return { data, error, dataUpdatedAt, ask };
  };
  const view = await renderAppHook(useAsked, options);
  return {
    ...view,
    ask: (next) => act(async () => view.result.current.ask(next)),
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('refreshes a board every 30 s, never in the background, and at once on return', async () => {
  const { services } = await renderQuery(useDepartures, { code: '1' });
  await pass(61_000);
  expect(services.backend.departures).toHaveBeenCalledTimes(3);

  await act(async () => setAppState('background'));
  await pass(100_000);
  expect(services.backend.departures).toHaveBeenCalledTimes(3);

  await act(async () => setAppState('active'));
  await pass(1);
  expect(services.backend.departures).toHaveBeenCalledTimes(4);
});

it('never shows an earlier answer for a new "leave now" search', async () => {
  const search = { from: town('A'), to: town('B'), mode: 'now' };
  const journeys = () => slowly([journey(bus('1', 'A 08:00, B 08:10'))], 500);
  const { result, ask } = await renderQuery(useJourneys, search, {
    backend: { journeys },
  });
  await pass(600);
  expect(result.current.data).toHaveLength(1);

  await ask({ ...search, to: town('C') });
  await pass(1);
  await ask(search);
  expect(result.current.data).toBeUndefined();
});

it('never lets a slow suggestion replace a newer one, and asks once for a burst of keys', async () => {
  const places = (text) => slowly([town(text)], text === 'bi' ? 3000 : 50);
  const { result, ask, services } = await renderQuery(usePlaces, 'bi', {
    backend: { places },
  });
  await pass(200);
  await ask('bil');
  await ask('bilb ');
  await pass(5000);

  expect(result.current.data).toEqual([town('bilb')]);
  expect(services.backend.places.mock.calls.map(([text]) => text)).toEqual([
    'bi',
    'bilb',
  ]);
});

it('keeps saved boards offline after a restart, when the favourites have changed', async () => {
  const board = (stopId) => ({
    stopId,
    stop: stop(stopId),
    lineIds: [],
    departures: [],
  });
  const backend = {
    boards: ({ stopIds }) => ({ stops: stopIds.map(board), lines: [] }),
  };
  const first = await renderQuery(
    useBoards,
    { stopIds: ['A', 'B', 'C'] },
    { backend },
  );
  first.unmount();
  await pass(60_000);

  const { result } = await renderQuery(
    useBoards,
    { stopIds: ['C', 'A', 'D'] },
    { online: false },
  );
  expect(result.current).toMatchObject({
    data: { stops: [board('C'), board('A')] },
    dataUpdatedAt: first.result.current.dataUpdatedAt,
    error: { kind: 'offline' },
  });
});

it('hides a saved notice once it expires', async () => {
  const notice = {
    validFrom: new Date(0).toISOString(),
    validTo: new Date(Date.now() + 120_000).toISOString(),
  };
  const { result, setOnline } = await renderQuery(useNotices, null, {
    backend: { notices: () => [notice] },
  });
  await setOnline(false);
  await pass(100_000);
  expect(result.current.data).toEqual([notice]);
  await pass(40_000);
  expect(result.current.data).toEqual([]);
});
