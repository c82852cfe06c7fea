import type { LayerSpecification } from '@maplibre/maplibre-react-native';

import type { Colours } from '@/components/theme/tokens';
import { type LatLon, type Shape, toGeoJson } from '@/utils/geometry/outline';

export type OverlayName = 'current' | 'chosen' | 'walker';

export interface OverlayLayer {
  layer: Extract<LayerSpecification, { type: 'fill' | 'line' | 'circle' }>;
  /** The style's layer that it goes under. Without one it goes on top. */
  beforeId?: string;
}

export function overlayData(subject: Shape | LatLon | null | undefined): GeoJSON.FeatureCollection {
  if (!subject) return { type: 'FeatureCollection', features: [] };
  const geometry: GeoJSON.Geometry =
    'geometry' in subject
      ? toGeoJson(subject)
      : { type: 'Point', coordinates: [subject.lon, subject.lat] };
  return { type: 'FeatureCollection', features: [{ type: 'Feature', properties: {}, geometry }] };
}

/** What is drawn over the tiles. Each layer's source is an OverlayName. */
export function overlayLayers(
  colours: Colours,
  pulse: { isDim: boolean; durationMs: number },
): OverlayLayer[] {
  const fade = {
    'fill-opacity': pulse.isDim ? 0.35 : 0.85,
    'fill-opacity-transition': { duration: pulse.durationMs, delay: 0 },
  };
  return [
    {
      beforeId: 'townland',
      layer: {
        id: 'chosen-fill',
        type: 'fill',
        source: 'chosen',
        paint: { 'fill-color': colours.faced, 'fill-opacity': 0.7 },
      },
    },
    {
      beforeId: 'townland',
      layer: {
        id: 'current-fill',
        type: 'fill',
        source: 'current',
        paint: { 'fill-color': colours.here, ...fade },
      },
    },
    {
      beforeId: 'townland_label',
      layer: {
        id: 'chosen-line',
        type: 'line',
        source: 'chosen',
        paint: { 'line-color': colours.ink, 'line-width': 2.5 },
      },
    },
    {
      layer: {
        id: 'walker-dot',
        type: 'circle',
        source: 'walker',
        paint: {
          'circle-radius': 6,
          'circle-color': colours.ink,
          'circle-stroke-width': 3,
          'circle-stroke-color': colours.plate,
        },
      },
    },
  ];
}
