import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.badator';
const TEAL = '#0B5C5A';

const PERMISSION_TEXTS = {
  es: {
    NSCameraUsageDescription:
      'Badator usa la cámara para leer el código QR de la parada. No guarda ni envía imágenes.',
    NSLocationWhenInUseUsageDescription:
      'Badator usa tu ubicación para buscar un viaje desde donde estás. No la guarda.',
  },
  eu: {
    NSCameraUsageDescription:
      'Badatorrek kamera erabiltzen du geltokiko QR kodea irakurtzeko. Ez du irudirik gordetzen, ezta bidaltzen ere.',
    NSLocationWhenInUseUsageDescription:
      'Badatorrek zure kokapena erabiltzen du zauden lekutik bidaia bat bilatzeko. Ez du gordetzen.',
  },
  en: {
    NSCameraUsageDescription:
      'Badator uses the camera to read the QR code at a stop. No picture is kept or sent.',
    NSLocationWhenInUseUsageDescription:
      'Badator uses your location to find a journey from where you are. It is not kept.',
  },
};

/** Expo reads paths from the project's root: these also hold in a sibling that extends this config. */
const own = (path: string): string => `../mobile/${path}`;

/** Stickers carry the backend's address, so that is the domain whose links open the app. */
const stickerHosts = (apiUrl: string | undefined): string[] => {
  if (!apiUrl) return [];
  if (!/^https:\/\//i.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL is not an https address: ${apiUrl}`);
  }
  return [new URL(apiUrl).hostname];
};

const hosts = stickerHosts(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: 'Badator',
  slug: 'badator',
  scheme: 'badator',
  version,
  userInterfaceStyle: 'automatic',
  primaryColor: TEAL,
  icon: own('assets/icon.png'),
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [
      language,
      { ios },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: hosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS.es,
      CFBundleDevelopmentRegion: 'es',
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: false,
      },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: own('assets/mark.png'),
      monochromeImage: own('assets/mark.png'),
      backgroundColor: TEAL,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: hosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/' },
    })),
  },
  web: {
    output: 'single',
    favicon: own('assets/favicon.png'),
    themeColor: TEAL,
  },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-localization',
      { supportedLocales: { ios: Object.keys(PERMISSION_TEXTS) } },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: own('assets/mark.png'), imageWidth: 240, backgroundColor: TEAL },
    ],
    own('plugins/withoutDeviceTransfer.js'),
  ],
};

export default config;
