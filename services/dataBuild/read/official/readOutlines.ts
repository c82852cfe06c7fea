import { BuildError } from '@/services/dataBuild/BuildError';
import type { FeatureSource } from '@/services/dataBuild/read/features/featureFile';
import { type Fields, logainmIdOf, textOf } from '@/services/dataBuild/read/features/fields';
import { readRows } from '@/services/dataBuild/read/features/readRows';
import { type Publisher, PUBLISHERS } from '@/services/dataBuild/read/official/publishers';
import { tidyName } from '@/services/dataBuild/read/official/tidyName';
import type { Log } from '@/services/dataBuild/report';
import {
  type AreaFacts,
  DEFAULT_ACCURACY_M,
  type SourceArea,
} from '@/services/dataBuild/shape/area';

export interface Outlines {
  publisher: Publisher;
  areas: SourceArea[];
}

/** Reads the townlands of any known edition of either mapping body. */
export async function readOutlines(source: FeatureSource, log: Log): Promise<Outlines> {
  let [publisher] = PUBLISHERS;
  const areas = await readRows(
    source,
    (first) => {
      publisher = publisherOf(source.label, first);
      return (fields) => factsOf(publisher, fields);
    },
    log,
  );
  return { publisher, areas };
}

function publisherOf(label: string, fields: Fields): Publisher {
  const has = (names: string[]): boolean => names.some((name) => name in fields);
  const found = PUBLISHERS.find(({ fields: { id, nameEn } }) => has(id) && has(nameEn));
  if (found) return found;
  const expected = PUBLISHERS.map(({ fields: { id, nameEn } }) => `${id[0]} and ${nameEn[0]}`);
  throw new BuildError(
    `${label}: these are not Tailte Éireann's or OSNI's townlands, which have fields such as ${expected.join(', or ')}. It has: ${Object.keys(fields).join(', ') || 'none'}.`,
  );
}

function factsOf(publisher: Publisher, fields: Fields): AreaFacts | null {
  const [id, nameEn, nameGa, logainmId] = (['id', 'nameEn', 'nameGa', 'logainmId'] as const).map(
    (field) => publisher.fields[field].map((name) => textOf(fields[name])).find(Boolean),
  );
  if (!id || !nameEn) return null;
  return {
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
  };
}
