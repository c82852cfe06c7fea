import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { type PositionSensor, stoppable } from '@/services/sensors/sensors';
import type { PositionReading } from '@/utils/location/position';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android waits for both the time and the distance, and iOS ignores the time. So the app
  // applies "every 5 s or 10 m" itself.
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining that dialog would reject the watch, although GPS alone is enough.
  mayShowUserSettingsDialog: false,
};
const UNKNOWN_ACCURACY_M = 1000;

export const positionSensor: PositionSensor = {
  async readAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const { granted, status, canAskAgain, android, ios } =
      await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
    if (!granted) return canAskAgain ? 'askable' : 'denied';
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
      ? 'approximate'
      : 'precise';
  },

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
  },

  async openSettings(access) {
    if (access === 'off' && Platform.OS === 'android') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },

  watch(onReading, onError) {
    const onLocation = (location: Location.LocationObject): void => {
      const reading = readingOf(location);
      if (reading) onReading(reading);
    };
    return stoppable(Location.watchPositionAsync(WATCH_OPTIONS, onLocation, onError), onError);
  },
};

export function readingOf({ coords, timestamp }: Location.LocationObject): PositionReading | null {
  // iOS marks an invalid position with a negative accuracy. Android gives 0 when it has none.
  if ((coords.accuracy ?? 0) < 0) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy || UNKNOWN_ACCURACY_M,
    stampMs: timestamp,
  };
}
