import type { Stop } from '@/services/sensors/sensors';

/** A browser would put the link in the page's address, and so send the place to the server. */
export function watchGeoLinks(): Stop {
  return () => undefined;
}
