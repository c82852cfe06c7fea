import proj4 from 'proj4';

import type { LatLon } from '@/utils/geometry/outline';

const MERCATOR = '+proj=tmerc +lat_0=53.5 +lon_0=-8 +units=m';
const DEFINITIONS = {
  /** EPSG:29903, with the seven-parameter shift that both mapping bodies publish. */
  irishGrid: `${MERCATOR} +k=1.000035 +x_0=200000 +y_0=250000 +ellps=mod_airy +towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15`,
  /** EPSG:2157, Irish Transverse Mercator. */
  itm: `${MERCATOR} +k=0.99982 +x_0=600000 +y_0=750000 +ellps=GRS80 +towgs84=0,0,0`,
};

export type Projection = keyof typeof DEFINITIONS;
export type Metres = [eastingM: number, northingM: number];

const converters = {
  irishGrid: proj4('WGS84', DEFINITIONS.irishGrid),
  itm: proj4('WGS84', DEFINITIONS.itm),
};

export function project({ lat, lon }: LatLon, projection: Projection): Metres {
  return converters[projection].forward<Metres>([lon, lat]);
}

export function unproject(metres: Metres, projection: Projection): LatLon {
  const [lon, lat] = converters[projection].inverse<Metres>(metres);
  return { lat, lon };
}

/** The two grids' false origins keep their numbers apart everywhere in Ireland. */
export function projectionOf([, northingM]: Metres): Projection {
  return northingM < 490_000 ? 'irishGrid' : 'itm';
}
