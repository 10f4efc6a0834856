import type { Network, PrivacyStatement } from '@badator/contract';

import type { BackendClient } from '@/services/backend/client';
import { RequestFailure } from '@/services/backend/failure';
import type { LocationService } from '@/services/location';

import { isDeviceConnected } from './device';

/** One hour ahead of UTC all year. */
export const NETWORK: Network = {
  name: 'Test network',
  timeZone: 'Etc/GMT-1',
  offsetMinutes: 60,
  clockChanges: [],
  timetable: { firstDate: '2020-01-01', lastDate: '2099-12-31' },
  dataCredit: 'Test data',
};

export const PRIVACY: PrivacyStatement = {
  controller: 'Test Transport Authority',
  contact: 'privacy@example.org',
  retentionDays: 365,
  recipients: [],
};

const refuse = (kind) => () => Promise.reject(new RequestFailure(kind));

const EMPTY_NETWORK = {
  network: () => NETWORK,
  privacy: () => PRIVACY,
  places: () => [],
  journeys: () => [],
  stop: refuse('stop_not_found'),
  departures: () => [],
  boards: () => ({ stops: [], lines: [] }),
  lines: () => [],
  line: refuse('line_not_found'),
  notices: () => [],
  sendFeedback: ({ id }) => ({
    id,
    createdAt: new Date().toISOString(),
    status: 'new',
  }),
  eraseFeedback: () => ({ erased: 0 }),
};

/**
 * Each call is a `jest.fn`. As with the real client, calls fail while the
 * device is disconnected, and each reports whether it reached the server.
 */
export const fakeBackend = (
  answers: Partial<BackendClient> = {},
): BackendClient => {
  const listeners = new Set();
  const report = (reached) =>
    listeners.forEach((listener) => listener({ reached }));

  const asCall = (answer) =>
    jest.fn(async (...args) => {
      try {
        if (!isDeviceConnected()) await refuse('offline')();
        const result = await answer(...args);
        report(true);
        return result;
      } catch (error) {
        if (error.kind !== 'timeout') report(error.kind !== 'offline');
        throw error;
      }
    });

  return {
    ...Object.fromEntries(
      Object.entries({ ...EMPTY_NETWORK, ...answers }).map(([name, answer]) => [
        name,
        asCall(answer),
      ]),
    ),
    onContact: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

export const fakeLocation = (
  overrides: Partial<LocationService> = {},
): LocationService => ({
  isDenied: jest.fn(async () => false),
  locate: jest.fn(async () => ({
    kind: 'precise',
    position: { lat: 43.2567, lon: -2.9234 },
  })),
  ...overrides,
});
