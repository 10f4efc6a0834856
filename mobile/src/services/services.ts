import { createContext, useContext } from 'react';
import { Platform } from 'react-native';

import { createBackendClient, type BackendClient } from './backend/client';
import { createLocationService, type LocationService } from './location';
import type { PushService } from './push';

/** All that an entry point hands to the app. */
export interface Services {
  backend: BackendClient;
  location: LocationService;
  push?: PushService;
}

const backendAddress = (): string => {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (address) return address;
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error("Set EXPO_PUBLIC_API_URL to the backend's https address.");
};

export const createServices = (): Services => ({
  backend: createBackendClient(backendAddress()),
  location: createLocationService(),
});

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a DataProvider above it.');
  return services;
};
