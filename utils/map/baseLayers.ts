/**
 * The base map's layers, which share the boundaries' tiles. Each lists its features' `class` values,
 * with the zoom from which the tiles hold them.
 *
 * Rivers, lake labels, settlements and summits have a name in `en` where there is one, and in `ga`
 * where the Irish differs. A summit has its height in `heightM` where that is known. Lakes and woods
 * are cut at tile edges, so they take a fill and no outline.
 */
export const BASE_LAYERS = {
  wood: { wood: 9 },
  lake: { lake: 4, river: 10, dock: 12, pond: 12 },
  river: { river: 9, canal: 12, stream: 12 },
  road: {
    motorway: 6,
    trunk: 7,
    primary: 8,
    secondary: 9,
    tertiary: 11,
    minor: 12,
    track: 12,
    path: 12,
  },
  lake_label: { lake: 11 },
  settlement: { city: 6, town: 8, village: 10, suburb: 12, hamlet: 12 },
  summit: { peak: 11 },
} as const;

export type BaseLayer = keyof typeof BASE_LAYERS;
