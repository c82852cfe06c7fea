import { z } from 'zod';

import { BuildError } from '@/services/dataBuild/BuildError';
import { creditOf } from '@/services/dataBuild/credits';
import type { Feature } from '@/services/dataBuild/read/features/featureFile';
import { FEATURES } from '@/services/dataBuild/read/features/geoJson';
import { type Get, readService, RequestError } from '@/services/dataBuild/read/network/jsonService';
import { TAILTE } from '@/services/dataBuild/read/official/publishers';
import { readOutlines } from '@/services/dataBuild/read/official/readOutlines';
import type { Log } from '@/services/dataBuild/report';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { simplifyAreas } from '@/services/dataBuild/shape/simplify';
import type { SourceCredit } from '@/utils/data/dataVersion';

const LAYER_URL =
  'https://services-eu1.arcgis.com/FH5XCsx8rYXqnjF5/arcgis/rest/services/Townlands_OSi_National_Statutory_Boundaries___Generalised_20m/FeatureServer/0';

const LAYER = z.object({
  maxRecordCount: z.int().positive(),
  fields: z.array(z.object({ name: z.string(), type: z.string() })),
});
const COUNT = z.object({ count: z.int() });
const PAGE = z.object({ features: FEATURES });
const FAILURE = z.object({ error: z.object({ code: z.number(), message: z.string().nullish() }) });

export interface TailteNames {
  outlines: ShapedArea[];
  credit: SourceCredit;
}

/** Every townland of Tailte Éireann's ArcGIS layer, with the outline that it is matched by. */
export async function readTailteService(log: Log): Promise<TailteNames> {
  log("Reading Tailte Éireann's service");
  const url = process.env.TOWNLAND_TAILTE_URL || LAYER_URL;
  const { result, date } = await readService(
    {
      name: TAILTE.name,
      url,
      folder: 'tailte',
      wayOut: 'To build without it, leave out --tailte-names.',
      errorIn(body) {
        const { code, message } = FAILURE.safeParse(body).data?.error ?? {};
        if (code === undefined) return undefined;
        return new RequestError(`${url}: the service answered ${code} (${message}).`, code);
      },
    },
    (get) => readOutlines({ label: url, system: 'degrees', features: () => rowsOf(get) }, log),
  );
  return { outlines: simplifyAreas(result.areas), credit: creditOf('tailteNames', date) };
}

/**
 * Pages until the layer's own count is reached. A page may hold fewer rows than were asked for, so
 * the offset moves on by those that came.
 */
async function* rowsOf(get: Get): AsyncGenerator<Feature> {
  const { maxRecordCount, fields } = await get('?f=json', LAYER);
  const needed = Object.values(TAILTE.fields).map((names) => {
    const field = fields.find(({ name }) => names.includes(name.toUpperCase()));
    if (!field) throw new BuildError(`the layer has no field ${names.join(' or ')}.`);
    return field.name;
  });
  const objectId = fields.find(({ type }) => type === 'esriFieldTypeOID')?.name;
  if (!objectId) throw new BuildError('the layer has no object id to order its pages by.');
  const outFields = [objectId, ...needed];

  const query = (parameters: Record<string, string>): string =>
    `/query?${new URLSearchParams({ where: '1=1', ...parameters })}`;
  const { count } = await get(query({ returnCountOnly: 'true', f: 'json' }), COUNT);
  const seen = new Set<unknown>();
  for (let offset = 0; offset < count;) {
    const address = query({
      outFields: outFields.join(),
      outSR: '4326',
      orderByFields: objectId,
      resultOffset: String(offset),
      resultRecordCount: String(maxRecordCount),
      f: 'geojson',
    });
    const { features } = await get(address, PAGE);
    if (features.length === 0) break;
    for (const { properties } of features) {
      const missing = outFields.find((name) => properties?.[name] === undefined);
      if (missing) throw new BuildError(`a row has no field ${missing}.`);
      seen.add(properties?.[objectId]);
    }
    yield* features;
    offset += features.length;
  }
  if (seen.size !== count) {
    throw new BuildError(`its pages hold ${seen.size} townlands, but it counts ${count}.`);
  }
}
