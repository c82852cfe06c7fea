import { BuildError } from '@/services/dataBuild/BuildError';
import { logainmIdOf, textOf } from '@/services/dataBuild/read/fields';
import { type Publisher, PUBLISHERS } from '@/services/dataBuild/read/official/publishers';
import { tidyName } from '@/services/dataBuild/read/official/tidyName';
import type { Fields } from '@/services/dataBuild/read/zippedShapefile';
import {
  DEFAULT_ACCURACY_M,
  type SourceArea,
  toPreciseOutline,
} from '@/services/dataBuild/shape/area';
import { isInIreland } from '@/utils/coordinates/ireland';
import { type Metres, projectionOf, unproject } from '@/utils/coordinates/projections';

/** A GeoJSON feature whose coordinates are still to be checked. */
export interface Row {
  properties?: Fields | null;
  geometry?: { type: string; coordinates?: unknown } | null;
}

export interface Outlines {
  publisher: Publisher;
  areas: SourceArea[];
  /** The rows that lack an id, a name or an outline. */
  skipped: string[];
}

/** Reads the rows of any known edition of either mapping body. Errors begin with `label`. */
export async function readOutlines(
  label: string,
  rows: Iterable<Row> | AsyncIterable<Row>,
): Promise<Outlines> {
  let publisher: Publisher | undefined;
  const areas: SourceArea[] = [];
  const skipped: string[] = [];
  for await (const { properties, geometry } of rows) {
    const where = `${label}: row ${areas.length + skipped.length + 1}`;
    const fields = new Map(
      Object.entries(properties ?? {}).map(([name, value]) => [name.toUpperCase(), value]),
    );
    publisher ??= publisherOf(label, fields);
    const [id, nameEn, nameGa, logainmId] = (['id', 'nameEn', 'nameGa', 'logainmId'] as const).map(
      (field) => publisher?.fields[field].map((name) => textOf(fields.get(name))).find(Boolean),
    );
    if (`${nameEn}${nameGa}`.includes('\uFFFD')) {
      throw new BuildError(
        `${where} has a name that is not UTF-8. Save the file as UTF-8, or put its .cpg in the zip.`,
      );
    }
    const coordinates = partsOf(where, geometry);
    if (!id || !nameEn || coordinates.length === 0) {
      skipped.push(nameEn ? `${where}, ${nameEn}` : where);
      continue;
    }
    areas.push({
      id: publisher.prefix + id,
      level: 'townland',
      nameEn: tidyName(nameEn),
      nameGa: nameGa ?? null,
      otherNames: [],
      logainmId: logainmIdOf(logainmId),
      areaHa: 0,
      accuracyM: DEFAULT_ACCURACY_M,
      parishId: null,
      baronyId: null,
      electoralDivision: null,
      countyIds: [],
      outline: toPreciseOutline({ type: 'MultiPolygon', coordinates }),
    });
  }
  if (!publisher || areas.length === 0) {
    throw new BuildError(`${label}: it has no row with an id, a name and an outline.`);
  }
  return { publisher, areas, skipped };
}

function publisherOf(label: string, fields: Map<string, unknown>): Publisher {
  const has = (names: string[]): boolean => names.some((name) => fields.has(name));
  const found = PUBLISHERS.find(({ fields: { id, nameEn } }) => has(id) && has(nameEn));
  if (found) return found;
  const expected = PUBLISHERS.map(({ fields: { id, nameEn } }) => `${id[0]} and ${nameEn[0]}`);
  throw new BuildError(
    `${label}: these are not Tailte Éireann's or OSNI's townlands, which have fields such as ${expected.join(', or ')}. It has: ${[...fields.keys()].join(', ') || 'none'}.`,
  );
}

/** In WGS84 degrees. In Ireland the numbers alone tell degrees, ITM and the Irish Grid apart. */
function partsOf(where: string, geometry: Row['geometry']): GeoJSON.Position[][][] {
  function listOf(value: unknown, least: number): unknown[] {
    if (Array.isArray(value) && value.length >= least) return value;
    throw new BuildError(`${where} has a malformed outline.`);
  }

  function toDegrees(position: unknown): GeoJSON.Position {
    const [x, y] = listOf(position, 2) as Metres;
    if (!Number.isFinite(x) || !Number.isFinite(y)) {
      throw new BuildError(`${where} has a coordinate that is not a number.`);
    }
    const point = y > 90 ? unproject([x, y], projectionOf([x, y])) : { lon: x, lat: y };
    if (isInIreland(point)) return [point.lon, point.lat];
    throw new BuildError(
      `${where} has the point ${x}, ${y}, which is not in Ireland in WGS84 (longitude first), ITM or the Irish Grid. Save the file in one of those.`,
    );
  }

  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return [];
  const parts = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return listOf(parts, 0)
    .map((rings) => listOf(rings, 0).map((ring) => listOf(ring, 3).map(toDegrees)))
    .filter((rings) => rings.length > 0);
}
