import { normaliseDeg } from '@/utils/compass/heading';
import { toDegrees, toRadians } from '@/utils/general/numbers';
import type { Course } from '@/utils/geometry/nearest';
import { type LatLon, ringsOf, type Shape, toLatLon } from '@/utils/geometry/outline';

const WGS84 = { radiusM: 6_378_137, eccentricitySquared: 0.00669437999 };
const MEAN_RADIUS_M = 6_371_009;

/** Metres from the Earth's centre. */
type InSpace = [x: number, y: number, z: number];

function inSpace({ lat, lon }: LatLon): InSpace {
  const { radiusM, eccentricitySquared } = WGS84;
  const sinLat = Math.sin(toRadians(lat));
  const normalM = radiusM / Math.sqrt(1 - eccentricitySquared * sinLat * sinLat);
  const fromAxisM = normalM * Math.cos(toRadians(lat));
  return [
    fromAxisM * Math.cos(toRadians(lon)),
    fromAxisM * Math.sin(toRadians(lon)),
    normalM * (1 - eccentricitySquared) * sinLat,
  ];
}

/**
 * Gives the course to a shape's nearest edge from anywhere. A flat map would be 2° out across
 * Ireland, so this finds the shortest straight line through the Earth and bends it over the surface.
 */
export function farCourseTo(shape: Shape): (from: LatLon) => Course {
  const rings = ringsOf(shape).map((ring) => ring.map((vertex) => inSpace(toLatLon(vertex))));
  return (from) => {
    const [x, y, z] = nearestFrom(inSpace(from), rings);
    const [lat, lon] = [toRadians(from.lat), toRadians(from.lon)];
    const east = y * Math.cos(lon) - x * Math.sin(lon);
    const north = z * Math.cos(lat) - (x * Math.cos(lon) + y * Math.sin(lon)) * Math.sin(lat);
    const halfChord = Math.min(1, Math.hypot(x, y, z) / (2 * MEAN_RADIUS_M));
    return {
      distanceM: 2 * MEAN_RADIUS_M * Math.asin(halfChord),
      bearingDeg: normaliseDeg(toDegrees(Math.atan2(east, north))),
    };
  };
}

/** From a point to the nearest point of the rings. */
function nearestFrom(from: InSpace, rings: InSpace[][]): InSpace {
  let nearest: InSpace = [0, 0, 0];
  let leastSquared = Infinity;
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const a = ring[i - 1];
      const ax = a[0] - from[0];
      const ay = a[1] - from[1];
      const az = a[2] - from[2];
      const dx = ring[i][0] - a[0];
      const dy = ring[i][1] - a[1];
      const dz = ring[i][2] - a[2];
      const share = -(ax * dx + ay * dy + az * dz) / (dx * dx + dy * dy + dz * dz) || 0;
      const along = Math.min(1, Math.max(0, share));
      const x = ax + dx * along;
      const y = ay + dy * along;
      const z = az + dz * along;
      const squared = x * x + y * y + z * z;
      if (squared < leastSquared) {
        leastSquared = squared;
        nearest = [x, y, z];
      }
    }
  }
  return nearest;
}
