import { NETWORK } from '../../../jest/fakeServices';
import { renderAppHook } from '../../../jest/renderApp';
import { useNetworkTime } from './useNetworkTime';

const MADRID = {
  ...NETWORK,
  clockChanges: [
    { at: '2027-03-28T01:00:00Z', offsetMinutes: 120 },
    { at: '2027-10-31T01:00:00Z', offsetMinutes: 60 },
  ],
};

const timeIn = async (language, { state, ...options } = {}) => {
  const { result, unmount } = await renderAppHook(useNetworkTime, {
    backend: { network: () => MADRID },
    state: { settings: { language }, ...state },
    ...options,
  });
  unmount();
  return result.current;
};

// Two minutes to midnight in the network, on a Friday.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-26T22:58:00Z') }));
afterEach(() => jest.useRealTimers());

it('reads the network’s clock on both sides of a clock change', async () => {
  const { clock } = await timeIn('en');
  expect(clock('2027-03-28T00:59:59Z')).toBe('01:59');
  expect(clock('2027-03-28T10:30:00+09:00')).toBe('03:30');
  expect(clock(Date.parse('2027-10-31T01:30:00Z'))).toBe('02:30');
});

it.each([
  ['en', 'Tomorrow, 00:05', 'Sun 28 Mar', '28 Mar 2027, 00:30'],
  ['es', 'Mañana, 00:05', 'dom 28 mar', '28 mar 2027, 00:30'],
  ['eu', 'Bihar, 00:05', 'mar 28, igandea', '2027/03/28, 00:30'],
])(
  'gives a time its day, in %s, unless it is today',
  async (language, tomorrow, sunday, full) => {
    const { clockWithDay, day, dateTime } = await timeIn(language);
    expect(clockWithDay('2027-03-26T22:59:00Z')).toBe('23:59');
    expect(clockWithDay('2027-03-26T23:05:00Z')).toBe(tomorrow);
    expect(day('2027-03-27T23:30:00Z')).toBe(sunday);
    expect(dateTime('2027-03-27T23:30:00Z')).toBe(full);
  },
);

it('takes today from the server’s clock, not the device’s', async () => {
  const { dayLabel } = await timeIn('en', {
    state: { clock: { offsetMs: 240_000 } },
  });
  expect(dayLabel('2027-03-27T08:00:00+01:00')).toBe('Today');
});

it('knows the zone offline after a restart, and before that reads a time’s own offset', async () => {
  const unfetched = await timeIn('en', { online: false });
  expect(unfetched.clock('2027-03-28T08:00:00-03:30')).toBe('08:00');

  await timeIn('en');
  const restarted = await timeIn('en', { online: false });
  expect(restarted.clock('2027-03-28T06:00:00Z')).toBe('08:00');
});

it('tells an age in the largest unit that fits', async () => {
  const { age } = await timeIn('en');
  expect(
    [0.5, 1.5, 59.5, 130, 1500].map((minutes) =>
      age(Date.now() - minutes * 60_000),
    ),
  ).toEqual([
    'just now',
    '1 minute ago',
    '59 minutes ago',
    '2 hours ago',
    '1 day ago',
  ]);
});
