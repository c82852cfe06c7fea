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

/** The finest level that shows at a zoom. It is the one that is labelled and that a tap picks. */
export function levelAt(zoom: number): Level {
  return LEVELS.find((level) => zoom >= FIRST_ZOOM[level]) ?? 'county';
}

export function labelLayerOf(level: Level): string {
  return `${level}_label`;
}
