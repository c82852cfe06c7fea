import { AppState, Platform } from 'react-native';

import { watchOnline } from '@/services/system/online';

let mockPhone;
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.seesNetwork() }),
  isAirplaneModeEnabledAsync: async () => mockPhone.isFlightMode,
}));

const isAndroid = Platform.OS === 'android';
const isOnline = () => new Promise(watchOnline);

test.each([
  ['a network', true, false, true],
  ['flight mode', false, true, false],
  ['flight mode with Wi-Fi', true, true, true],
  ['no network in sight, as an Android release may always find', false, false, isAndroid],
])('with %s', async (_, seesNetwork, isFlightMode, expected) => {
  mockPhone = { seesNetwork: () => seesNetwork, isFlightMode };
  expect(await isOnline()).toBe(expected);
});

test('the link may be tried when the system will not say', async () => {
  mockPhone = {
    seesNetwork() {
      throw new Error('SecurityException');
    },
  };
  expect(await isOnline()).toBe(true);
});

if (isAndroid) {
  test('leaving flight mode from the quick settings is noticed with no network event', async () => {
    mockPhone = { seesNetwork: () => false, isFlightMode: true };
    const seen = [];
    watchOnline((state) => seen.push(state));
    const [, onFocus] = AppState.addEventListener.mock.calls.findLast(([type]) => type === 'focus');
    await new Promise(setImmediate);
    mockPhone.isFlightMode = false;
    onFocus();
    await new Promise(setImmediate);
    expect(seen).toEqual([false, true]);
  });
}
