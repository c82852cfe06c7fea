import { isDeepStrictEqual } from 'node:util';

import { BuildError } from '@/services/dataBuild/BuildError';
import type { FeatureSource } from '@/services/dataBuild/read/features/featureFile';
import type { Fields } from '@/services/dataBuild/read/features/fields';
import { outlineOf, RowFault } from '@/services/dataBuild/read/features/outline';
import { type Log, logLists } from '@/services/dataBuild/report';
import type { AreaFacts, SourceArea } from '@/services/dataBuild/shape/area';

/** More bad rows than both of these mean a bad file. */
const MAX_SKIPPED = { count: 2, share: 0.005 };

/**
 * Takes a row's fields, whose names are in capitals. Gives null when they lack an id or a name.
 */
type FactsOf = (fields: Fields) => AreaFacts | null;

/**
 * The one reader of boundary rows, whoever publishes them. `layoutOf` sees the first row's fields, and
 * says how to read them all. An area in several parts may come as several rows, and is returned so.
 */
export async function readRows(
  { label, system, features }: FeatureSource,
  layoutOf: (first: Fields) => FactsOf,
  log: Log,
): Promise<SourceArea[]> {
  const byId = new Map<string, SourceArea[]>();
  const skipped: string[] = [];
  let factsOf: FactsOf | undefined;
  let count = 0;

  for await (const { properties, geometry } of features()) {
    const fields = inCapitals(properties ?? {});
    factsOf ??= layoutOf(fields);
    const facts = factsOf(fields);
    const row = `row ${++count}${facts ? `, ${facts.nameEn},` : ''}`;
    try {
      if (!facts) throw new RowFault('has no id or no name');
      checkText(`${label}: ${row}`, facts);
      const earlier = byId.get(facts.id) ?? [];
      const area = { ...facts, outline: outlineOf(geometry, system) };
      byId.set(facts.id, withRow(`${label}: ${row}`, earlier, area));
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      skipped.push(`${row} ${error.message}`);
    }
  }

  if (count === 0) throw new BuildError(`${label}: it has no rows.`);
  if (byId.size === 0 || skipped.length > Math.max(MAX_SKIPPED.count, MAX_SKIPPED.share * count)) {
    throw new BuildError(
      `${label}: ${skipped.length} of its ${count} rows cannot be used. For one, ${skipped[0]}.`,
    );
  }
  logLists(log, { [`rows of ${label} skipped`]: skipped });
  return [...byId.values()].flat();
}

function inCapitals(fields: Fields): Fields {
  const renamed: Fields = {};
  for (const name in fields) renamed[name.toUpperCase()] = fields[name];
  return renamed;
}

/**
 * Decoders put U+FFFD for bytes of another encoding. Only the text that is used counts, since a .dbf
 * cuts a long remark short even in the middle of a letter.
 */
function checkText(where: string, facts: AreaFacts): void {
  const { nameEn, nameGa, electoralDivision, otherNames } = facts;
  if (![nameEn, nameGa, electoralDivision, ...otherNames].join().includes('\uFFFD')) return;
  throw new BuildError(
    `${where} has a name that is not UTF-8, so its fadas would be lost. Save the file as UTF-8 (for a shapefile, ogr2ogr -lco ENCODING=UTF-8), or add a .cpg file that names its encoding, such as 1252.`,
  );
}

/** A part that is there twice would cancel itself out, as a hole does. */
function withRow(where: string, earlier: SourceArea[], area: SourceArea): SourceArea[] {
  const identityOf = ({ nameEn, parishId, baronyId }: AreaFacts): string =>
    [nameEn, parishId, baronyId].join();
  if (earlier.length > 0 && identityOf(earlier[0]) !== identityOf(area)) {
    throw new BuildError(
      `${where} has the id ${area.id}, and so has a different area, ${earlier[0].nameEn}. Give each its own.`,
    );
  }
  const known = earlier.flatMap(({ outline }) => outline);
  const outline = area.outline.filter(
    (part) => !known.some((other) => isDeepStrictEqual(part, other)) && known.push(part),
  );
  return outline.length > 0 ? [...earlier, { ...area, outline }] : earlier;
}
