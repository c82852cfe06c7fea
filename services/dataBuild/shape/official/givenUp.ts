import { union } from 'polyclip-ts';

import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { overlapHa } from '@/services/dataBuild/shape/official/overlap';
import { attempt, groundOutside, stitch } from '@/services/dataBuild/shape/polygons';
import { toGridOutline } from '@/services/dataBuild/shape/simplify';
import { isEstimated } from '@/utils/data/townland';
import {
  areaHaOf,
  type Box,
  boxesMeet,
  boxOf,
  decodeOutline,
  type Ring,
  type Segment,
  segmentsOf,
  type Shape,
  toShape,
  type Vertex,
} from '@/utils/geometry/outline';
import { boundaryWith, lengthM } from '@/utils/geometry/sharedBoundary';

/** A townland that takes more than this share of its area from an estimate is an estimate too. */
const MAX_ESTIMATED_SHARE = 0.02;
const MAX_COVERED_SHARE = 0.9;

interface Rehoming {
  /** In the order given. */
  townlands: ShapedArea[];
  pieceCount: number;
  /** The former townlands that the clipper gave up on. */
  tangled: ShapedArea[];
}

/**
 * Finds a townland for each piece of the `former` outlines that now has none. It is the neighbour with
 * no official outline that shares most of its edge, or else the townland that had it.
 */
export function rehomeGivenUpGround(
  former: ShapedArea[],
  townlands: ShapedArea[],
  officialIds: Set<string>,
): Rehoming {
  const index = indexAreas(townlands);
  const current = new Map(townlands.map((townland) => [townland.id, townland]));
  const latest = ({ id }: ShapedArea): ShapedArea => current.get(id) as ShapedArea;
  const rims = rimsOf(townlands.filter(({ id }) => officialIds.has(id)));
  const tangled = new Set<ShapedArea>();
  let pieceCount = 0;

  /** One that lies under official outlines would be clipped to nothing but what it took here. */
  function keepsItsGround(townland: ShapedArea): boolean {
    const own = decodeOutline(townland.geometry);
    const over = index.meeting(townland).filter(({ id }) => officialIds.has(id));
    const coveredHa = overlapHa(
      own,
      over.flatMap(({ geometry }) => decodeOutline(geometry)),
    );
    return coveredHa < MAX_COVERED_SHARE * areaHaOf(own);
  }

  function rehome(piece: Ring[], old: ShapedArea): void {
    const near = index.meeting(boxOf(piece[0])).map(latest);
    const unofficial = near.filter(({ id }) => !officialIds.has(id)).filter(keepsItsGround);
    const heir = longestBeside(piece, unofficial) ?? latest(old);
    const joined = attempt(() => union(decodeOutline(heir.geometry), [piece]));
    if (!joined) return void tangled.add(old);
    for (const other of near) current.set(other.id, stitch(other, piece.flat()));
    const pieceHa = areaHaOf([piece]);
    const isGuessed = isEstimated(old) && pieceHa > MAX_ESTIMATED_SHARE * heir.areaHa;
    current.set(heir.id, {
      ...heir,
      ...toShape(toGridOutline(joined)),
      // An official area stands, and so does the one that an estimate's source gives.
      areaHa: heir.areaHa + (officialIds.has(heir.id) || isEstimated(heir) ? 0 : pieceHa),
      accuracyM: isGuessed ? Math.max(heir.accuracyM, old.accuracyM) : heir.accuracyM,
    });
    pieceCount++;
  }

  for (const old of former) {
    const near = [...new Set([latest(old), ...index.meeting(old).map(latest)])];
    // Clipping is slow, and ground can open only where the official outlines stop.
    const rimsNear = near.flatMap(({ id }) => rims.get(id) ?? []);
    if (!rims.has(old.id) && !rimsNear.some((rim) => boxesMeet(rim, old))) continue;
    const bare = groundOutside(old, near);
    if (!bare) tangled.add(old);
    for (const piece of bare ?? []) if (toGridOutline([piece]).length > 0) rehome(piece, old);
  }
  return { townlands: [...current.values()], pieceCount, tangled: [...tangled] };
}

function longestBeside(piece: Ring[], areas: ShapedArea[]): ShapedArea | undefined {
  return areas
    .map((area) => ({
      area,
      sharedM: lengthM(boundaryWith(decodeOutline(area.geometry).flat())(piece)),
    }))
    .filter(({ sharedM }) => sharedM > 0)
    .sort((a, b) => b.sharedM - a.sharedM)[0]?.area;
}

/** By id, the box round the edges that an outline shares with none of the others. */
function rimsOf(outlines: ShapedArea[]): Map<string, Box> {
  const index = indexAreas(outlines);
  const edgesOf = ({ geometry }: Shape): Segment[] => segmentsOf(decodeOutline(geometry).flat());
  // An edge is known by its middle, whichever way it runs.
  const keyOf = ([a, b]: Segment): number => (a[0] + b[0]) * 2 ** 25 + a[1] + b[1];
  const rims = new Map<string, Box>();
  for (const outline of outlines) {
    const others = index.meeting(outline).filter((other) => other !== outline);
    const shared = new Set(others.flatMap(edgesOf).map(keyOf));
    const rim: Vertex[] = edgesOf(outline)
      .filter((edge) => !shared.has(keyOf(edge)))
      .flat();
    if (rim.length > 0) rims.set(outline.id, boxOf(rim));
  }
  return rims;
}
