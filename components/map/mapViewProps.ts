import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { LatLon } from '@/utils/geometry/outline';
import type { Camera } from '@/utils/map/camera';
import type { Overlays } from '@/utils/map/overlayData';
import type { OverlayLayer } from '@/utils/map/overlayLayers';

/** What the phone's and the browser's map views both take. */
export interface MapViewProps {
  label: string;
  /** This and `start` are read once. */
  mapStyle: StyleSpecification;
  start: Camera;
  /** The map flies to each new one. Null leaves it where it is. */
  aim: Camera | null;
  overlays: Overlays;
  layers: OverlayLayer[];
  onPress(point: LatLon): void;
  onMove(camera: Camera, isByUser: boolean): void;
  onRest(camera: Camera): void;
  onDrawn(): void;
  onError(cause: unknown): void;
}

export const FLIGHT_MS = 700;
