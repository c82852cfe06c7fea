import bold from '@generated/bold.pbf';
import irish from '@generated/irish.pbf';
import tiles from '@generated/tiles.mbtiles';

import type { MapFont } from '@/utils/map/labels';

export const TILES_ASSET = tiles;
export const GLYPH_ASSETS: Record<MapFont, number> = { bold, irish };
