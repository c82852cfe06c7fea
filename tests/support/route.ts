import { readFileSync } from 'node:fs';

import { courseBetween } from '@/utils/geometry/nearest';

export const ROUTE_FILE = '../shared/data/walks/wicklow-round.gpx';

/** A GPX route without its repeated points, resampled to a point every `stepM`. */
export function readRoute(file = ROUTE_FILE, stepM = 7) {
  const points = [
    ...readFileSync(file, 'utf8').matchAll(/<(?:trk|rte)pt lat="(.+?)" lon="(.+?)"/g),
  ].map(([, lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }));
  const route = [];
  let aheadM = 0;
  for (let i = 1; i < points.length; i++) {
    const [from, to] = [points[i - 1], points[i]];
    const legM = courseBetween(from, to).distanceM;
    for (; aheadM < legM; aheadM += stepM) {
      const part = aheadM / legM;
      route.push({
        lat: from.lat + (to.lat - from.lat) * part,
        lon: from.lon + (to.lon - from.lon) * part,
      });
    }
    aheadM -= legM;
  }
  return route;
}
