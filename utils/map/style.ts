import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Colours } from '@/components/theme/tokens';
import { type Level, LEVELS } from '@/utils/data/townland';
import { FIRST_ZOOM, labelLayerOf, LAST_TILE_ZOOM, ZOOM_RANGE } from '@/utils/map/levels';

export type MapFont = 'bold' | 'irish';

/** Local addresses of the tiles and glyphs, in the forms that a platform's MapLibre reads. */
export interface MapFiles {
  tiles: { url: string } | { tiles: string[] };
  glyphs: string;
}

const LINE_WIDTHS: Record<Level, number> = {
  townland: 1,
  civil_parish: 1.2,
  barony: 1.5,
  county: 1.5,
  province: 2.5,
};

/** The one style of both phones and the web. */
export function mapStyleOf(files: MapFiles, colours: Colours): StyleSpecification {
  const source = 'areas';
  const boundaries = LEVELS.map((level): LayerSpecification => ({
    id: level,
    type: 'line',
    source,
    'source-layer': level,
    minzoom: FIRST_ZOOM[level],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': level === 'county' || level === 'province' ? colours.accent : colours.boundary,
      // Each level thickens as finer ones appear inside it.
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        5,
        LINE_WIDTHS[level] * 0.5,
        13,
        LINE_WIDTHS[level] ** 1.5 * (level === 'townland' ? 1 : 1.5),
      ],
    },
  }));
  const labels = LEVELS.filter((level) => level !== 'province').map(
    (level, i): LayerSpecification => ({
      id: labelLayerOf(level),
      type: 'symbol',
      source,
      'source-layer': labelLayerOf(level),
      minzoom: FIRST_ZOOM[level],
      maxzoom: i === 0 ? 24 : FIRST_ZOOM[LEVELS[i - 1]],
      layout: {
        'text-font': ['bold'],
        'text-size': 13,
        'text-max-width': 9,
        'text-field': [
          'format',
          ['case', ['has', 'ga'], ['concat', ['get', 'ga'], '\n'], ''],
          { 'text-font': ['literal', ['irish']] },
          ['get', 'en'],
          {},
        ],
      },
      paint: { 'text-color': colours.ink, 'text-halo-color': colours.land, 'text-halo-width': 1.5 },
    }),
  );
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
      ...boundaries,
      ...labels,
    ],
  };
}
