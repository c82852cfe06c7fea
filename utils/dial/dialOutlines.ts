import { bySize, type Townland } from '@/utils/data/townland';
import type { Plane } from '@/utils/dial/dialPlane';
import { boxesMeet, partsOf, type Ring, signedArea } from '@/utils/geometry/outline';

/** Corners are whole numbers of this many to a screen point, which are the quickest to write. */
export const FINENESS = 4;
/** A corner nearer than 1.5 points to the one before cannot be seen. */
const LEAST_STEP_SQUARED = (1.5 * FINENESS) ** 2;

export interface DialOutline {
  townland: Townland;
  /** Each as x, y, x, y…, without the repeat of its first corner. */
  rings: number[][];
  /** The same for SVG. Holes run against outer rings, so paths joined together fill their union. */
  path: string;
}

/** The townlands within `half` points of the origin, the larger first so that the smaller lies on top. */
export function outlinesOn(
  plane: Plane,
  townlands: readonly Townland[],
  half: number,
): DialOutline[] {
  const { originX, originY, perX, perY } = plane;
  const box = {
    minX: originX - half / perX,
    maxX: originX + half / perX,
    minY: originY + half / perY,
    maxY: originY - half / perY,
  };
  return townlands
    .filter((townland) => boxesMeet(townland, box))
    .sort((a, b) => bySize(b, a))
    .map((townland) => {
      const rings = partsOf(townland)
        .flatMap((part) =>
          part.map((ring, i) => (signedArea(ring) > 0 === (i === 0) ? ring : [...ring].reverse())),
        )
        .map((ring) => cornersOf(ring, plane, half * FINENESS))
        .filter((corners) => corners.length > 0);
      return { townland, rings, path: rings.map((ring) => `M${ring.join(' ')}Z`).join('') };
    })
    .filter(({ rings }) => rings.length > 0);
}

/**
 * The corners that matter within `limit`. Of a run that stays beyond one side of the square only
 * the ends are kept, which changes nothing inside it.
 */
function cornersOf(ring: Ring, plane: Plane, limit: number): number[] {
  const { originX, originY } = plane;
  const perX = plane.perX * FINENESS;
  const perY = plane.perY * FINENESS;
  const corners: number[] = [];
  let end = 0;
  let everySide = 15;
  let lastSides = 0;
  let sharedSides = 0;
  for (let i = 1; i < ring.length; i++) {
    const x = (ring[i][0] - originX) * perX;
    const y = (ring[i][1] - originY) * perY;
    const sides = (x < -limit ? 1 : x > limit ? 2 : 0) | (y < -limit ? 4 : y > limit ? 8 : 0);
    everySide &= sides;
    if (sharedSides & sides) {
      end -= 2;
      sharedSides &= sides;
    } else {
      if (end > 0) {
        const dx = x - corners[end - 2];
        const dy = y - corners[end - 1];
        if (dx * dx + dy * dy < LEAST_STEP_SQUARED) continue;
      }
      sharedSides = lastSides & sides;
    }
    corners[end++] = Math.round(x);
    corners[end++] = Math.round(y);
    lastSides = sides;
  }
  corners.length = everySide ? 0 : end;
  return corners;
}
