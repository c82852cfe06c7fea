import type { LatLon } from '@/utils/geometry/outline';

const IRELAND = { south: 51.3, north: 55.5, west: -11, east: -5.3 };

export function isInIreland({ lat, lon }: LatLon): boolean {
  return lat >= IRELAND.south && lat <= IRELAND.north && lon >= IRELAND.west && lon <= IRELAND.east;
}
