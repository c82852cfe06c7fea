// Lets this file import the plugins, which are TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import { withNoBackgroundFetch } from './services/configPlugins/withNoBackgroundFetch';
import { withNoBackup } from './services/configPlugins/withNoBackup';
import { withOfflineRelease } from './services/configPlugins/withOfflineRelease';

const APP_ID = 'ie.townlandcompass.app';
const SIGN_GREEN = '#07573A';
const LOCATION_PROMPT = {
  en: 'Your location is used to name the townland you are in and to record your visits, also with the phone locked during a walk that you start. The app never sends it anywhere.',
  ga: 'Úsáidtear do shuíomh chun an baile fearainn ina bhfuil tú a ainmniú agus chun do chuairteanna a thaifeadadh, fiú agus an fón faoi ghlas le linn siúlóide a thosaíonn tú féin. Ní sheolann an aip chuig áit ar bith é.',
};

// The app never asks for "Always", but MapLibre links that call, and an upload without its string
// draws warning ITMS-90683.
const purposeStrings = (prompt: string): Record<string, string> => ({
  NSLocationWhenInUseUsageDescription: prompt,
  NSLocationAlwaysAndWhenInUseUsageDescription: prompt,
});

// Never shown. The App Store rejects a build without it, because expo-location links Core Motion:
// https://github.com/expo/expo/issues/49319
const MOTION_STATEMENT = 'This app never reads your motion or fitness activity.';

const androidPermission = (name: string): string => `android.permission.${name}`;

const config: ExpoConfig = {
  name: 'Townland Compass',
  slug: 'offline-townland-compass',
  version,
  icon: './assets/icon.png',
  // iOS gives the heading of the phone's top edge, so the screen must stay upright.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: {
    en: { ios: purposeStrings(LOCATION_PROMPT.en) },
    ga: { ios: purposeStrings(LOCATION_PROMPT.ga) },
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: { scheme: 'geo' } },
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: SIGN_GREEN },
    // For a walk. Without the second, Android crashes at its first fix:
    // https://github.com/expo/expo/issues/48935
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'].map(androidPermission),
    // Libraries and the template ask for these, and the app uses none of them.
    blockedPermissions: [
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map(androidPermission),
  },
  web: {
    output: 'single',
    favicon: './assets/icon.png',
    shortName: 'Townlands',
    description,
    themeColor: SIGN_GREEN,
  },
  // The web build sets this. On a phone it would move the bundled files.
  experiments: { baseUrl: process.env.TOWNLAND_BASE_URL },
  plugins: [
    // Built with Xcode 27, an app with no scene life cycle crashes at launch:
    // https://github.com/expo/expo/issues/46664
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-sqlite',
    'expo-asset',
    'expo-font',
    '@maplibre/maplibre-react-native',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: SIGN_GREEN },
    ],
    ['expo-sensors', { motionPermission: MOTION_STATEMENT }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PROMPT.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: LOCATION_PROMPT.en,
        motionUsagePermission: MOTION_STATEMENT,
        // A walk is started in view, so it needs no background-location permission.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notice.png',
      },
    ],
  ],
};

export default withOfflineRelease(withNoBackup(withNoBackgroundFetch(config)));
