import Flatbush from 'flatbush';

import { nearestShape } from '@/utils/geometry/nearest';
import { type Box, boxAround, boxOf, toLatLon, type Vertex } from '@/utils/geometry/outline';
import { type Ground, groundAt } from '@/utils/geometry/townlandGrid';

interface AreaIndex<T> {
  meeting(box: Box): T[];
  /** By the app's own rule. */
  at(vertex: Vertex): T | null;
  atOrNearest(vertex: Vertex, withinM: number): T | null;
}

export function indexAreas<T extends Ground>(areas: T[]): AreaIndex<T> {
  const index = areas.length > 0 ? new Flatbush(areas.length) : null;
  for (const { minX, minY, maxX, maxY } of areas) index?.add(minX, minY, maxX, maxY);
  index?.finish();

  function meeting({ minX, minY, maxX, maxY }: Box): T[] {
    return index?.search(minX, minY, maxX, maxY).map((i) => areas[i]) ?? [];
  }

  // Geometry functions keep a shape's decoded rings for as long as the shape lives, and the whole
  // island's would not fit in memory. So they get short-lived copies.
  function ask(box: Box, question: (copies: T[]) => T | null | undefined): T | null {
    const found = meeting(box);
    const copies = found.map((area) => ({ ...area }));
    const answer = question(copies);
    return answer ? found[copies.indexOf(answer)] : null;
  }

  function at(vertex: Vertex): T | null {
    return ask(boxOf([vertex]), (copies) => groundAt(copies, vertex));
  }

  function atOrNearest(vertex: Vertex, withinM: number): T | null {
    const point = toLatLon(vertex);
    const reach = boxAround(point, withinM);
    return at(vertex) ?? ask(reach, (copies) => nearestShape(point, copies, withinM)?.shape);
  }

  return { meeting, at, atOrNearest };
}
