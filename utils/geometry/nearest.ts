import { normaliseDeg } from '@/utils/compass/heading';
import { toDegrees, toRadians } from '@/utils/general/numbers';
import {
  boxAround,
  boxesMeet,
  type LatLon,
  ringsOf,
  scaleAt,
  type Shape,
  toLatLon,
  toVertex,
  type Vertex,
} from '@/utils/geometry/outline';

/** The way from one point to another. */
export interface Course {
  distanceM: number;
  bearingDeg: number;
}

export function courseBetween(from: LatLon, to: LatLon): Course {
  const target = toVertex(to);
  return courseToLines(from, [[target, target]]);
}

/** Where a short course ends. */
export function pointAlong(from: LatLon, { bearingDeg, distanceM }: Course): LatLon {
  const { xM, yM } = scaleAt(from.lat);
  const [x, y] = toVertex(from);
  const bearingRad = toRadians(bearingDeg);
  return toLatLon([
    x + (distanceM * Math.sin(bearingRad)) / xM,
    y + (distanceM * Math.cos(bearingRad)) / yM,
  ]);
}

/** To the nearest point of any of the lines; Infinity away when there is none. */
export function courseToLines(from: LatLon, lines: readonly Vertex[][]): Course {
  const { xM, yM } = scaleAt(from.lat);
  const [x, y] = toVertex(from);
  let leastSquared = Infinity;
  let bearingRad = 0;
  for (const line of lines) {
    for (let i = 1; i < line.length; i++) {
      const ax = (line[i - 1][0] - x) * xM;
      const ay = (line[i - 1][1] - y) * yM;
      const dx = (line[i][0] - x) * xM - ax;
      const dy = (line[i][1] - y) * yM - ay;
      const along = Math.min(1, Math.max(0, -(ax * dx + ay * dy) / (dx * dx + dy * dy) || 0));
      const eastM = ax + dx * along;
      const northM = ay + dy * along;
      const squared = eastM * eastM + northM * northM;
      if (squared < leastSquared) {
        leastSquared = squared;
        bearingRad = Math.atan2(eastM, northM);
      }
    }
  }
  return {
    distanceM: Math.sqrt(leastSquared),
    bearingDeg: normaliseDeg(toDegrees(bearingRad)),
  };
}

/** The shape whose boundary is nearest, if one comes within `withinM`. */
export function nearestShape<T extends Shape>(
  from: LatLon,
  shapes: readonly T[],
  withinM: number,
): (Course & { shape: T }) | null {
  let nearest = null;
  let reach = boxAround(from, withinM);
  for (const shape of shapes) {
    if (!boxesMeet(shape, reach)) continue;
    const course = courseToLines(from, ringsOf(shape));
    if (course.distanceM >= withinM) continue;
    nearest = { ...course, shape };
    withinM = course.distanceM;
    reach = boxAround(from, withinM);
  }
  return nearest;
}
