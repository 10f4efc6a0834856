import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

const connectionListeners = new Set();
const appStateListeners = new Set();
let isConnected = true;

export const isDeviceConnected = () => isConnected;

/** Airplane mode off or on, as NetInfo reports it. */
export const setDeviceConnected = (connected: boolean) => {
  isConnected = connected;
  connectionListeners.forEach((listener) => listener({ isConnected }));
};

export const setAppState = (state: 'active' | 'background') => {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
};

const soundStorage = Object.fromEntries(
  ['getItem', 'setItem', 'multiRemove'].map((method) => [
    method,
    AsyncStorage[method].getMockImplementation(),
  ]),
);

/** Makes a call of AsyncStorage fail, for the keys that match. */
export const breakStorage = (method: string, keys = /./) =>
  AsyncStorage[method].mockImplementation((key, ...rest) =>
    keys.test(key)
      ? Promise.reject(new Error('Storage failed'))
      : soundStorage[method](key, ...rest),
  );

export const mendStorage = () =>
  Object.entries(soundStorage).forEach(([method, sound]) =>
    AsyncStorage[method].mockImplementation(sound),
  );

export const resetDevice = () => {
  mendStorage();
  isConnected = true;
  AppState.currentState = 'active';
  NetInfo.addEventListener.mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener({ isConnected });
    return () => connectionListeners.delete(listener);
  });
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
};

/** Every key and value on the device. */
export const storedValues = async () =>
  Object.fromEntries(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );

export const storeValue = (key: string, value: unknown) =>
  AsyncStorage.setItem(key, JSON.stringify(value));

/** What release 1.0 left on a device. Every later release must open it, so never edit the file. */
export const FORMAT_1 = require('./storage-format-1.json');

export const storeFormat1 = () =>
  Promise.all(
    Object.entries(FORMAT_1).map(([key, value]) => storeValue(key, value)),
  );
