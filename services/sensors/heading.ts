import * as Location from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import {
  type HeadingReading,
  type HeadingSensor,
  type OnError,
  stoppable,
  type Subscription,
} from '@/services/sensors/sensors';
import {
  attitudeOfAngles,
  attitudeOfField,
  easeToward,
  pointingDeg,
  type Vector,
} from '@/utils/compass/attitude';

/** iOS's accuracy runs from 0 to 3, and 2 means within 35°. */
const LEAST_GOOD_ACCURACY = 2;
/** Only the shortest: from Android 12, expo-sensors asks the system for a reading every 200 ms. */
const INTERVAL_MS = 50;
/** Easing over this long takes most of a walker's stride out of the gravity. */
const RAW_LAG_S = 0.5;
/** Anywhere on Earth the field lies between these. Outside them, metal or a magnet is near. */
const FIELD_RANGE_MICROTESLA = [22, 67];

type OnReading = (reading: HeadingReading) => void;

export const headingSensor: HeadingSensor = {
  requestAccess: null,
  watch: (onReading, onError) => stoppable(subscribe(onReading, onError), onError),
};

async function subscribe(onReading: OnReading, onError: OnError): Promise<Subscription> {
  if (!(await Magnetometer.isAvailableAsync())) throw new Error('No magnetometer');
  let field: Vector | null = null;
  const heading = await watchBestSource(
    (reading) => onReading({ ...reading, isPoor: reading.isPoor || isDisturbed(field) }),
    onError,
    () => field,
  );
  Magnetometer.setUpdateInterval(INTERVAL_MS);
  const magnetometer = Magnetometer.addListener((next) => {
    // iOS sends zeros until the sensor has calibrated.
    if (next.x || next.y || next.z) field = next;
  });
  return { remove: () => [heading, magnetometer].forEach((each) => each.remove()) };
}

async function watchBestSource(
  onReading: OnReading,
  onError: OnError,
  readField: () => Vector | null,
): Promise<Subscription> {
  // On Android, expo-location's heading has no gyroscope behind it, and it reverses past upright.
  if (Platform.OS === 'android' && (await DeviceMotion.isAvailableAsync())) {
    return watchFusedAttitude(onReading);
  }
  // iOS's own heading is fused already, but it needs the location permission.
  if (Platform.OS === 'ios' && (await Location.getForegroundPermissionsAsync()).granted) {
    return watchSystemHeading(onReading, onError);
  }
  return watchRawSensors(onReading, readField);
}

function watchFusedAttitude(onReading: OnReading): Subscription {
  let firstStamp: number | undefined;
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  return DeviceMotion.addListener(({ rotation, orientation }) => {
    // Until the sensor answers, the module sends no rotation, or repeats the last watch's.
    if (!rotation || rotation.timestamp === (firstStamp ??= rotation.timestamp)) return;
    const attitude = attitudeOfAngles(rotation.alpha, rotation.beta, rotation.gamma);
    onReading({ degrees: pointingDeg(attitude, orientation), north: 'magnetic', isPoor: false });
  });
}

function watchSystemHeading(onReading: OnReading, onError: OnError): Promise<Subscription> {
  return Location.watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
    const hasTrue = trueHeading >= 0;
    onReading({
      degrees: hasTrue ? trueHeading : magHeading,
      north: hasTrue ? 'true' : 'magnetic',
      isPoor: accuracy < LEAST_GOOD_ACCURACY,
    });
  }, onError);
}

function watchRawSensors(onReading: OnReading, readField: () => Vector | null): Subscription {
  // Android's accelerometer points to the sky, and iOS's to the ground.
  const sign = Platform.OS === 'android' ? 1 : -1;
  let eased: { field: Vector; skyward: Vector; atS: number } | undefined;
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  return Accelerometer.addListener(({ x, y, z, timestamp: atS }) => {
    const [field, skyward] = [readField(), { x: x * sign, y: y * sign, z: z * sign }];
    if (!field) return;
    const share = 1 - Math.exp(((eased?.atS ?? atS) - atS) / RAW_LAG_S);
    // The field is eased alike, or a change of tilt would swing the heading while gravity caught up.
    eased = {
      field: easeToward(eased?.field ?? field, field, share),
      skyward: easeToward(eased?.skyward ?? skyward, skyward, share),
      atS,
    };
    const degrees = pointingDeg(attitudeOfField(eased.field, eased.skyward), 0);
    onReading({ degrees, north: 'magnetic', isPoor: false });
  });
}

function isDisturbed(field: Vector | null): boolean {
  if (!field) return false;
  const [weakest, strongest] = FIELD_RANGE_MICROTESLA;
  const strength = Math.hypot(field.x, field.y, field.z);
  return strength < weakest || strength > strongest;
}
