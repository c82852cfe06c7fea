import type {
  FilterSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { Colours } from '@/components/theme/tokens';
import type { BaseLayer } from '@/utils/map/baseLayers';
import { TILE_SOURCE } from '@/utils/map/levels';
import type { Language } from '@/utils/strings/bilingual';

type TextField = Extract<NonNullable<SymbolLayerSpecification['layout']>['text-field'], unknown[]>;
type Width = NonNullable<LineLayerSpecification['paint']>['line-width'];

const from = (layer: BaseLayer): { id: string; source: string; 'source-layer': string } => ({
  id: layer,
  source: TILE_SOURCE,
  'source-layer': layer,
});
const ofClass = (...classes: string[]): FilterSpecification => [
  'match',
  ['get', 'class'],
  classes,
  true,
  false,
];
/** A width at zoom 8 and at zoom 16. */
const widening = (far: number, near: number): Width => [
  'interpolate',
  ['exponential', 1.3],
  ['zoom'],
  8,
  far,
  16,
  near,
];

/** Woods, water and ways, in tints that leave the boundaries the darkest lines on the map. */
export function groundLayers(colours: Colours): LayerSpecification[] {
  const way = (
    id: string,
    filter: FilterSpecification,
    paint: LineLayerSpecification['paint'],
  ): LayerSpecification => ({
    ...from('road'),
    id,
    type: 'line',
    filter,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': colours.road, ...paint },
  });
  return [
    {
      ...from('wood'),
      type: 'fill',
      paint: { 'fill-color': colours.wood, 'fill-antialias': false },
    },
    {
      ...from('lake'),
      type: 'fill',
      paint: { 'fill-color': colours.water, 'fill-antialias': false },
    },
    {
      ...from('river'),
      type: 'line',
      paint: {
        'line-color': colours.river,
        'line-width': [
          'interpolate',
          ['linear'],
          ['zoom'],
          9,
          0.6,
          16,
          ['match', ['get', 'class'], 'stream', 1.5, 3],
        ],
      },
    },
    way('path', ofClass('track', 'path'), {
      'line-width': widening(0.6, 2),
      'line-dasharray': [2, 1.5],
    }),
    way('lane', ofClass('tertiary', 'minor'), { 'line-width': widening(0.5, 5) }),
    way('road', ofClass('motorway', 'trunk', 'primary', 'secondary'), {
      'line-width': widening(0.8, 8),
    }),
  ];
}

/** Lakes, summits and settlements, by one name each and lighter than the areas, to which they give way. */
export function landmarkLayers(colours: Colours, language: Language): LayerSpecification[] {
  const name: TextField = ['coalesce', ['get', language], ['get', 'en'], ''];
  const label = (layer: BaseLayer, text: TextField, colour: string): LayerSpecification => ({
    ...from(layer),
    type: 'symbol',
    layout: { 'text-font': ['irish'], 'text-size': 14, 'text-max-width': 8, 'text-field': text },
    paint: { 'text-color': colour, 'text-halo-color': colours.land, 'text-halo-width': 1 },
  });
  const height: TextField = [
    'case',
    ['has', 'heightM'],
    ['concat', '\n', ['to-string', ['get', 'heightM']], ' m'],
    '',
  ];
  return [
    label('lake_label', name, colours.waterName),
    label('summit', ['concat', name, height], colours.landmark),
    label('settlement', name, colours.landmark),
  ];
}
