import polylabel from 'polylabel';

import type { PlacedArea, ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import {
  boxOf,
  decodeOutline,
  mapVertices,
  scaleAt,
  toLatLon,
  type Vertex,
} from '@/utils/geometry/outline';

const SCAN_STEPS = 24;

/** Gives each area of one level a point at which the app would name it. */
export function placeAreas(areas: ShapedArea[]): PlacedArea[] {
  const index = indexAreas(areas);
  return areas.map((area) => {
    const middles = middlesOf(area);
    const isOwn = (vertex: Vertex): boolean => index.at(vertex) === area;
    // A smaller area may be drawn over the middle, or over all of it.
    return { ...area, inside: middles.find(isOwn) ?? scanOf(area).find(isOwn) ?? middles[0] };
  });
}

/** The point of each part that is furthest from its edges, the roomiest first. */
function middlesOf(area: ShapedArea): Vertex[] {
  const { xM, yM } = scaleAt(toLatLon([area.minX, area.minY]).lat);
  return mapVertices(decodeOutline(area.geometry), ([x, y]) => [x * xM, y * yM])
    .map((rings) => {
      const { minX, minY, maxX, maxY } = boxOf(rings[0]);
      const precisionM = Math.min(maxX - minX, maxY - minY) / 40;
      const rough = polylabel(rings, precisionM);
      // A ribbon narrower than that precision needs a closer look.
      return rough.distance > precisionM ? rough : polylabel(rings, precisionM / 20);
    })
    .sort((a, b) => b.distance - a.distance)
    .map(([x, y]) => [Math.round((x / xM) * 10) / 10, Math.round((y / yM) * 10) / 10]);
}

function scanOf({ minX, minY, maxX, maxY }: ShapedArea): Vertex[] {
  const fractions = Array.from({ length: SCAN_STEPS }, (_, i) => (i + 0.5) / SCAN_STEPS);
  return fractions.flatMap((u) =>
    fractions.map((v): Vertex => [minX + (maxX - minX) * u, minY + (maxY - minY) * v]),
  );
}
