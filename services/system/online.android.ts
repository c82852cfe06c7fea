import {
  addNetworkStateListener,
  getNetworkStateAsync,
  isAirplaneModeEnabledAsync,
} from 'expo-network';
import { AppState } from 'react-native';

import { logged } from '@/services/diagnostics/errorLog';

/**
 * A release has no INTERNET permission, so Android may hide the network from it although the browser
 * has one. "No network" is therefore believed only in flight mode.
 */
export function watchOnline(listener: (isOnline: boolean) => void): () => void {
  const look = (): void =>
    void Promise.all([getNetworkStateAsync(), isAirplaneModeEnabledAsync()])
      .then(([{ isConnected }, isFlightMode]) => isFlightMode && !isConnected)
      .catch(logged('Reading the network’s state'))
      .then((isOffline) => listener(!isOffline));
  // Flight mode has no event, but the app regains focus when the panel that sets it closes.
  const subscriptions = [addNetworkStateListener(look), AppState.addEventListener('focus', look)];
  look();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
