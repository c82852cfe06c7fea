import simplify from 'simplify-js';

import {
  PRECISE_UNITS_PER_DEG,
  type PreciseOutline,
  type ShapedArea,
  type SourceArea,
} from '@/services/dataBuild/shape/area';
import { findJunctions } from '@/services/dataBuild/shape/junctions';
import {
  areaHaOf,
  mapVertices,
  type Outline,
  type Ring,
  scaleAt,
  signedArea,
  toShape,
  UNITS_PER_DEG,
  type Vertex,
} from '@/utils/geometry/outline';

/** Rounding to 1e-5° moves a vertex by up to 0.66 m more, which keeps the total under 2 m. */
const TOLERANCE_M = 1;
const PRECISE_PER_UNIT = PRECISE_UNITS_PER_DEG / UNITS_PER_DEG;

/**
 * Simplifies the areas of one level. Rings are cut at junctions and each stretch is simplified in a
 * fixed direction, so both sides of a shared edge get the same line and no sliver opens.
 */
export function simplifyAreas(areas: SourceArea[]): ShapedArea[] {
  const isJunction = findJunctions(areas.flatMap(({ outline }) => outline.flat()));
  return areas.map(({ outline, ...facts }) => {
    const simplified = simplifyOutline(outline, isJunction);
    return { ...facts, areaHa: facts.areaHa || areaHaOf(simplified), ...toShape(simplified) };
  });
}

/** Rounds an outline that clipping has left between the units of the grid. */
export function toGridOutline(outline: Outline): Outline {
  const rounded = mapVertices(outline, ([x, y]) => [Math.round(x), Math.round(y)]);
  return withoutFlatRings(rounded.map((rings) => rings.map(withoutRepeats)));
}

function simplifyOutline(
  outline: PreciseOutline,
  isJunction: (x: number, y: number) => boolean,
): Outline {
  const parts = withoutFlatRings(
    outline.map((rings) => rings.map((ring) => simplifyRing(ring, isJunction))),
  );
  if (parts.length > 0) return parts;
  // A rock too small for the grid keeps one unit of ground.
  const [x, y] = toUnits([outline[0][0][0], outline[0][0][1]]);
  // prettier-ignore
  return [[[[x, y], [x, y + 1], [x + 1, y + 1], [x + 1, y], [x, y]]]];
}

function simplifyRing(flat: Int32Array, isJunction: (x: number, y: number) => boolean): Ring {
  const vertices = Array.from({ length: flat.length / 2 }, (_, i): Vertex => [
    flat[2 * i],
    flat[2 * i + 1],
  ]);
  const cuts = vertices.flatMap(([x, y], i) => (isJunction(x, y) ? [i] : []));
  if (cuts.length === 0) {
    cuts.push(vertices.reduce((least, v, i) => (compare(v, vertices[least]) < 0 ? i : least), 0));
  }
  const twice = [...vertices, ...vertices];
  const kept = cuts.flatMap((from, i) => {
    const to = cuts[i + 1] ?? cuts[0] + vertices.length;
    return simplifyStretch(twice.slice(from, to + 1)).slice(0, -1);
  });
  const ring = toRing(kept);
  return hasArea(ring) ? ring : toRing(vertices);
}

function simplifyStretch(stretch: Vertex[]): Vertex[] {
  const last = stretch.length - 1;
  if (last < 2) return stretch;
  if ((compare(stretch[0], stretch[last]) || compare(stretch[1], stretch[last - 1])) > 0) {
    return simplifyStretch(stretch.reverse()).reverse();
  }
  const { xM, yM } = scaleAt(stretch[0][1] / PRECISE_UNITS_PER_DEG);
  const points = stretch.map((vertex) => ({
    x: (vertex[0] * xM) / PRECISE_PER_UNIT,
    y: (vertex[1] * yM) / PRECISE_PER_UNIT,
    vertex,
  }));
  return (simplify(points, TOLERANCE_M, true) as typeof points).map(({ vertex }) => vertex);
}

function toRing(precise: Vertex[]): Ring {
  return withoutRepeats([...precise, precise[0]].map(toUnits));
}

function withoutRepeats(ring: Ring): Ring {
  return ring.filter((vertex, i) => i === 0 || compare(vertex, ring[i - 1]) !== 0);
}

function withoutFlatRings(outline: Outline): Outline {
  return outline.filter(([outer]) => hasArea(outer)).map((rings) => rings.filter(hasArea));
}

function toUnits([x, y]: Vertex): Vertex {
  return [Math.round(x / PRECISE_PER_UNIT), Math.round(y / PRECISE_PER_UNIT)];
}

function compare(a: Vertex, b: Vertex): number {
  return a[0] - b[0] || a[1] - b[1];
}

function hasArea(ring: Ring): boolean {
  return signedArea(ring) !== 0;
}
