import { readFileSync, statSync } from 'node:fs';

import { z } from 'zod';

import { BuildError } from '@/services/dataBuild/BuildError';
import { systemOfName } from '@/services/dataBuild/read/features/coordinateSystem';
import type { FeatureFile } from '@/services/dataBuild/read/features/featureFile';
import { messageOf } from '@/utils/general/errors';

/** Node cannot hold a string of more than 536 million characters. */
const MAX_MB = 500;

/** Geometry is left to the reader, since a schema would copy millions of coordinates. */
export const FEATURES = z.array(
  z.object({
    properties: z.record(z.string(), z.unknown()).nullish(),
    geometry: z.unknown().optional(),
  }),
);

const COLLECTION = z.object({
  type: z.literal('FeatureCollection'),
  crs: z.unknown().optional(),
  features: FEATURES,
});

const NAMED_CRS = z.object({ properties: z.object({ name: z.string() }) });

export function openGeoJson(file: string): FeatureFile {
  const { size, mtime } = statSync(file);
  if (size > MAX_MB * 1e6) {
    throw new BuildError(
      `${file}: GeoJSON of more than ${MAX_MB} MB cannot be read. Download the zipped shapefile instead.`,
    );
  }
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw new BuildError(
      `${file}: this is neither a shapefile nor whole GeoJSON in UTF-8 (${messageOf(error)}).`,
      { cause: error },
    );
  }
  const { data } = COLLECTION.safeParse(json);
  if (!data) throw new BuildError(`${file}: this is JSON, but not a GeoJSON FeatureCollection.`);
  const { crs, features } = data;
  const system = crs
    ? systemOfName(file, NAMED_CRS.safeParse(crs).data?.properties.name ?? JSON.stringify(crs))
    : null;
  return { label: file, system, modified: mtime, features: () => features };
}
