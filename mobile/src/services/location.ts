import { roundCoordinates, type Coordinates } from '@badator/contract';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

const FIX_TIMEOUT_MS = 15_000;
/** A browser answers a permission request only once it has a fix, which may be never. */
const PROMPT_AND_FIX_TIMEOUT_MS = 60_000;
/** Past this, the stop that looks nearest may well not be. */
const COARSE_METRES = 200;

const FIX_OPTIONS: Location.LocationOptions & PositionOptions = {
  accuracy: Location.Accuracy.High,
  // Android would otherwise urge the rider to turn on Google's network location.
  mayShowUserSettingsDialog: false,
  // In a browser, Expo would otherwise accept a position of any age.
  maximumAge: 30_000,
};

type LocationOutcome =
  | { kind: 'precise' | 'coarse'; position: Coordinates }
  | { kind: 'denied' | 'switchedOff' | 'noFix' };

export interface LocationService {
  /** Reads the system's setting, without asking the rider. */
  isDenied: () => Promise<boolean>;
  /** Asks for permission if need be, and takes one rounded foreground fix. */
  locate: () => Promise<LocationOutcome>;
}

const takeFix = async (): Promise<LocationOutcome> => {
  const { coords } = await Location.getCurrentPositionAsync(FIX_OPTIONS);
  return {
    kind: (coords.accuracy ?? 0) > COARSE_METRES ? 'coarse' : 'precise',
    position: roundCoordinates({ lat: coords.latitude, lon: coords.longitude }),
  };
};

const within = (
  limitMs: number,
  outcome: Promise<LocationOutcome>,
): Promise<LocationOutcome> =>
  new Promise((resolve) => {
    const giveUp = (): void => resolve({ kind: 'noFix' });
    const timer = setTimeout(giveUp, limitMs);
    outcome.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });

export const createLocationService = (): LocationService => {
  let wasRefused = false;

  const isDenied = async (): Promise<boolean> => {
    // While location is off, iOS reports a denial to every app.
    if (!(await Location.hasServicesEnabledAsync())) return false;
    const { status, canAskAgain } =
      await Location.getForegroundPermissionsAsync();
    // Android also says "denied" once an "Only this time" has run out.
    const mayHaveLapsed =
      Platform.OS === 'android' && canAskAgain && !wasRefused;
    return status === Location.PermissionStatus.DENIED && !mayHaveLapsed;
  };

  const locate = async (): Promise<LocationOutcome> => {
    if (!(await Location.hasServicesEnabledAsync())) {
      return { kind: 'switchedOff' };
    }
    const { status } = await Location.requestForegroundPermissionsAsync();
    wasRefused = status !== Location.PermissionStatus.GRANTED;
    return wasRefused ? { kind: 'denied' } : within(FIX_TIMEOUT_MS, takeFix());
  };

  return {
    isDenied: () => isDenied().catch(() => false),
    locate: () => within(PROMPT_AND_FIX_TIMEOUT_MS, locate()),
  };
};
