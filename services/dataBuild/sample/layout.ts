import type { LatLon, Ring, Vertex } from '@/utils/geometry/outline';

/**
 * Hy-Brasil, an invented island in open sea. It is laid out as a brick wall of unit cells, which
 * one smooth warp then bends into fields, so that neighbours always share their vertices.
 */
const CENTRE = { lat: 53, lon: -10.8 };
const CELL_DEG = { lat: 0.008, lon: 0.0135 };
const RADIUS_CELLS = 5.7;
const VERTICES_PER_SIDE = 16;
/** Each shear's size and rate. A shear is one-to-one, so no boundary can cross another. */
const SHEARS = [
  [0.45, 0.7],
  [0.17, 2.3],
  [0.06, 5.9],
  [0.018, 17],
];

export type Cell = [column: number, row: number];
/** A place on the wall before the warp, in cells of about 900 m. */
export type Spot = [x: number, y: number];
export type Square = [west: number, south: number, side: number];

export const CELLS = Array.from({ length: 15 ** 2 }, (_, i): Cell => [
  (i % 15) - 7,
  Math.floor(i / 15) - 7,
]);
export const LAKE: Cell = [2, 1];
export const ISLET: Square = [6, -2, 0.375];

export function isSea(cell: Cell): boolean {
  const [west, south] = squareOf(cell);
  return Math.hypot(west + 0.5, south + 0.5) >= RADIUS_CELLS;
}

export function squareOf([column, row]: Cell): Square {
  return [column - (Math.abs(row) % 2) / 2, row, 1];
}

/** In degrees. */
export function ringOf([west, south, side]: Square): Ring {
  const steps = Array.from({ length: VERTICES_PER_SIDE }, (_, i) => (side * i) / VERTICES_PER_SIDE);
  return [
    ...steps.map((step) => warp([west + step, south])),
    ...steps.map((step) => warp([west + side, south + step])),
    ...steps.map((step) => warp([west + side - step, south + side])),
    ...steps.map((step) => warp([west, south + side - step])),
    warp([west, south]),
  ].map(({ lat, lon }): Vertex => [lon, lat]);
}

export function warp([x, y]: Spot): LatLon {
  for (const [size, rate] of SHEARS) {
    x += size * Math.sin(rate * y + 1);
    y += size * Math.sin(rate * x + 4);
  }
  const round = (degrees: number): number => Number(degrees.toFixed(6));
  return { lat: round(CENTRE.lat + y * CELL_DEG.lat), lon: round(CENTRE.lon + x * CELL_DEG.lon) };
}

export function unwarp({ lat, lon }: LatLon): Spot {
  let x = (lon - CENTRE.lon) / CELL_DEG.lon;
  let y = (lat - CENTRE.lat) / CELL_DEG.lat;
  for (const [size, rate] of [...SHEARS].reverse()) {
    y -= size * Math.sin(rate * x + 4);
    x -= size * Math.sin(rate * y + 1);
  }
  return [x, y];
}
