import { act, fireEvent, screen } from '@testing-library/react-native';

import { at, bus, journey, town } from '../../../jest/journeys';
import { renderApp, settle } from '../../../jest/renderApp';
import { HomeScreen } from './HomeScreen';

const [from, to] = ['Bilbao', 'Lekeitio'].map(town);

beforeEach(() => jest.useFakeTimers({ now: new Date(at('08:00')) }));
afterEach(() => jest.useRealTimers());

it('names the network, and opens Plan from "Where to?"', async () => {
  const { currentRoute } = await renderApp(<HomeScreen />);
  expect(screen.getByText('Test network')).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Where to?' }));

  expect(currentRoute().name).toBe('Planner');
});

it('keeps the journey last opened until it ends', async () => {
  const lastJourney = {
    from,
    to,
    journey: journey(bus('1', 'A 07:50, B 08:05')),
  };
  const { currentRoute } = await renderApp(<HomeScreen />, {
    state: { lastJourney },
  });

  fireEvent.press(screen.getByText('07:50 – 08:05'));
  expect(currentRoute().name).toBe('JourneyDetail');

  await act(() => jest.advanceTimersByTimeAsync(7 * 60_000));
  expect(screen.queryByText('Your journey')).toBeNull();
});

it('repeats a recent search from now', async () => {
  const recents = [
    { id: 'r', origin: from, destination: to, createdAt: at('07:00') },
  ];
  const { store, currentRoute } = await renderApp(<HomeScreen />, {
    state: { recents },
  });

  fireEvent.press(
    screen.getByRole('button', { name: 'From Bilbao to Lekeitio' }),
  );
  await settle();

  expect(store.getState().planner.query).toEqual({ from, to, mode: 'now' });
  expect(currentRoute().name).toBe('Results');
});
