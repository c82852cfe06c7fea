import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';

import { logError } from '@/services/diagnostics/errorLog';
import { readingOf } from '@/services/sensors/position';
import type { Pocket } from '@/services/sensors/sensors';

const TASK = 'walk';
const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Fixes that wait are lost on a kill, and they delay the buzz at a boundary.
  deferredUpdatesInterval: 5000,
  // The native default is true, and iOS would not resume after a rest.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
};
/** Android refuses a service just after a prompt: https://github.com/expo/expo/issues/32545 */
const RETRY = { times: 4, afterMs: 500 };
/** Two pulses, since one light one is lost in a walker's stride. */
const BUZZ_PATTERN_MS = [0, 200, 120, 200];
const FIRST_API_TO_ASK_FOR_NOTICES = 33;

export const pocket: Pocket | null = {
  listen(onBatch) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data, error }) => {
      if (error) logError('Following a walk', error);
      await onBatch(data?.locations?.flatMap((location) => readingOf(location) ?? []) ?? []);
    });
  },

  async start({ title, body }) {
    // Refused, the walk is still recorded, but its notice is hidden.
    if (Platform.OS === 'android' && Platform.Version >= FIRST_API_TO_ASK_FOR_NOTICES) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
    const foregroundService = { notificationTitle: title, notificationBody: body };
    await startUpdates({ ...OPTIONS, foregroundService }, RETRY.times);
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },

  buzz() {
    // A locked iPhone plays no haptics.
    if (Platform.OS === 'android') Vibration.vibrate(BUZZ_PATTERN_MS);
  },
};

async function startUpdates(options: Location.LocationTaskOptions, retries: number): Promise<void> {
  try {
    await Location.startLocationUpdatesAsync(TASK, options);
  } catch (error) {
    if (retries === 0) throw error;
    logError('Starting location updates', error);
    await new Promise((resolve) => setTimeout(resolve, RETRY.afterMs));
    await startUpdates(options, retries - 1);
  }
}
