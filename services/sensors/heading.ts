import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import {
  type HeadingReading,
  type HeadingSensor,
  type OnError,
  stoppable,
  type Subscription,
} from '@/services/sensors/sensors';
import { magneticHeadingDeg, normaliseDeg, type Vector } from '@/utils/compass/heading';

/** Accuracy runs from 0 to 3. On iOS, 2 means within 35°. */
const LEAST_GOOD_ACCURACY = 2;
const RAW_INTERVAL_MS = 100;
/** Anywhere on Earth the field lies between these. Outside them, metal or a magnet is near. */
const FIELD_RANGE_MICROTESLA = [22, 67];

type OnReading = (reading: HeadingReading) => void;

export const headingSensor: HeadingSensor = {
  watch: (onReading, onError) => stoppable(subscribe(onReading, onError), onError),
};

async function subscribe(onReading: OnReading, onError: OnError): Promise<Subscription> {
  if (!(await Magnetometer.isAvailableAsync())) throw new Error('No magnetometer');
  Magnetometer.setUpdateInterval(RAW_INTERVAL_MS);
  // Without location permission expo-location has no heading: iOS rejects and Android stays silent.
  const { granted } = await Location.getForegroundPermissionsAsync();
  const all = granted ? await watchSystemHeading(onReading, onError) : watchRawField(onReading);
  return { remove: () => all.forEach((subscription) => subscription.remove()) };
}

async function watchSystemHeading(onReading: OnReading, onError: OnError): Promise<Subscription[]> {
  // Android's accuracy may be the accelerometer's, so the field is checked as well.
  let isFieldOdd = false;
  return [
    await Location.watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
      // Android adds the declination without wrapping, so true headings just west of north are negative.
      const hasTrue = Platform.OS === 'android' ? trueHeading !== -1 : trueHeading >= 0;
      onReading({
        degrees: normaliseDeg(hasTrue ? trueHeading : magHeading),
        north: hasTrue ? 'true' : 'magnetic',
        isPoor: isFieldOdd || accuracy < LEAST_GOOD_ACCURACY,
      });
    }, onError),
    watchField((_, isOdd) => (isFieldOdd = isOdd)),
  ];
}

function watchRawField(onReading: OnReading): Subscription[] {
  let gravity: Vector = { x: 0, y: 0, z: 1 };
  Accelerometer.setUpdateInterval(RAW_INTERVAL_MS);
  return [
    Accelerometer.addListener((acceleration) => (gravity = acceleration)),
    watchField((field, isPoor) => {
      const degrees = magneticHeadingDeg(field, gravity);
      if (!Number.isNaN(degrees)) onReading({ degrees, north: 'magnetic', isPoor });
    }),
  ];
}

function watchField(onField: (field: Vector, isOdd: boolean) => void): Subscription {
  const [weakest, strongest] = FIELD_RANGE_MICROTESLA;
  return Magnetometer.addListener((field) => {
    const strength = Math.hypot(field.x, field.y, field.z);
    // iOS sends zeros until the sensor has calibrated.
    if (strength > 0) onField(field, strength < weakest || strength > strongest);
  });
}
