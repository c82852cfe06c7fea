import { type Box, type LatLon, toLatLon } from '@/utils/geometry/outline';

const WORLD_POINTS = 512;
const FILL = 0.8;
const CLOSEST_FIT = 15;

export interface Camera extends LatLon {
  zoom: number;
}

/** Where a point falls on the web Mercator square, from 0 to 1 rightward and downward. */
export function toMercator({ lat, lon }: LatLon): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)];
}

export function cameraToFit(
  box: Box,
  view: { width: number; height: number },
  leastZoom = 0,
): Camera {
  const [left, bottom] = toMercator(toLatLon([box.minX, box.minY]));
  const [right, top] = toMercator(toLatLon([box.maxX, box.maxY]));
  const scale = Math.min(view.width / (right - left), view.height / (bottom - top));
  const zoom = Math.log2((scale * FILL) / WORLD_POINTS);
  return {
    ...toLatLon([(box.minX + box.maxX) / 2, (box.minY + box.maxY) / 2]),
    zoom: Math.max(leastZoom, Math.min(CLOSEST_FIT, zoom)),
  };
}
