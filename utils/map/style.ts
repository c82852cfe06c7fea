import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Colours } from '@/components/theme/tokens';
import { type Level, LEVELS } from '@/utils/data/townland';
import { groundLayers, landmarkLayers } from '@/utils/map/baseStyle';
import { nameLabel } from '@/utils/map/labels';
import {
  FIRST_ZOOM,
  labelLayerOf,
  LAST_TILE_ZOOM,
  NAMING_ZOOM,
  TILE_SOURCE,
  ZOOM_RANGE,
} from '@/utils/map/levels';
import type { Language } from '@/utils/strings/bilingual';

/** Local addresses of the tiles and glyphs, in the forms that a platform's MapLibre reads. */
export interface MapFiles {
  tiles: { url: string } | { tiles: string[] };
  glyphs: string;
}

/** At zoom 5 and at zoom 13. Each level thickens as finer ones appear inside it. */
const LINE_WIDTHS: Record<Level, [far: number, near: number]> = {
  townland: [0.5, 1.4],
  civil_parish: [0.5, 2.2],
  barony: [0.6, 2.8],
  county: [0.5, 3],
  province: [1.3, 4],
};

/** The one style of both phones and the web. */
export function mapStyleOf(
  files: MapFiles,
  colours: Colours,
  language: Language,
): StyleSpecification {
  const source = TILE_SOURCE;
  const boundaries = LEVELS.map((level): LayerSpecification => ({
    id: level,
    type: 'line',
    source,
    'source-layer': level,
    minzoom: FIRST_ZOOM[level],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': level === 'county' || level === 'province' ? colours.accent : colours.muted,
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        5,
        LINE_WIDTHS[level][0],
        13,
        LINE_WIDTHS[level][1],
      ],
    },
  }));
  const labels = LEVELS.map((level, i): LayerSpecification => ({
    id: labelLayerOf(level),
    type: 'symbol',
    source,
    'source-layer': labelLayerOf(level),
    minzoom: NAMING_ZOOM[level],
    maxzoom: i === 0 ? 24 : NAMING_ZOOM[LEVELS[i - 1]],
    ...nameLabel(colours),
  }));
  return {
    version: 8,
    glyphs: files.glyphs,
    sources: {
      [source]: {
        type: 'vector',
        minzoom: ZOOM_RANGE.least,
        maxzoom: LAST_TILE_ZOOM,
        ...files.tiles,
      },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colours.water } },
      {
        id: 'land',
        type: 'fill',
        source,
        'source-layer': 'county',
        paint: { 'fill-color': colours.land },
      },
      ...groundLayers(colours),
      ...boundaries,
      // Where names collide, the later layer's stay.
      ...landmarkLayers(colours, language),
      ...labels,
    ],
  };
}
