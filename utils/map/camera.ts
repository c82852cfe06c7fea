import { clamp, toRadians } from '@/utils/general/numbers';
import { type Box, type LatLon, scaleAt, toLatLon, UNITS_PER_DEG } from '@/utils/geometry/outline';
import { ZOOM_RANGE } from '@/utils/map/levels';

const WORLD_POINTS = 512;
const FILL = 0.85;
const CLOSEST_FIT = 15;

export interface Camera extends LatLon {
  zoom: number;
}

/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}

/** Where a point falls on the web Mercator square, from 0 to 1 rightward and downward. */
export function toMercator({ lat, lon }: LatLon): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)];
}

export function cameraToFit(box: Box, view: ViewSize): Camera {
  const [left, bottom] = toMercator(toLatLon([box.minX, box.minY]));
  const [right, top] = toMercator(toLatLon([box.maxX, box.maxY]));
  const scale = Math.min(view.width / (right - left), view.height / (bottom - top));
  const zoom = Math.log2((scale * FILL) / WORLD_POINTS);
  return {
    ...toLatLon([(box.minX + box.maxX) / 2, (box.minY + box.maxY) / 2]),
    zoom: clamp(zoom, ZOOM_RANGE.least, CLOSEST_FIT),
  };
}

/** The ground that one point of the screen covers, at the camera's centre. */
export function metresPerPoint({ lat, zoom }: Camera): number {
  return (scaleAt(lat).xM * UNITS_PER_DEG * 360) / (WORLD_POINTS * 2 ** zoom);
}
