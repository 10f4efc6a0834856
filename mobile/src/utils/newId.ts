import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto`, so uuid gets its random bytes from Expo. */
export const newId = (): string =>
  v4({ random: getRandomValues(new Uint8Array(16)) });
