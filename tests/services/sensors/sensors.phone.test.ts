import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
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
  return { Accelerometer: sensor(), Magnetometer: sensor() };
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
  for (const sensor of [Accelerometer, Magnetometer])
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
  const MAGNETIC = { degrees: 1, north: 'magnetic' };

  test.each([
    [{ trueHeading: 90 }, { degrees: 90, north: 'true', isPoor: false }],
    [{ trueHeading: -2.5 }, isAndroid ? { degrees: 357.5, north: 'true' } : MAGNETIC],
    [{ trueHeading: -1 }, MAGNETIC],
    [{ trueHeading: 90, accuracy: 1 }, { isPoor: true }],
  ])('%j is read as %j', async (event, reading) => {
    headingSensor.watch(onValue, onError);
    await settle();
    Location.watchHeadingAsync.mock.calls[0][0]({ magHeading: 1, accuracy: 2, ...event });
    expect(onValue).toHaveBeenCalledWith(expect.objectContaining(reading));
  });

  test('a disturbed field is poor, whatever accuracy the system gives', async () => {
    headingSensor.watch(onValue, onError);
    await settle();
    Magnetometer.addListener.mock.calls[0][0]({ x: 0, y: 300, z: -46 });
    Location.watchHeadingAsync.mock.calls[0][0]({ trueHeading: 9, magHeading: 9, accuracy: 3 });
    expect(onValue.mock.lastCall[0].isPoor).toBe(true);
  });

  test('no magnetometer is an error, though Android would stay silent', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValue(false);
    headingSensor.watch(onValue, onError);
    await settle();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('with no location permission, the raw field gives the heading', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    const stop = headingSensor.watch(onValue, onError);
    await settle();
    Accelerometer.addListener.mock.calls[0][0]({ x: 0, y: 0, z: isAndroid ? 1 : -1 });
    const [emit] = Magnetometer.addListener.mock.calls[0];
    emit({ x: 0, y: 0, z: 0 });
    emit({ x: -18, y: 0, z: -46 });
    emit({ x: 0, y: 300, z: -46 });
    expect(onValue.mock.calls.flat()).toEqual([
      { degrees: 90, north: 'magnetic', isPoor: false },
      { degrees: 0, north: 'magnetic', isPoor: true },
    ]);
    stop();
    await settle();
    expect(remove).toHaveBeenCalledTimes(2);
  });
});
