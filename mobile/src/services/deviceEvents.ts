import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

export type Unsubscribe = () => void;

export const allOf =
  (...subscriptions: Unsubscribe[]): Unsubscribe =>
  () =>
    subscriptions.forEach((unsubscribe) => unsubscribe());

/** Does nothing on a phone. */
export const onBrowserEvent = <Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void,
): Unsubscribe => {
  if (Platform.OS !== 'web') return () => undefined;
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
};

export const onForegroundChange = (
  listener: (inForeground: boolean) => void,
): Unsubscribe => {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
};

/** Also reports the state at the start. */
export const onConnectionChange = (
  listener: (connected: boolean) => void,
): Unsubscribe => {
  // Left on, NetInfo's own check polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const refresh = (): void => void NetInfo.refresh();
  return allOf(
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
    // NetInfo ignores these two in browsers that have `navigator.connection`.
    onBrowserEvent('online', refresh),
    onBrowserEvent('offline', refresh),
  );
};
