import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { type HeadingReading, type HeadingSensor, stoppable } from '@/services/sensors/sensors';
import { magneticHeadingDeg, normaliseDeg, type Vector } from '@/utils/heading';

/** Accuracy runs from 0 to 3. On iOS, 2 means within 35°. */
const LEAST_GOOD_ACCURACY = 2;
const RAW_INTERVAL_MS = 100;
/** Anywhere on Earth the field lies between these. Outside them, metal or a magnet is near. */
const FIELD_RANGE_MICROTESLA = [22, 67];

type OnReading = (reading: HeadingReading) => void;

export const headingSensor: HeadingSensor = {
  watch: (onReading, onError) => stoppable(subscribe(onReading, onError), onError),
};

async function subscribe(onReading: OnReading, onError: () => void): Promise<{ remove(): void }> {
  if (!(await Magnetometer.isAvailableAsync())) throw new Error('No magnetometer');
  // Without location permission expo-location has no heading: iOS rejects and Android stays silent.
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted
    ? Location.watchHeadingAsync((heading) => onReading(readingOf(heading)), onError)
    : watchRawField(onReading);
}

function readingOf({
  trueHeading,
  magHeading,
  accuracy,
}: Location.LocationHeadingObject): HeadingReading {
  // Android adds the declination without wrapping, so true headings just west of north are negative.
  const hasTrue = Platform.OS === 'android' ? trueHeading !== -1 : trueHeading >= 0;
  return {
    degrees: normaliseDeg(hasTrue ? trueHeading : magHeading),
    north: hasTrue ? 'true' : 'magnetic',
    isPoor: accuracy < LEAST_GOOD_ACCURACY,
  };
}

function watchRawField(onReading: OnReading): { remove(): void } {
  let gravity: Vector = { x: 0, y: 0, z: 1 };
  Accelerometer.setUpdateInterval(RAW_INTERVAL_MS);
  Magnetometer.setUpdateInterval(RAW_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener((acceleration) => (gravity = acceleration)),
    Magnetometer.addListener((field) => {
      const strength = Math.hypot(field.x, field.y, field.z);
      const degrees = magneticHeadingDeg(field, gravity);
      // iOS sends zeros until the sensor has calibrated.
      if (strength === 0 || Number.isNaN(degrees)) return;
      const [weakest, strongest] = FIELD_RANGE_MICROTESLA;
      onReading({ degrees, north: 'magnetic', isPoor: strength < weakest || strength > strongest });
    }),
  ];
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}
