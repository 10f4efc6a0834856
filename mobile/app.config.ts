import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.badator';

const config: ExpoConfig = {
  name: 'Badator',
  slug: 'badator',
  scheme: 'badator',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single' },
};

export default config;
