import type {
  FilterSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { Colours } from '@/components/theme/tokens';
import { nameLabel } from '@/utils/map/labels';
import { FIRST_ZOOM, labelLayerOf } from '@/utils/map/levels';
import type { OverlayName } from '@/utils/map/overlayData';

type Layer = Extract<LayerSpecification, { type: 'fill' | 'line' | 'circle' | 'symbol' }>;

export interface OverlayLayer {
  layer: Layer & { source: OverlayName };
  /** The style's layer that it goes under. Without one it goes on top. */
  beforeId?: string;
}

const POINTS: FilterSpecification = ['==', ['geometry-type'], 'Point'];
const OUTLINES: FilterSpecification = ['!=', ['geometry-type'], 'Point'];
const UNDER_DOT: SymbolLayerSpecification['layout'] = {
  'text-anchor': 'top',
  'text-offset': [0, 0.7],
};

/** What is drawn over the tiles, from the bottom up. A walker who is not `isLive` is drawn faint and hollow. */
export function overlayLayers(
  colours: Colours,
  pulse: { isDim: boolean; durationMs: number },
  isLive: boolean,
): OverlayLayer[] {
  const fade = {
    'fill-opacity': pulse.isDim || !isLive ? 0.3 : 0.7,
    'fill-opacity-transition': { duration: pulse.durationMs, delay: 0 },
  };
  const names = nameLabel(colours);
  const nameOf = (source: OverlayName, layout?: typeof names.layout): OverlayLayer['layer'] => ({
    id: `${source}-name`,
    type: 'symbol',
    source,
    filter: ['has', 'en'],
    layout: { ...names.layout, ...layout },
    paint: names.paint,
  });

  const fills: OverlayLayer['layer'][] = [
    {
      id: 'chosen-fill',
      type: 'fill',
      source: 'chosen',
      filter: OUTLINES,
      paint: { 'fill-color': colours.faced, 'fill-opacity': 0.5 },
    },
    {
      id: 'marked-fill',
      type: 'fill',
      source: 'marked',
      filter: OUTLINES,
      paint: { 'fill-color': colours.ahead, 'fill-opacity': 0.9 },
    },
    {
      id: 'current-fill',
      type: 'fill',
      source: 'current',
      paint: { 'fill-color': isLive ? colours.here : colours.boundary, ...fade },
    },
  ];
  const lines: OverlayLayer['layer'][] = [
    {
      id: 'chosen-line',
      type: 'line',
      source: 'chosen',
      filter: OUTLINES,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colours.ink, 'line-width': 2.5 },
    },
    {
      id: 'marked-line',
      type: 'line',
      source: 'marked',
      filter: OUTLINES,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colours.ink, 'line-width': 2 },
    },
    {
      id: 'accuracy-fill',
      type: 'fill',
      source: 'walker',
      filter: OUTLINES,
      paint: { 'fill-color': colours.ink, 'fill-opacity': 0.1 },
    },
    {
      id: 'accuracy-line',
      type: 'line',
      source: 'walker',
      filter: OUTLINES,
      paint: { 'line-color': colours.ink, 'line-width': 1, 'line-dasharray': [3, 3] },
    },
  ];
  const marks: OverlayLayer['layer'][] = [
    // Each of these hides the tiles' own label for its area, by colliding with it.
    nameOf('chosen'),
    nameOf('marked', UNDER_DOT),
    {
      id: 'marked-dot',
      type: 'circle',
      source: 'marked',
      filter: POINTS,
      paint: {
        'circle-radius': 4,
        'circle-color': colours.ahead,
        'circle-stroke-width': 2,
        'circle-stroke-color': colours.onAhead,
      },
    },
    { ...nameOf('walker', UNDER_DOT), maxzoom: FIRST_ZOOM.townland },
    { id: 'heading-fill', type: 'fill', source: 'heading', paint: { 'fill-color': colours.ahead } },
    {
      id: 'heading-line',
      type: 'line',
      source: 'heading',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colours.onAhead, 'line-width': 1.5 },
    },
    {
      id: 'walker-dot',
      type: 'circle',
      source: 'walker',
      filter: POINTS,
      paint: {
        'circle-radius': 6,
        'circle-color': isLive ? colours.ink : colours.plate,
        'circle-stroke-width': 3,
        'circle-stroke-color': isLive ? colours.plate : colours.muted,
      },
    },
  ];
  return [
    ...fills.map((layer) => ({ layer, beforeId: 'lake' })),
    ...lines.map((layer) => ({ layer, beforeId: labelLayerOf('townland') })),
    ...marks.map((layer) => ({ layer })),
  ];
}
