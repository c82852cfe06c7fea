import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';

import { pocket } from '@/services/sensors/pocket';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const NOTICE = { title: 'Title', body: 'Body' };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
});
afterEach(() => jest.useRealTimers());

test('starts as a foreground service that never pauses, even if its notice is refused', async () => {
  pocket.listen(jest.fn());
  await pocket.start(NOTICE);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    defineTask.mock.calls[0][0],
    expect.objectContaining({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
    }),
  );
  expect(PermissionsAndroid.request.mock.calls.flat()).toEqual(
    isAndroid ? ['android.permission.POST_NOTIFICATIONS'] : [],
  );
});

test.each([
  [2, 'started'],
  [9, 'Not allowed'],
])('after %d refusals to start, it ends as “%s”', async (refusals, outcome) => {
  for (let i = 0; i < refusals; i++) {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not allowed'));
  }
  const starting = pocket.start(NOTICE).then(
    () => 'started',
    ({ message }) => message,
  );
  await jest.advanceTimersByTimeAsync(5000);
  expect(await starting).toBe(outcome);
});

test.each([true, false])('stops the task only if it is registered (%s)', async (isRegistered) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
  await pocket.stop();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(isRegistered));
});

test('the task lasts until its batch is dealt with, and an error is an empty batch', async () => {
  const done = [];
  pocket.listen(async (batch) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    done.push(batch);
  });
  const [, task] = defineTask.mock.calls[0];
  const locations = [8, -1].map((accuracy) => ({
    coords: { latitude: 53, longitude: -7, accuracy },
    timestamp: 42,
  }));
  const counts = Promise.all(
    [{ data: { locations } }, { data: null, error: { message: 'kCLErrorDomain 0' } }].map((body) =>
      task(body).then(() => done.length),
    ),
  );
  await jest.advanceTimersByTimeAsync(100);
  expect(await counts).not.toContain(0);
  expect(done).toEqual([[{ lat: 53, lon: -7, accuracyM: 8, stampMs: 42 }], []]);
});

test('only Android buzzes', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  pocket.buzz();
  expect(vibrate).toHaveBeenCalledTimes(Number(isAndroid));
});
