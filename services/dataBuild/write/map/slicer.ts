import type { Feature } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';

import type { Tile } from '@/services/dataBuild/shape/tileGrid';
import { toLatLon, type Vertex } from '@/utils/geometry/outline';

/** Gives what a tile holds of the features, down to `lastZoom`. */
export function slicerOf(features: GeoJSON.Feature[], lastZoom: number): (tile: Tile) => Feature[] {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: lastZoom, indexMaxZoom: 0 },
  );
  return (tile) => (index.getTile(...tile)?.features ?? []) as Feature[];
}

export function pointAt(vertex: Vertex, properties: object): GeoJSON.Feature {
  const { lat, lon } = toLatLon(vertex);
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}
