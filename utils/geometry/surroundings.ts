import type { Townland } from '@/utils/data/townland';
import { toRadians } from '@/utils/general/numbers';
import {
  castBeyond,
  castFacing,
  castGap,
  type Facing,
  FACING_REACH_M,
  type Gap,
  type Ray,
} from '@/utils/geometry/facing';
import { type Box, boxAround, type LatLon, scaleAt, UNITS_PER_DEG } from '@/utils/geometry/outline';
import { createTownlandGrid } from '@/utils/geometry/townlandGrid';

/** How far a walker can go from where the surroundings were loaded and still get exact answers. */
export const ROAM_M = 400;
/** The scales differ a little between the centre and the walker. */
const SCALE_DRIFT_M = 5;

/** The townlands within reach of a point. Every answer is synchronous, pure and exact. */
export interface Surroundings {
  readonly centre: LatLon;
  readonly townlands: readonly Townland[];
  /** Where outlines overlap the smaller townland wins; on a shared edge, the lowest id. */
  locate(lat: number, lon: number): Townland | null;
  /** Never names `currentId`, which by default is the townland at the point. */
  facing(lat: number, lon: number, headingDeg: number, currentId?: string): Facing | null;
  /** The townlands that follow `faced`, which is the answer of `facing` for the same line. */
  beyond(lat: number, lon: number, headingDeg: number, faced: Facing): Facing[];
  /** Where the line first runs over ground in no townland. */
  gap(lat: number, lon: number, headingDeg: number): Gap | null;
}

/** The ground whose townlands `createSurroundings` needs. */
export function reachOf(centre: LatLon): Box {
  return boxAround(centre, FACING_REACH_M + ROAM_M + SCALE_DRIFT_M);
}

export function createSurroundings(centre: LatLon, townlands: readonly Townland[]): Surroundings {
  const grid = createTownlandGrid(townlands, reachOf(centre));
  const { townlandAt } = grid;
  // Turning asks about one point many times.
  let last = { lat: NaN, lon: NaN, xM: NaN, yM: NaN, townland: null as Townland | null };

  function locate(lat: number, lon: number): Townland | null {
    return townlandAt(lon * UNITS_PER_DEG, lat * UNITS_PER_DEG);
  }

  function rayFrom(lat: number, lon: number, headingDeg: number): Ray {
    if (lat !== last.lat || lon !== last.lon) {
      const { xM, yM } = scaleAt(lat);
      last = { lat, lon, xM, yM, townland: locate(lat, lon) };
    }
    const headingRad = toRadians(headingDeg);
    return {
      x: lon * UNITS_PER_DEG,
      y: lat * UNITS_PER_DEG,
      dx: Math.sin(headingRad) / last.xM,
      dy: Math.cos(headingRad) / last.yM,
    };
  }

  return {
    centre,
    townlands,
    locate,
    facing(lat, lon, headingDeg, currentId) {
      const ray = rayFrom(lat, lon, headingDeg);
      const fromId = currentId ?? last.townland?.id;
      return fromId === undefined ? null : castFacing(grid, ray, last.townland, fromId);
    },
    beyond: (lat, lon, headingDeg, faced) => castBeyond(grid, rayFrom(lat, lon, headingDeg), faced),
    gap: (lat, lon, headingDeg) => castGap(grid, rayFrom(lat, lon, headingDeg)),
  };
}
