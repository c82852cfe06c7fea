import { toRadians } from '@/utils/general/numbers';
import { type LatLon, scaleAt, toVertex } from '@/utils/geometry/outline';

export const VIEW_REACH_M = 20_000;
export const EARTH_RADIUS_M = 6_371_000;

/** The View looks along this many lines, clockwise from north. Each is one column of its picture. */
export const COLUMN_COUNT = 720;
export const COLUMN_DEG = 360 / COLUMN_COUNT;

/**
 * A plane around the eye, in which sight lines are straight and distances along them are true to
 * about a metre at 20 km. `bend` is how fast the meridians converge, in radians for each metre east.
 */
export interface Viewpoint {
  x: number;
  y: number;
  xM: number;
  yM: number;
  bend: number;
}

export function viewpointAt(point: LatLon): Viewpoint {
  const [x, y] = toVertex(point);
  const bend = Math.tan(toRadians(point.lat)) / EARTH_RADIUS_M;
  return { x, y, ...scaleAt(point.lat), bend };
}

export function eastOf(eye: Viewpoint, x: number, y: number): number {
  return (x - eye.x) * eye.xM * (1 - (y - eye.y) * eye.yM * eye.bend);
}

export function northOf(eye: Viewpoint, eastM: number, y: number): number {
  return (y - eye.y) * eye.yM + (eastM * eastM * eye.bend) / 2;
}

/** At distance d, a column's line is at x + (dx + ddx d) d and y + (dy + ddy d) d. */
interface SightLine {
  dx: number;
  dy: number;
  ddx: number;
  ddy: number;
}

const radiansOf = (column: number): number => (column * 2 * Math.PI) / COLUMN_COUNT;
export const SINES = Float64Array.from({ length: COLUMN_COUNT }, (_, i) => Math.sin(radiansOf(i)));
export const COSINES = SINES.map((_, i) => Math.cos(radiansOf(i)));

export function sightLineOf({ xM, yM, bend }: Viewpoint, column: number): SightLine {
  const east = SINES[column];
  const north = COSINES[column];
  return {
    dx: east / xM,
    dy: north / yM,
    ddx: (east * north * bend) / xM,
    ddy: (-east * east * bend) / 2 / yM,
  };
}

/** Any whole number of columns from north, as one from 0 up to COLUMN_COUNT. */
export function wrapColumn(column: number): number {
  return ((column % COLUMN_COUNT) + COLUMN_COUNT) % COLUMN_COUNT;
}

export function columnAt(headingDeg: number): number {
  return wrapColumn(Math.round(headingDeg / COLUMN_DEG));
}
