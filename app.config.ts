import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Townland Compass',
  slug: 'offline-townland-compass',
  version,
  // Both platforms give the heading of the phone's top edge, so the screen must stay upright.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'ie.townlandcompass.app' },
  android: { package: 'ie.townlandcompass.app' },
  web: { output: 'single' },
  plugins: ['expo-sqlite', 'expo-asset', 'expo-font', 'expo-location'],
};

export default config;
