import type { Level, Names } from '@/utils/data/townland';
import type { Shape, Vertex } from '@/utils/geometry/outline';

export const PRECISE_UNITS_PER_DEG = 1e7;
/** For a surveyed outline whose source states no accuracy. */
export const DEFAULT_ACCURACY_M = 20;

/**
 * Parts, each an outer ring and its holes, as x, y, x, y… in 1e-7° with no closing vertex. Typed
 * arrays keep tens of millions of vertices off the JavaScript heap.
 */
export type PreciseOutline = Int32Array[][];

export interface AreaFacts extends Names {
  id: string;
  level: Level;
  otherNames: string[];
  logainmId: string | null;
  areaHa: number;
  accuracyM: number;
  parishId: string | null;
  baronyId: string | null;
  /** A name, which only townlands have. */
  electoralDivision: string | null;
  /** More than one only for a civil parish or barony that spans counties. */
  countyIds: string[];
}

export interface SourceArea extends AreaFacts {
  outline: PreciseOutline;
}

export interface ShapedArea extends AreaFacts, Shape {}

export interface PlacedArea extends ShapedArea {
  /** A point that belongs to this area and to no other of its level. */
  inside: Vertex;
}

export interface Area extends PlacedArea {
  countyId: string | null;
  provinceId: string | null;
  jurisdiction: 'IE' | 'NI';
}

export type ByLevel<T> = Record<Level, T[]>;

export function toPreciseOutline(parts: GeoJSON.Position[][][]): PreciseOutline {
  return parts.map((rings) => rings.map(toPreciseRing));
}

function toPreciseRing(positions: GeoJSON.Position[]): Int32Array {
  const ring = new Int32Array(positions.length * 2);
  let length = 0;
  for (const position of positions) {
    const x = Math.round(position[0] * PRECISE_UNITS_PER_DEG);
    const y = Math.round(position[1] * PRECISE_UNITS_PER_DEG);
    if (length > 0 && x === ring[length - 2] && y === ring[length - 1]) continue;
    ring[length++] = x;
    ring[length++] = y;
  }
  const isClosed = length > 2 && ring[0] === ring[length - 2] && ring[1] === ring[length - 1];
  return ring.subarray(0, isClosed ? length - 2 : length);
}
