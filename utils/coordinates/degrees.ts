import type { LatLon } from '@/utils/geometry/outline';

/** To about a metre, in the form that map apps read. */
export function formatDegrees({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
