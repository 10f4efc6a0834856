import NetInfo from '@react-native-community/netinfo';

import { onConnectionChange } from './deviceEvents';

it('turns off NetInfo’s own reachability check before listening', () => {
  onConnectionChange(() => {})();

  const { calls, invocationCallOrder } = NetInfo.configure.mock;
  expect(calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});
