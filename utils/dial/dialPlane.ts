import { type LatLon, scaleAt, toLatLon, toVertex } from '@/utils/geometry/outline';

/** Screen points, to the right and down. */
export interface Point {
  x: number;
  y: number;
}

/** The ground laid flat with north up: its origin in units, and the points to each unit. */
export interface Plane {
  originX: number;
  originY: number;
  perX: number;
  perY: number;
}

export function planeAt(origin: LatLon, pointsPerM: number): Plane {
  const { xM, yM } = scaleAt(origin.lat);
  const [originX, originY] = toVertex(origin);
  return { originX, originY, perX: xM * pointsPerM, perY: -yM * pointsPerM };
}

export function toPlane({ originX, originY, perX, perY }: Plane, point: LatLon): Point {
  const [x, y] = toVertex(point);
  return { x: (x - originX) * perX, y: (y - originY) * perY };
}

export function fromPlane({ originX, originY, perX, perY }: Plane, { x, y }: Point): LatLon {
  return toLatLon([originX + x / perX, originY + y / perY]);
}

/** Turned clockwise about 0, 0. */
export function turned({ x, y }: Point, degrees: number): Point {
  'worklet';
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}
