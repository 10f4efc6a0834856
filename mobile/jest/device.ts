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

export const resetDevice = () => {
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
