import proj4 from 'proj4';

import { BuildError } from '@/services/dataBuild/BuildError';
import type { Projection } from '@/utils/coordinates/projections';

/** `degrees` are those of WGS84, or of ETRS89, which lie within a metre of them. */
export type CoordinateSystem = 'degrees' | Projection;

const BY_EPSG_CODE: Record<string, CoordinateSystem | undefined> = {
  4173: 'degrees',
  4258: 'degrees',
  4326: 'degrees',
  4979: 'degrees',
  2157: 'itm',
  29900: 'irishGrid',
  29902: 'irishGrid',
  29903: 'irishGrid',
};

/**
 * By the ellipsoid's radius, the false origin and the metres in a unit, since tools name one system
 * in many ways. proj4 is not left to convert: it skips the shift of a datum that it does not know,
 * such as TM75, and so lands 70 m out.
 */
const BY_PARAMETERS: Record<string, CoordinateSystem | undefined> = {
  '6378137 longlat': 'degrees',
  '6378137 600000 750000 1': 'itm',
  '6377340 200000 250000 1': 'irishGrid',
};

interface Parameters {
  projName: string;
  a: number;
  x0?: number;
  y0?: number;
  to_meter?: number;
}

/** From a GeoJSON `crs` name, such as urn:ogc:def:crs:EPSG::2157. */
export function systemOfName(label: string, name: string): CoordinateSystem {
  const code = /CRS:?84$/i.test(name) ? '4326' : /EPSG.*\D(\d+)$/i.exec(name)?.[1];
  return BY_EPSG_CODE[code ?? ''] ?? refuse(label, name);
}

/** From a .prj file's well-known text. */
export function systemOfWkt(label: string, wkt: string): CoordinateSystem {
  const name = /"([^"]*)"/.exec(wkt)?.[1] ?? 'an unreadable .prj';
  let parameters: Parameters;
  try {
    parameters = new proj4.Proj(wkt) as unknown as Parameters;
  } catch (cause) {
    return refuse(label, name, cause);
  }
  const { projName, a, x0, y0, to_meter: metres = 1 } = parameters;
  const layout = projName === 'longlat' ? projName : `${x0} ${y0} ${metres}`;
  return BY_PARAMETERS[`${Math.round(a)} ${layout}`] ?? refuse(label, name);
}

function refuse(label: string, name: string, cause?: unknown): never {
  throw new BuildError(
    `${label}: its coordinates are in ${name}, not WGS84, ITM or the Irish Grid. Convert it, as with ogr2ogr -t_srs EPSG:4326.`,
    { cause },
  );
}
