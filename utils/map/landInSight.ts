import CheapRuler from 'cheap-ruler';

import { nearestShape } from '@/utils/geometry/nearest';
import { toVertex } from '@/utils/geometry/outline';
import { type Ground, groundAt } from '@/utils/geometry/townlandGrid';
import { type Camera, metresPerPoint, type ViewSize } from '@/utils/map/camera';

/** How far out to sea the centre may rest, as a share of the view's shorter side. */
const MOST_OFFSHORE = 0.3;

/**
 * The camera moved to the nearest shore, or null if it has land well in view already. A box round
 * the island would not do, since close up its corners are all sea.
 */
export function cameraOnLand(camera: Camera, view: ViewSize, land: Ground[]): Camera | null {
  if (groundAt(land, toVertex(camera))) return null;
  const shore = nearestShape(camera, land, Infinity);
  const allowedM = MOST_OFFSHORE * Math.min(view.width, view.height) * metresPerPoint(camera);
  if (!shore || shore.distanceM <= allowedM) return null;
  const [lon, lat] = new CheapRuler(camera.lat, 'meters').destination(
    [camera.lon, camera.lat],
    shore.distanceM,
    shore.bearingDeg,
  );
  return { lat, lon, zoom: camera.zoom };
}
