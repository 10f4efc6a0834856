import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createLocationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const setPermission = (status, canAskAgain = true) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
  });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
  });
};
const setAccuracy = (accuracy) =>
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 43.25674321, longitude: -2.92348765, accuracy },
  });

let service;
beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  setPermission('granted');
  setAccuracy(12);
  service = createLocationService();
});
afterEach(() => jest.useRealTimers());

it('takes one fix, rounded to 4 decimals', async () => {
  expect(await service.locate()).toEqual({
    kind: 'precise',
    position: { lat: 43.2567, lon: -2.9235 },
  });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

it('reads the setting without asking the rider', async () => {
  setPermission('undetermined');
  expect(await service.isDenied()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('takes no fix after a denial, until the setting changes', async () => {
  setPermission('denied');
  expect(await service.locate()).toEqual({ kind: 'denied' });
  expect(await service.isDenied()).toBe(true);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  setPermission('granted');
  expect(await service.isDenied()).toBe(false);
});

it('does not take Android’s lapsed "Only this time" for a denial', async () => {
  setPermission('denied', true);
  expect(await service.isDenied()).toBe(Platform.OS !== 'android');
  setPermission('denied', false);
  expect(await service.isDenied()).toBe(true);
});

it('tells location switched off from a denial', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  setPermission('denied', false);
  expect(await service.isDenied()).toBe(false);
  expect(await service.locate()).toEqual({ kind: 'switchedOff' });
});

it('marks a coarse fix', async () => {
  setAccuracy(2000);
  expect(await service.locate()).toMatchObject({ kind: 'coarse' });
});

it('gives up on a fix that fails or takes over 15 seconds', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('unavailable'));
  expect(await service.locate()).toEqual({ kind: 'noFix' });

  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcome = service.locate();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toEqual({ kind: 'noFix' });
});
