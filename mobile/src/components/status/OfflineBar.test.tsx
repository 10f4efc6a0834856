import { act, screen } from '@testing-library/react-native';

import { useLines } from '@/hooks/queries/useLines';
import { RequestFailure } from '@/services/backend/failure';

import { renderApp } from '../../../jest/renderApp';
import { NETWORK } from '../../../jest/fakeServices';
import { OfflineBar } from './OfflineBar';

const Screen = () => <OfflineBar updatedAt={useLines().dataUpdatedAt} />;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T07:05:00Z') }));
afterEach(() => jest.useRealTimers());

it('shows the last update and its age in airplane mode, and goes on reconnecting', async () => {
  const { setOnline } = await renderApp(<Screen />);
  expect(screen.queryByText(/Offline/)).toBeNull();

  await setOnline(false);
  await pass(5.5 * 60_000);
  expect(screen.getByText('Offline – showing last update 08:05')).toBeVisible();
  expect(screen.getByText('Updated 5 minutes ago')).toBeVisible();

  await setOnline(true);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

it('gives the time of the last update on the server’s clock', async () => {
  const state = { clock: { offsetMs: -4 * 60_000 } };
  const { setOnline } = await renderApp(<Screen />, { state });
  await setOnline(false);
  expect(screen.getByText('Offline – showing last update 08:01')).toBeVisible();
});

it('shows while the backend is unreachable, and recovers by itself', async () => {
  let isUp = false;
  const whenUp = (answer) => async () => {
    if (!isUp) throw new RequestFailure('offline');
    return answer;
  };
  const backend = {
    network: whenUp(NETWORK),
    privacy: whenUp({}),
    lines: whenUp([]),
  };
  const { services } = await renderApp(<Screen />, { backend });
  expect(screen.getByText('Offline')).toBeVisible();

  isUp = true;
  await pass(5000);
  expect(screen.queryByText(/Offline/)).toBeNull();
  expect(services.backend.lines).toHaveBeenCalledTimes(2);
});

it('does not refetch without pause when one route alone keeps failing', async () => {
  const lines = () => Promise.reject(new RequestFailure('offline'));
  const { services } = await renderApp(<Screen />, { backend: { lines } });
  await pass(20_000);
  expect(services.backend.lines).toHaveBeenCalledTimes(5);
});
