import * as Linking from 'expo-linking';

import type { Stop } from '@/services/sensors/sensors';

/**
 * Calls back once for each `geo:` link that Android opens the app with, starting with one that came
 * before the watch did, as at launch or during the tour. iOS hands out no such links.
 */
export function watchGeoLinks(listener: (link: string) => void): Stop {
  function take(url: string | null): void {
    if (!url?.startsWith('geo:')) return;
    Linking.clearInitialURL();
    listener(url);
  }
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  take(Linking.getLinkingURL());
  return () => subscription.remove();
}
