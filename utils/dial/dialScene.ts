import { bySize, type Townland } from '@/utils/data/townland';
import { type DialLabel, placeLabels } from '@/utils/dial/dialLabels';
import { courseToLines } from '@/utils/geometry/nearest';
import {
  boxAround,
  boxesMeet,
  decodeOutline,
  type LatLon,
  type Ring,
  ringsOf,
  scaleAt,
  toLatLon,
  toVertex,
  type Vertex,
} from '@/utils/geometry/outline';
import type { Place } from '@/utils/location/place';

/** The scale moves in steps, so that it holds still as the walker moves. */
const RADII_M = [100, 150, 250, 400, 600, 800, 1000, 1250, 1500, 2000, 3000];
const MARGIN = 1.15;

/** The ground around the walker in screen points, with the walker at 0, 0 and north up. */
export interface DialScene {
  pointsPerM: number;
  /** SVG paths by townland id, the larger first so that the smaller is drawn over it. */
  paths: Map<string, string>;
  labels: DialLabel[];
}

export function dialSceneOf(place: Place, radius: number): DialScene {
  const { standpoint: position, surroundings } = place;
  const neededM = neededRadiusM(place) * MARGIN;
  const radiusM = RADII_M.find((stepM) => stepM >= neededM) ?? RADII_M[RADII_M.length - 1];
  const pointsPerM = radius / radiusM;
  const { xM, yM } = scaleAt(position.lat);
  const [x, y] = toVertex(position);
  const [perX, perY] = [xM * pointsPerM, -yM * pointsPerM];

  const pathOf = (ring: Ring): string =>
    `M${ring.map((v) => `${((v[0] - x) * perX).toFixed(1)} ${((v[1] - y) * perY).toFixed(1)}`).join('L')}Z`;
  const view = boxAround(position, radiusM);
  const shown = surroundings.townlands.filter((townland) => boxesMeet(townland, view));
  const townlandAt = ([left, top]: Vertex): Townland | null => {
    const { lat, lon } = toLatLon([x + left / perX, y + top / perY]);
    return surroundings.locate(lat, lon);
  };
  return {
    pointsPerM,
    paths: new Map(
      shown
        .sort(bySize)
        .reverse()
        .map((each) => [each.id, ringsOf(each).map(pathOf).join('')]),
    ),
    labels: placeLabels(townlandAt, radius, place.current),
  };
}

/** Enough for the part of the townland that the walker is in, or else to reach the nearest one. */
function neededRadiusM({ standpoint: position, current, nearest }: Place): number {
  if (!current) return Math.max(500, (nearest?.distanceM ?? 0) * 1.5);
  const [{ rings }] = decodeOutline(current.geometry)
    .map((part) => ({ rings: part, awayM: courseToLines(position, part).distanceM }))
    .sort((a, b) => a.awayM - b.awayM);
  return furthestM(position, rings[0]);
}

function furthestM(from: LatLon, ring: Ring): number {
  const { xM, yM } = scaleAt(from.lat);
  const [x, y] = toVertex(from);
  return ring.reduce((most, v) => Math.max(most, Math.hypot((v[0] - x) * xM, (v[1] - y) * yM)), 0);
}
