import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Takes INTERNET from Android release builds only. Development builds need it to reach Metro. */
export const withOfflineRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, { name: 'release/AndroidManifest.xml', text: RELEASE_MANIFEST });
