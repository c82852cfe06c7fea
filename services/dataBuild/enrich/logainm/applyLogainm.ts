import { creditOf } from '@/services/dataBuild/credits';
import { findPlaces } from '@/services/dataBuild/enrich/logainm/findPlaces';
import { textOf } from '@/services/dataBuild/read/features/fields';
import { readLogainm } from '@/services/dataBuild/read/logainm/api';
import { type LogainmPlace, mainNameOf } from '@/services/dataBuild/read/logainm/place';
import { labelOf, type Log, logCounts, logLists } from '@/services/dataBuild/report';
import type { Area } from '@/services/dataBuild/shape/area';
import type { SourceCredit } from '@/utils/data/dataVersion';
import { groupBy } from '@/utils/general/groups';

/** Gives the areas Logainm's Irish names and ids, and returns its English for each glossary word. */
export async function applyLogainm(
  areas: Area[],
  key: string,
  log: Log,
): Promise<{ meanings: Map<string, string>; credit: SourceCredit }> {
  const { result, date } = await readLogainm(key, (logainm) => findPlaces(logainm, areas, log));
  const changes = [...result.places].map(([area, place]) => ({
    area,
    nameGa: mainNameOf(place, 'ga') ?? area.nameGa,
    logainmId: String(place.id),
  }));
  const count = (field: 'nameGa' | 'logainmId', hadOne: boolean): number =>
    changes.filter(({ area, ...next }) => area[field] !== next[field] && !!area[field] === hadOne)
      .length;
  const meanings = meaningsOf(result.all);
  logCounts(log, {
    [`of ${areas.length.toLocaleString('en')} areas found in Logainm`]: changes.length,
    'Irish names filled': count('nameGa', false),
    'Irish names replaced': count('nameGa', true),
    'Logainm ids filled': count('logainmId', false),
    'Logainm ids replaced': count('logainmId', true),
    'glossary words read': meanings.size,
  });
  logLists(log, {
    'not found in Logainm': areas.filter((area) => !result.places.has(area)).map(labelOf),
  });

  for (const { area, ...next } of changes) {
    // The name that is replaced still finds the area in a search.
    if (area.nameGa) area.otherNames = [...area.otherNames, area.nameGa];
    Object.assign(area, next);
  }
  return { meanings, credit: creditOf('logainm', date) };
}

/**
 * By headword alone: a form of one word, such as cúil of cúl, can be another word too. A headword
 * with several senses is left out, since nothing says which a name has.
 */
function meaningsOf(places: LogainmPlace[]): Map<string, string> {
  const entries = places.flatMap(({ glossary }) => glossary).filter((e) => textOf(e.translation));
  const byWord = groupBy(entries, ({ headword }) => textOf(headword)?.toLowerCase() ?? '');
  return new Map(
    [...byWord].flatMap(([word, own]) => {
      const [meaning, ...others] = new Set(own.map(({ translation }) => textOf(translation)));
      return meaning && others.length === 0 ? [[word, meaning] as const] : [];
    }),
  );
}
