import { difference, setPrecision, union } from 'polyclip-ts';

import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { toGridOutline } from '@/services/dataBuild/shape/simplify';
import { isEstimated } from '@/utils/data/townland';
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

/** Less than this share of a townland is only slivers. */
const MIN_LEFT = 0.02;
/** Absorbs the rounding of doubles, in units and in hectares. */
const EPSILON = 1e-6;
const SNAP = 1e-12;

interface Clipping {
  /** The winners and then the others, in the order given. */
  townlands: ShapedArea[];
  clippedCount: number;
  /** Those that would vanish, and so keep their outlines. */
  covered: ShapedArea[];
  /** Those that the clipper gave up on, which keep their outlines too. */
  tangled: ShapedArea[];
}

/** Takes from each of the others the ground that a winner covers. */
export function clipTo(winners: ShapedArea[], others: ShapedArea[]): Clipping {
  const index = indexAreas(winners);
  const corners = new Map<ShapedArea, Vertex[][]>();
  const covered: ShapedArea[] = [];
  const tangled: ShapedArea[] = [];

  function clip(other: ShapedArea): ShapedArea {
    const near = index.meeting(other);
    if (near.length === 0) return other;
    const whole = decodeOutline(other.geometry);
    const cutters = near
      .flatMap(({ geometry }) => decodeOutline(geometry))
      .filter(([outer]) => boxesMeet(boxOf(outer), other));
    const exact = attempt(() => difference(whole, ...cutters));
    if (!exact) {
      tangled.push(other);
      return other;
    }
    if (Math.abs(areaHaOf(whole) - areaHaOf(exact)) < EPSILON) return other;
    const left = toGridOutline(exact);
    if (areaHaOf(left) < MIN_LEFT * areaHaOf(whole)) {
      covered.push(other);
      return other;
    }
    const vertices = exact.flat(2);
    for (const winner of near) corners.set(winner, [...(corners.get(winner) ?? []), vertices]);
    // An estimated outline says less of a townland's area than its source does.
    return {
      ...other,
      ...toShape(left),
      areaHa: isEstimated(other) ? other.areaHa : areaHaOf(left),
    };
  }

  const clipped = others.map(clip);
  const stitched = winners.map((winner) => {
    const points = corners.get(winner)?.flat();
    const outline = points ? stitch(winner, points) : [];
    // Rounding can flatten a rock of a unit or two.
    return outline.length > 0 ? { ...winner, ...toShape(outline) } : winner;
  });
  return {
    townlands: [...stitched, ...clipped],
    clippedCount: clipped.filter((area, i) => area !== others[i]).length,
    covered,
    tangled,
  };
}

/** One shape for the parts of a townland, with no line left between parts that touch. */
export function joinShapes(parts: ShapedArea[]): Shape & { areaHa: number } {
  const outlines = parts.map(({ geometry }) => decodeOutline(geometry));
  const joined = parts.length > 1 && attempt(() => union(outlines[0], ...outlines.slice(1)));
  const outline = joined ? toGridOutline(joined) : outlines.flat();
  return { ...toShape(outline), areaHa: areaHaOf(outline) };
}

/** Null when polyclip cannot close a ring, which snapping makes rare. */
function attempt(operation: () => Outline): Outline | null {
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
function stitch(winner: Shape, corners: Vertex[]): Outline {
  const near = corners.filter((corner) => boxesMeet(boxOf([corner]), winner));
  const withCorners = decodeOutline(winner.geometry).map((rings) =>
    rings.map((ring) => ring.flatMap((b, i) => (i ? [...along(ring[i - 1], b, near), b] : [b]))),
  );
  return toGridOutline(withCorners);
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
