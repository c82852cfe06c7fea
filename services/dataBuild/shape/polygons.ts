import { difference, setPrecision, union } from 'polyclip-ts';

import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { toGridOutline } from '@/services/dataBuild/shape/simplify';
import { groupBy } from '@/utils/general/groups';
import {
  areaHaOf,
  boxesMeet,
  boxOf,
  decodeOutline,
  type Outline,
  type Shape,
  toShape,
  type Vertex,
} from '@/utils/geometry/outline';

/** Absorbs the rounding of doubles, in units and in hectares. */
export const EPSILON = 1e-6;
const SNAP = 1e-12;

/** One area for each id. */
export function joinRows(rows: ShapedArea[]): ShapedArea[] {
  return [...groupBy(rows, ({ id }) => id).values()].map((parts) =>
    parts.length > 1 ? { ...parts[0], ...joinShapes(parts) } : parts[0],
  );
}

/** One shape for the parts of a townland, with no line left between parts that touch. */
export function joinShapes(parts: Shape[]): Shape & { areaHa: number } {
  const outlines = parts.map(({ geometry }) => decodeOutline(geometry));
  const joined = parts.length > 1 && attempt(() => union(outlines[0], ...outlines.slice(1)));
  const outline = joined ? toGridOutline(joined) : outlines.flat();
  return { ...toShape(outline), areaHa: areaHaOf(outline) };
}

/** What is left of a shape outside the cutters, not yet rounded to the grid. */
export function groundOutside(shape: Shape, cutters: Shape[]): Outline | null {
  const parts = cutters
    .flatMap(({ geometry }) => decodeOutline(geometry))
    .filter(([outer]) => boxesMeet(boxOf(outer), shape));
  return attempt(() => difference(decodeOutline(shape.geometry), ...parts));
}

/** Null when polyclip cannot close a ring, which snapping makes rare and its message does not explain. */
export function attempt(operation: () => Outline): Outline | null {
  // Setting this again also drops the coordinates that it has kept to snap to.
  setPrecision(SNAP);
  try {
    return operation();
  } catch {
    return null;
  }
}

/**
 * A cut ends part of the way along an edge, and rounding then moves that corner off the edge. Giving
 * the edge the same corner keeps both sides on one line.
 */
export function stitch<T extends Shape>(shape: T, corners: Vertex[]): T {
  const near = corners.filter((corner) => boxesMeet(boxOf([corner]), shape));
  const withCorners = decodeOutline(shape.geometry).map((rings) =>
    rings.map((ring) => ring.flatMap((b, i) => (i ? [...along(ring[i - 1], b, near), b] : [b]))),
  );
  const outline = toGridOutline(withCorners);
  // Rounding can flatten a rock of a unit or two.
  return outline.length > 0 ? { ...shape, ...toShape(outline) } : shape;
}

/** The points that lie between the ends of an edge, in its order. */
function along([ax, ay]: Vertex, [bx, by]: Vertex, points: Vertex[]): Vertex[] {
  const [dx, dy] = [bx - ax, by - ay];
  const length = Math.hypot(dx, dy);
  const ahead = (point: Vertex): number => ((point[0] - ax) * dx + (point[1] - ay) * dy) / length;
  return points
    .filter((point) => Math.abs((point[0] - ax) * dy - (point[1] - ay) * dx) < EPSILON * length)
    .filter((point) => ahead(point) > 0 && ahead(point) < length)
    .sort((p, q) => ahead(p) - ahead(q));
}
