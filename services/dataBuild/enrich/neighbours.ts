import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { bySize } from '@/utils/data/townland';
import { decodeOutline, scaleAt, toLatLon } from '@/utils/geometry/outline';
import { BESIDE_M, boundaryWith, lengthM } from '@/utils/geometry/sharedBoundary';

/** Less than this is a touch at a corner. */
const MIN_SHARED_M = 4;

export interface NeighbourPair {
  ids: [string, string];
  sharedBoundaryM: number;
}

/** Each pair once. Works from distances, so outlines need not share vertices. */
export function findNeighbours(townlands: ShapedArea[]): NeighbourPair[] {
  const index = indexAreas(townlands);
  return townlands.flatMap((larger) => {
    const { minX, minY, maxX, maxY } = larger;
    const pad = BESIDE_M / scaleAt(toLatLon([minX, maxY]).lat).xM;
    const sharedWith = boundaryWith(decodeOutline(larger.geometry).flat());
    return index
      .meeting({ minX: minX - pad, minY: minY - pad, maxX: maxX + pad, maxY: maxY + pad })
      .filter((other) => other !== larger && bySize(other, larger) < 0)
      .map((smaller): NeighbourPair => ({
        ids: [larger.id, smaller.id],
        sharedBoundaryM: lengthM(sharedWith(decodeOutline(smaller.geometry).flat())),
      }))
      .filter(({ sharedBoundaryM }) => sharedBoundaryM >= MIN_SHARED_M);
  });
}
