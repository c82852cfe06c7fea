import type { CoordinateSystem } from '@/services/dataBuild/read/features/coordinateSystem';
import { type PreciseOutline, toPreciseOutline } from '@/services/dataBuild/shape/area';
import { type Metres, projectionOf, unproject } from '@/utils/coordinates/projections';

/** With room for a county or province that is drawn out to sea. */
const ROUND_IRELAND = { south: 50.5, north: 56.5, west: -12, east: -4.5 };

/** Its message follows the row's number. */
export class RowFault extends Error {}

/** Every polygon of a geometry, in WGS84. */
export function outlineOf(geometry: unknown, system: CoordinateSystem | null): PreciseOutline {
  const isRing = (ring: unknown): boolean => listOf(ring).length >= 3;
  const parts = polygonsOf(geometry)
    .map(listOf)
    .filter(([outer = []]) => isRing(outer))
    .map((rings) =>
      rings.filter(isRing).map((ring) => listOf(ring).map((each) => toDegrees(each, system))),
    );
  if (parts.length === 0) throw new RowFault('has no outline');
  return toPreciseOutline(parts);
}

function polygonsOf(geometry: unknown): unknown[] {
  const { type, coordinates, geometries } = (geometry ?? {}) as Record<string, unknown>;
  if (type === 'Polygon') return [coordinates];
  if (type === 'MultiPolygon') return listOf(coordinates);
  // Repairing an outline can leave its polygons in a collection, beside stray lines.
  return type === 'GeometryCollection' ? listOf(geometries).flatMap(polygonsOf) : [];
}

function toDegrees(position: unknown, declared: CoordinateSystem | null): GeoJSON.Position {
  const [x, y] = listOf(position) as Metres;
  if (!Number.isFinite(x) || !Number.isFinite(y)) {
    throw new RowFault('has a coordinate that is not a number');
  }
  // In Ireland the numbers alone tell degrees, ITM and the Irish Grid apart.
  const system = declared ?? (y > 90 ? projectionOf([x, y]) : 'degrees');
  const { lat, lon } = system === 'degrees' ? { lon: x, lat: y } : unproject([x, y], system);
  const { south, north, west, east } = ROUND_IRELAND;
  if (lat >= south && lat <= north && lon >= west && lon <= east) return [lon, lat];
  const systems = declared
    ? 'the declared system'
    : 'WGS84 (longitude first), ITM or the Irish Grid';
  throw new RowFault(`has the point ${x}, ${y}, which is not in Ireland in ${systems}`);
}

function listOf(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new RowFault('has a malformed outline');
}
