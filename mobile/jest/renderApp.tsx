import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'react-redux';

import { Toasts } from '@/components/shell/Toasts';
import { i18n } from '@/i18n';
import type { BackendClient } from '@/services/backend/client';
import type { LocationService } from '@/services/location';
import type { PushService } from '@/services/push';
import { createDeviceStorage } from '@/services/storage/deviceStorage';
import { DataProvider } from '@/store/DataProvider';
import { stateRestored } from '@/store/rootReducer';
import { STORED_SLICES } from '@/store/storedSlices';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { setDeviceConnected } from './device';
import { fakeBackend, fakeLocation } from './fakeServices';

interface Options {
  backend?: Partial<BackendClient>;
  location?: Partial<LocationService>;
  push?: PushService;
  /** Slices to start with. `settings` may leave fields out. */
  state?: Record<string, unknown>;
  /** False starts in airplane mode. */
  online?: boolean;
}

const Stack = createNativeStackNavigator();

/** Lets promises and zero-delay timers run, under real or fake timers. */
export const settle = () =>
  act(async () => {
    if ('clock' in setTimeout) await jest.advanceTimersByTimeAsync(1);
    else await new Promise((resolve) => setTimeout(resolve));
  });

const setOnline = async (online: boolean) => {
  await act(async () => setDeviceConnected(online));
  await settle();
};

const launch = async (
  app: (services) => ReactElement,
  { backend, location, push, state = {}, online = true }: Options,
) => {
  const storage = createDeviceStorage();
  for (const name of STORED_SLICES) {
    if (name in state) await storage.write(name, state[name]);
  }
  setDeviceConnected(online);
  await i18n.changeLanguage(state.settings?.language ?? 'en');

  const services = {
    backend: fakeBackend(backend),
    location: fakeLocation(location),
    push,
  };
  const view = render(app(services));
  // Once for the storage to be read, and once for the first answers.
  await settle();
  await settle();
  return { ...view, services, setOnline };
};

/** Hands the store to the test, before anything that reads it is drawn. */
const WithStore = ({ onStore, children }) => {
  const store = useStore();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    onStore(store).then(() => setReady(true));
  }, [onStore, store]);
  return ready && children;
};

/**
 * Renders one screen or component, with fake services. A screen gets `route`
 * and `navigation` as props. It stays drawn when it navigates away, and
 * `currentRoute()` tells where it went. To restart the app, unmount and render
 * again: the device's storage lasts for the whole test.
 */
export const renderApp = async (
  element: ReactElement,
  { params, ...options }: Options & { params?: object } = {},
) => {
  const navigation = createNavigationContainerRef();
  const visits = [];
  let store;
  const onStore = async (created) => {
    store = created;
    const { planner } = store.getState();
    store.dispatch(
      stateRestored({ planner: { ...planner, ...options.state?.planner } }),
    );
  };

  const view = await launch(
    (services) => (
      <GestureHandlerRootView>
        <DataProvider services={services}>
          <WithStore onStore={onStore}>
            <ThemeProvider largeText={options.state?.settings?.largeText}>
              <NavigationContainer
                ref={navigation}
                onUnhandledAction={({ type, payload }) =>
                  visits.push({
                    name: payload?.name ?? type,
                    params: payload?.params,
                  })
                }
              >
                <Stack.Navigator>
                  <Stack.Screen name="UnderTest" initialParams={params}>
                    {(props) => <element.type {...props} {...element.props} />}
                  </Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
              <Toasts />
            </ThemeProvider>
          </WithStore>
        </DataProvider>
      </GestureHandlerRootView>
    ),
    options,
  );

  const currentRoute = () => visits.at(-1) ?? navigation.getCurrentRoute();
  return { ...view, store, visits, currentRoute };
};

/** Renders the app from its root, as an entry point does. */
export const renderWholeApp = (options: Options = {}) => {
  const { App } = require('@/App');
  return launch((services) => <App services={services} />, options);
};

/** Runs a hook inside a screen. `result.current` is what it last returned. */
export const renderAppHook = async (
  useSubject: () => unknown,
  options: Options = {},
) => {
  const result = { current: undefined };
  const keep = (value) => Object.assign(result, { current: value });
  const Probe = () => {
    const value = useSubject();
    // Spreading reads every field, so a query reports a change in any of them.
    useEffect(() => void keep(value instanceof Object ? { ...value } : value));
    return null;
  };
  return { ...(await renderApp(<Probe />, options)), result };
};
