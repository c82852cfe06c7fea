import * as Location from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { headingSensor } from '@/services/sensors/heading';
import { positionSensor } from '@/services/sensors/position';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => {
  const sensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return { Accelerometer: sensor(), DeviceMotion: sensor(), Magnetometer: sensor() };
});

const isAndroid = Platform.OS === 'android';
const settle = () => new Promise((resolve) => setTimeout(resolve));
const [onValue, onError, remove] = [jest.fn(), jest.fn(), jest.fn()];
const DENIED = { granted: false, status: 'denied' };
const granted = (isPrecise) => ({
  granted: true,
  status: 'granted',
  ...(isAndroid
    ? { android: { accuracy: isPrecise ? 'fine' : 'coarse' } }
    : { ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } }),
});

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(granted(true));
  Location.watchPositionAsync.mockResolvedValue({ remove });
  Location.watchHeadingAsync.mockResolvedValue({ remove });
  Magnetometer.isAvailableAsync.mockResolvedValue(true);
  DeviceMotion.isAvailableAsync.mockResolvedValue(true);
  for (const sensor of [Accelerometer, DeviceMotion, Magnetometer])
    sensor.addListener.mockReturnValue({ remove });
});

describe('position', () => {
  test.each([
    ['precise', granted(true)],
    ['approximate', granted(false)],
    ['denied', DENIED],
    ['askable', { ...DENIED, canAskAgain: true }],
    ['unasked', { granted: false, status: 'undetermined' }],
  ])('reads %s access', async (access, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    expect(await positionSensor.readAccess()).toBe(access);
  });

  test('reads location switched off, whatever the permission', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await positionSensor.readAccess()).toBe('off');
  });

  test("watches with no distance filter or settings dialog, and keeps the fix's own time", () => {
    positionSensor.watch(onValue, onError);
    const [options, emit] = Location.watchPositionAsync.mock.calls[0];
    expect(options).toMatchObject({ distanceInterval: 0, mayShowUserSettingsDialog: false });
    emit({ coords: { latitude: 1, longitude: 1, accuracy: -1 }, timestamp: 1 });
    emit({ coords: { latitude: 53, longitude: -7, accuracy: 8 }, timestamp: 42 });
    emit({ coords: { latitude: 53, longitude: -7, accuracy: 0 }, timestamp: 43 });
    expect(onValue.mock.calls.flat()).toEqual([
      { lat: 53, lon: -7, accuracyM: 8, stampMs: 42 },
      { lat: 53, lon: -7, accuracyM: 1000, stampMs: 43 },
    ]);
  });

  test('a rejected watch is an error', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    positionSensor.watch(onValue, onError);
    await settle();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('a watch stopped before it has started is still removed', async () => {
    positionSensor.watch(onValue, onError)();
    await settle();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('heading', () => {
  const emit = (sensor, value) => sensor.addListener.mock.calls[0][0](value);
  const readings = () => onValue.mock.calls.flat();
  const magnetic = (degrees, isPoor = false) => ({
    degrees: expect.closeTo(degrees),
    north: 'magnetic',
    isPoor,
  });
  async function watch() {
    const stop = headingSensor.watch(onValue, onError);
    await settle();
    return stop;
  }

  if (isAndroid) {
    // As DeviceMotionModule.kt sends getOrientation's angles. Past upright, azimuth and roll flip.
    const motion = (timestamp, [azimuth, pitch, roll], orientation = 0) => {
      const [alpha, beta, gamma] = [-azimuth, -pitch, roll].map((deg) => (deg * Math.PI) / 180);
      emit(DeviceMotion, { rotation: { alpha, beta, gamma, timestamp }, orientation });
    };

    test('comes from the fused attitude: flat, raised, past upright and in landscape', async () => {
      await watch();
      emit(DeviceMotion, { orientation: 0 });
      motion(1, [10, 0, 0]);
      motion(1, [10, 0, 0]);
      motion(2, [70, 0, 0]);
      motion(3, [70, -85, 0]);
      motion(4, [-110, -70, 180]);
      motion(5, [-20, 0, -60], 90);
      expect(readings()).toEqual(Array(4).fill(magnetic(70)));
      expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(50);
      expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
    });

    test('is poor in a disturbed field', async () => {
      await watch();
      emit(Magnetometer, { x: 0, y: 300, z: -46 });
      motion(1, [9, 0, 0]);
      motion(2, [9, 0, 0]);
      expect(readings()).toEqual([magnetic(9, true)]);
    });
  } else {
    test.each([
      [{ trueHeading: 90 }, { degrees: 90, north: 'true', isPoor: false }],
      [{ trueHeading: -1 }, magnetic(1)],
      [{ trueHeading: -1, accuracy: 1 }, magnetic(1, true)],
    ])('the system’s %j is read', async (event, reading) => {
      await watch();
      Location.watchHeadingAsync.mock.calls[0][0]({ magHeading: 1, accuracy: 2, ...event });
      expect(readings()).toEqual([reading]);
    });
  }

  test('no magnetometer is an error, though Android would stay silent', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValue(false);
    await watch();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('with no gyroscope or permission, the raw sensors give it, steadied against a stride', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    DeviceMotion.isAvailableAsync.mockResolvedValue(false);
    const stop = await watch();
    const up = isAndroid ? 1 : -1;
    emit(Magnetometer, { x: 0, y: 0, z: 0 });
    emit(Accelerometer, { x: 0, y: up, z: 0 });
    // Upright, with its back to the east, and shaken by a fifth of a g twice a second.
    emit(Magnetometer, { x: -18, y: -46, z: 0 });
    for (let i = 0; i < 100; i++) {
      emit(Accelerometer, { x: 0, y: up, z: 0.2 * Math.sin((i * Math.PI) / 5), timestamp: i / 20 });
    }
    expect([readings().length, readings()[0]]).toEqual([100, magnetic(90)]);
    expect(Math.max(...readings().map(({ degrees }) => Math.abs(degrees - 90)))).toBeLessThan(10);
    stop();
    await settle();
    expect(remove).toHaveBeenCalledTimes(2);
  });

  test.each([20, 5])(
    'at %i readings a second, the raw sensors follow a turn in 1.6 s',
    async (hz) => {
      Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
      DeviceMotion.isAvailableAsync.mockResolvedValue(false);
      await watch();
      for (let i = 0; i <= 1.6 * hz; i++) {
        // Flat, to the north and then to the east.
        emit(Magnetometer, i === 0 ? { x: 0, y: 18, z: -46 } : { x: -18, y: 0, z: -46 });
        emit(Accelerometer, { x: 0, y: 0, z: isAndroid ? 1 : -1, timestamp: 500 + i / hz });
      }
      expect(Math.abs(readings().at(-1).degrees - 90)).toBeLessThan(3);
    },
  );
});
