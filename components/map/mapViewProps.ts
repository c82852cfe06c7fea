import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { LatLon } from '@/utils/geometry/outline';
import type { Camera } from '@/utils/map/camera';
import type { OverlayLayer, OverlayName } from '@/utils/map/overlays';

/** What the phone's and the browser's map views both take. */
export interface MapViewProps {
  label: string;
  mapStyle: StyleSpecification;
  overlays: Record<OverlayName, GeoJSON.FeatureCollection>;
  layers: OverlayLayer[];
  /** The map starts here, and flies to each new one. */
  camera: Camera;
  onPress(point: LatLon, zoom: number): void;
  onDrawn(): void;
  onError(): void;
}

export const FLIGHT_MS = 900;
