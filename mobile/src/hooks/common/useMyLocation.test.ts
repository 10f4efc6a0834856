import { act, screen } from '@testing-library/react-native';

import { setAppState } from '../../../jest/device';
import { renderAppHook } from '../../../jest/renderApp';
import { useMyLocation } from './useMyLocation';

const position = { lat: 43.2567, lon: -2.9234 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('asks for nothing until it is tapped', async () => {
  const { result, services } = await renderAppHook(useMyLocation);
  expect(result.current.offered).toBe(true);
  expect(services.location.locate).not.toHaveBeenCalled();
  expect(await act(result.current.locate)).toMatchObject({
    kind: 'coords',
    ...position,
  });
});

it.each([
  [{ kind: 'switchedOff' }, /switched off/],
  [{ kind: 'noFix' }, /could not be found/],
  [{ kind: 'coarse', position }, /only approximate/],
])('explains %j and stays on offer', async (outcome, words) => {
  const { result } = await renderAppHook(useMyLocation, {
    location: { locate: async () => outcome },
  });
  const place = await act(result.current.locate);
  expect(place?.lat).toBe(outcome.position?.lat);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(result.current.offered).toBe(true);
});

it('goes after a denial, and comes back when the system’s setting changes', async () => {
  const { result } = await renderAppHook(useMyLocation, {
    location: { locate: async () => ({ kind: 'denied' }) },
  });
  expect(await act(result.current.locate)).toBeNull();
  expect(result.current.offered).toBe(false);

  await act(async () => setAppState('active'));
  expect(result.current.offered).toBe(true);
});
