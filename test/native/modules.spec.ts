import { expect, it } from 'vitest';

import { linkedModules } from './expo.js';

// Native code can reach the network unseen by any other test. Before adding a
// name here, find out what the module sends, and tell it on the Privacy screen.
const ON_BOTH = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo',
  'expo-asset',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-modules-core',
  'expo-splash-screen',
  'expo-system-ui',
  'react-native-gesture-handler',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-vision-camera',
  'react-native-worklets',
];

/** It links Google's ML Kit, which reports metrics. */
const ML_KIT_SCANNER = 'react-native-vision-camera-barcode-scanner';

it.each([
  ['ios', ['expo-modules-jsi']],
  ['android', ['expo-status-bar', ML_KIT_SCANNER]],
])('%s links the known native modules and no other', async (platform, own) => {
  const linked = await linkedModules(platform);
  expect([...linked.keys()].sort()).toEqual([...ON_BOTH, ...own].sort());
});
