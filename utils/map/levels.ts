import { type Level, LEVELS } from '@/utils/data/townland';

/** The zoom from which each level's boundaries show. */
export const FIRST_ZOOM: Record<Level, number> = {
  townland: 12,
  civil_parish: 10,
  barony: 8,
  county: 0,
  province: 0,
};

/** Tiles stop here and are stretched beyond it. */
export const LAST_TILE_ZOOM = 12;
export const ZOOM_RANGE = { least: 4, most: 17 };

/** The zoom from which each level is named. The whole island has room for the provinces' names only. */
export const NAMING_ZOOM: Record<Level, number> = { ...FIRST_ZOOM, county: 6 };

/** The name of the tiles in the map's style. */
export const TILE_SOURCE = 'areas';

/** The level that is named at a zoom, and that a tap picks. */
export function levelAt(zoom: number): Level {
  return LEVELS.find((level) => zoom >= NAMING_ZOOM[level]) ?? 'province';
}

export function labelLayerOf(level: Level): string {
  return `${level}_label`;
}
