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
import { courseToLines } from '@/utils/geometry/nearest';
import type { Place } from '@/utils/place';
import { bySize, type Townland } from '@/utils/townland';

/** The scale moves in steps, so that it holds still as the walker moves. */
const RADII_M = [100, 150, 250, 400, 600, 800, 1000, 1250, 1500, 2000, 3000];
const MARGIN = 1.12;
const SAMPLE_SPACING = 12;
export const LABEL_WIDTH = 84;
const MIN_LABEL_SAMPLES = 14;

export interface DialLabel {
  townland: Townland;
  x: number;
  y: number;
}

/** The ground around the walker in screen points, with the walker at 0, 0 and north up. */
export interface DialScene {
  pointsPerM: number;
  /** SVG paths by townland id, the larger first so that the smaller is drawn over it. */
  paths: Map<string, string>;
  labels: DialLabel[];
}

export function dialSceneOf(place: Place, radius: number): DialScene {
  const { position, surroundings } = place;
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
function neededRadiusM({ position, current, nearest }: Place): number {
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

/** Names the townlands that show most, each at the middle of what shows, clear of one another. */
function placeLabels(
  townlandAt: (point: Vertex) => Townland | null,
  radius: number,
  current: Townland | null,
): DialLabel[] {
  const samples = new Map<Townland, Vertex[]>();
  for (let x = -radius; x <= radius; x += SAMPLE_SPACING) {
    for (let y = -radius; y <= radius; y += SAMPLE_SPACING) {
      const townland = Math.hypot(x, y) <= radius ? townlandAt([x, y]) : null;
      if (!townland || townland.id === current?.id) continue;
      if (!samples.has(townland)) samples.set(townland, []);
      samples.get(townland)?.push([x, y]);
    }
  }

  const labels: DialLabel[] = [];
  for (const [townland, points] of [...samples].sort((a, b) => b[1].length - a[1].length)) {
    if (points.length < MIN_LABEL_SAMPLES) break;
    const [meanX, meanY] = [0, 1].map(
      (axis) => points.reduce((sum, p) => sum + p[axis], 0) / points.length,
    );
    // Labels stay level as the dial turns, so each needs room on every side.
    const inward = Math.min(1, (radius - LABEL_WIDTH * 0.53) / Math.hypot(meanX, meanY));
    const [x, y] = [meanX * inward, meanY * inward];
    const isClear =
      Math.hypot(x, y) > LABEL_WIDTH / 2 &&
      labels.every((label) => Math.hypot(label.x - x, label.y - y) > LABEL_WIDTH * 0.8);
    if (isClear && townlandAt([x, y]) === townland) labels.push({ townland, x, y });
  }
  return labels;
}
