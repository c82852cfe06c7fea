import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { logError } from '@/services/diagnostics/errorLog';

/** Reads the system's own state and sends nothing. When that is unknown, the link may be tried. */
export function watchOnline(listener: (isOnline: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
  const subscription = addNetworkStateListener(report);
  getNetworkStateAsync().then(report, (error) => {
    logError('Reading the network’s state', error);
    report({});
  });
  return () => subscription.remove();
}
