import type { Work } from '@/utils/general/work';
import { type Box, boxAround, type LatLon, type Shape } from '@/utils/geometry/outline';
import { createTerrain, type StoredPiece, type Terrain } from '@/utils/terrain/terrain';
import { type Band, findBands, type ViewTownland } from '@/utils/view/bands';
import { castHorizons, distanceAt, type Horizon } from '@/utils/view/horizons';
import { findInSight, type InSight } from '@/utils/view/inSight';
import { type StoredSummit, type Summit, summitsInSight } from '@/utils/view/summits';
import { VIEW_REACH_M, type Viewpoint, viewpointAt } from '@/utils/view/viewpoint';

/** Sight lines curve a little on a grid of degrees, and shading looks to either side of them. */
const MARGIN_M = 250;

/** The shape of the land all round, which is known before any outline is read. */
export interface Relief {
  eye: Viewpoint;
  terrain: Terrain;
  horizons: Horizon[];
  inSight: InSight;
}

/** What lies in the cells that are in sight. */
export interface Features {
  townlands: ViewTownland[];
  lakes: Shape[];
  summits: StoredSummit[];
}

/** All that can be seen from one point. */
export interface Panorama extends Relief {
  bands: Band[][];
  summits: Summit[];
}

export interface Seen {
  /** Null on ground or water in no townland. */
  townland: ViewTownland | null;
  isWater: boolean;
  distanceM: number;
}

export function viewReachOf(point: LatLon): Box {
  return boxAround(point, VIEW_REACH_M + MARGIN_M);
}

/** `pieces` are those of the terrain in `viewReachOf(point)`. */
export function* reliefAround(point: LatLon, pieces: StoredPiece[]): Work<Relief> {
  const eye = viewpointAt(point);
  const reach = viewReachOf(point);
  const terrain = createTerrain(reach, pieces);
  const horizons = yield* castHorizons(eye, terrain);
  return { eye, terrain, horizons, inSight: yield* findInSight(eye, horizons, reach) };
}

export function* panoramaOf(relief: Relief, features: Features): Work<Panorama> {
  const { eye, horizons, inSight } = relief;
  const { townlands, lakes, summits } = features;
  const bands = yield* findBands(
    relief,
    townlands.filter(inSight.meets),
    lakes.filter(inSight.meets),
  );
  return { ...relief, bands, summits: summitsInSight(eye, horizons, summits, townlands) };
}

/** The first ground along a column that reaches a slope. Null for the sky. */
export function seenAt({ horizons, bands }: Panorama, column: number, slope: number): Seen | null {
  const distanceM = distanceAt(horizons[column], slope);
  if (distanceM === null) return null;
  const along = bands[column];
  const { townland, isWater } =
    along.find(({ farM }) => farM >= distanceM) ?? along[along.length - 1];
  return { townland, isWater, distanceM };
}
