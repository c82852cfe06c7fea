import Flatbush from 'flatbush';

import {
  boxOf,
  type Ring,
  type Scale,
  scaleAt,
  type Segment,
  segmentsOf,
  toLatLon,
  type Vertex,
} from '@/utils/geometry/outline';

/** Outlines of one boundary that were drawn or simplified apart can part by this much. */
export const BESIDE_M = 3;
/** Edges that meet more steeply than this are a corner, not a shared stretch. */
const MAX_SLOPE = 0.6;

/**
 * Indexes a townland's rings, and returns a function that gives the boundary which a smaller
 * townland shares with it: the stretches of the smaller one's edges that run beside it or over it.
 */
export function boundaryWith(larger: Ring[]): (smaller: Ring[]) => Segment[] {
  const edges = segmentsOf(larger);
  const index = new Flatbush(edges.length);
  for (const [a, b] of edges) {
    const { minX, minY, maxX, maxY } = boxOf([a, b]);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  const scale = scaleAt(toLatLon(larger[0][0]).lat);
  const padX = BESIDE_M / scale.xM;
  const padY = BESIDE_M / scale.yM;

  function contains([x, y]: Vertex): boolean {
    const crossed = index.search(x, y, Infinity, y, (i) => {
      const [[ax, ay], [bx, by]] = edges[i];
      return ay > y !== by > y && x < ax + ((bx - ax) * (y - ay)) / (by - ay);
    });
    return crossed.length % 2 === 1;
  }

  function sharedParts(edge: Segment): Segment[] {
    const [a, b] = edge;
    const near = index.search(
      Math.min(a[0], b[0]) - padX,
      Math.min(a[1], b[1]) - padY,
      Math.max(a[0], b[0]) + padX,
      Math.max(a[1], b[1]) + padY,
    );
    const spans = near.map((i) => spanBeside(edge, edges[i], scale)).filter((span) => !!span);
    if (spans.length === 0) return contains(pointAlong(edge, 0.5)) ? [edge] : [];
    let coveredTo = 0;
    const parts: Segment[] = [];
    for (const [from, to] of spans.sort((p, q) => p[0] - q[0])) {
      if (to <= coveredTo) continue;
      parts.push([pointAlong(edge, Math.max(from, coveredTo)), pointAlong(edge, to)]);
      coveredTo = to;
    }
    return parts;
  }

  return (smaller) => segmentsOf(smaller).flatMap(sharedParts);
}

export function lengthM(segments: Segment[]): number {
  if (segments.length === 0) return 0;
  const { xM, yM } = scaleAt(toLatLon(segments[0][0]).lat);
  return segments.reduce(
    (sum, [a, b]) => sum + Math.hypot((b[0] - a[0]) * xM, (b[1] - a[1]) * yM),
    0,
  );
}

function pointAlong([a, b]: Segment, fraction: number): Vertex {
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction];
}

/** The fractions of `edge` between which `other` runs within BESIDE_M of it. */
function spanBeside([a, b]: Segment, [p, q]: Segment, { xM, yM }: Scale): [number, number] | null {
  const dx = (b[0] - a[0]) * xM;
  const dy = (b[1] - a[1]) * yM;
  const edgeM = Math.sqrt(dx * dx + dy * dy);
  // With no closures, which are slow to make under tsx: the data build calls this millions of times.
  const pAlongM = ((p[0] - a[0]) * xM * dx + (p[1] - a[1]) * yM * dy) / edgeM;
  const qAlongM = ((q[0] - a[0]) * xM * dx + (q[1] - a[1]) * yM * dy) / edgeM;
  const pAsideM = ((p[1] - a[1]) * yM * dx - (p[0] - a[0]) * xM * dy) / edgeM;
  const qAsideM = ((q[1] - a[1]) * yM * dx - (q[0] - a[0]) * xM * dy) / edgeM;
  const slope = (qAsideM - pAsideM) / (qAlongM - pAlongM);
  if (!(Math.abs(slope) <= MAX_SLOPE)) return null;

  const startAsideM = pAsideM - slope * pAlongM;
  let fromM = Math.max(0, Math.min(pAlongM, qAlongM));
  let toM = Math.min(edgeM, Math.max(pAlongM, qAlongM));
  if (slope === 0) {
    if (Math.abs(startAsideM) > BESIDE_M) return null;
  } else {
    const leftM = (BESIDE_M - startAsideM) / slope;
    const rightM = (-BESIDE_M - startAsideM) / slope;
    fromM = Math.max(fromM, Math.min(leftM, rightM));
    toM = Math.min(toM, Math.max(leftM, rightM));
  }
  return toM > fromM ? [fromM / edgeM, toM / edgeM] : null;
}
