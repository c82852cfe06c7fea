import { readFileSync, statSync } from 'node:fs';

import { z } from 'zod';

import { BuildError } from '@/services/dataBuild/BuildError';
import { messageOf } from '@/utils/general/errors';

/** Node cannot hold a string of more than 536 million characters. */
const MAX_MB = 500;

/** Coordinates are left to the reader, since a schema would copy millions of them. */
export const FEATURES = z.array(
  z.object({
    properties: z.record(z.string(), z.unknown()).nullish(),
    geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
  }),
);

const COLLECTION = z.object({
  type: z.literal('FeatureCollection'),
  crs: z.unknown().optional(),
  features: FEATURES,
});

export function readGeoJson(file: string): z.infer<typeof COLLECTION> {
  if (statSync(file).size > MAX_MB * 1e6) {
    throw new BuildError(
      `${file}: GeoJSON of more than ${MAX_MB} MB cannot be read. Download the zipped shapefile instead.`,
    );
  }
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw new BuildError(
      `${file}: this is neither a .zip nor whole GeoJSON in UTF-8 (${messageOf(error)}).`,
    );
  }
  const { data } = COLLECTION.safeParse(json);
  if (!data) throw new BuildError(`${file}: this is JSON, but not a GeoJSON FeatureCollection.`);
  return data;
}
