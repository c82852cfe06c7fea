import CheapRuler from 'cheap-ruler';

import type { Names } from '@/utils/data/townland';
import { type LatLon, type Shape, toGeoJson } from '@/utils/geometry/outline';
import type { Position } from '@/utils/location/position';
import { labelsOf } from '@/utils/map/mapText';

export type OverlayName = 'chosen' | 'marked' | 'current' | 'walker' | 'heading';
export type Overlays = Record<OverlayName, GeoJSON.FeatureCollection>;

export interface DrawnArea extends Shape, Names {
  inside: LatLon;
}

const CIRCLE_STEP_DEG = 7.5;
/** The arrowhead's corners, each as a turn from the heading and a distance in points from the dot. */
const ARROWHEAD = [
  [0, 27],
  [50, 13],
  [0, 12],
  [-50, 13],
];

type Spoke = [bearingDeg: number, distanceM: number];

/** An area's outline, and a point that bears its names. */
export function areaData(area: DrawnArea | null | undefined): GeoJSON.FeatureCollection {
  if (!area) return collection();
  return collection(feature(toGeoJson(area)), feature(point(area.inside), labelsOf(area)));
}

export function outlineData(shape: Shape | null | undefined): GeoJSON.FeatureCollection {
  return shape ? collection(feature(toGeoJson(shape))) : collection();
}

/** The dot, which bears the names of its townland, and the circle within which the walker may be. */
export function walkerData(
  position: Position | undefined,
  townland: Names | null | undefined,
): GeoJSON.FeatureCollection {
  if (!position) return collection();
  const dot = feature(point(position), townland ? labelsOf(townland) : {});
  if (position.accuracyM === 0) return collection(dot);
  const spokes = Array.from({ length: 360 / CIRCLE_STEP_DEG }, (_, i): Spoke => [
    i * CIRCLE_STEP_DEG,
    position.accuracyM,
  ]);
  return collection(dot, feature(polygonAround(position, spokes)));
}

/** An arrowhead that keeps its size on the screen. */
export function headingData(
  position: LatLon | undefined,
  headingDeg: number | null,
  metresPerPoint: number,
): GeoJSON.FeatureCollection {
  if (!position || headingDeg === null) return collection();
  const spokes = ARROWHEAD.map(([turnDeg, points]): Spoke => [
    headingDeg + turnDeg,
    points * metresPerPoint,
  ]);
  return collection(feature(polygonAround(position, spokes)));
}

function polygonAround({ lat, lon }: LatLon, spokes: Spoke[]): GeoJSON.Polygon {
  const ruler = new CheapRuler(lat, 'meters');
  const ring = [...spokes, spokes[0]].map(([bearingDeg, distanceM]) =>
    ruler.destination([lon, lat], distanceM, bearingDeg),
  );
  return { type: 'Polygon', coordinates: [ring] };
}

function point({ lat, lon }: LatLon): GeoJSON.Point {
  return { type: 'Point', coordinates: [lon, lat] };
}

function feature(geometry: GeoJSON.Geometry, properties = {}): GeoJSON.Feature {
  return { type: 'Feature', properties, geometry };
}

function collection(...features: GeoJSON.Feature[]): GeoJSON.FeatureCollection {
  return { type: 'FeatureCollection', features };
}
