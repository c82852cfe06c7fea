import manifest from '@generated/townlands.json';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device } from '@/services/app';
import { openBundled } from '@/services/database/openBundled';
import { openMapFiles } from '@/services/map/mapFiles';
import { headingSensor } from '@/services/sensors/heading';
import { pocket } from '@/services/sensors/pocket';
import { positionSensor } from '@/services/sensors/position';
import { announce, tick } from '@/services/system/feedback';
import { keepAwake } from '@/services/system/keepAwake';
import { openUrl } from '@/services/system/links';
import { watchOnline } from '@/services/system/online';
import { userFile } from '@/services/userData/userFile';

/** The phone or browser that the app is running on. */
export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  languages: () => getLocales().map(({ languageCode }) => languageCode),
  manifest,
  openBundled,
  userFile,
  positionSensor,
  headingSensor,
  pocket,
  watchForeground(listener) {
    // iOS is "inactive" under a prompt or Control Centre, with the app still in view.
    const report = (state: string): void => listener(state !== 'background');
    const subscription = AppState.addEventListener('change', report);
    report(AppState.currentState);
    return () => subscription.remove();
  },
  watchOnline,
  openMapFiles,
  openUrl,
  newId: randomUUID,
  relaunch: () => void reloadAppAsync(),
  tick,
  keepAwake,
  announce,
  now: () => Date.now(),
};
