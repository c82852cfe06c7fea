import { labelOf, type Log, logCounts, logLists } from '@/services/dataBuild/report';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { matchOutlines, type OutlineMatch } from '@/services/dataBuild/shape/official/match';

/** Matches a publisher's outlines, and gives each townland the Irish name and id that it lacks. */
export function matchAndFill<T extends ShapedArea>(
  outlines: ShapedArea[],
  townlands: T[],
  log: Log,
): { matches: OutlineMatch<T>[]; unmatched: ShapedArea[] } {
  const matches = matchOutlines(outlines, townlands);

  function fill(field: 'nameGa' | 'logainmId'): number {
    let count = 0;
    for (const { outline, townland } of matches as OutlineMatch<ShapedArea>[]) {
      if (townland[field] || !outline[field]) continue;
      townland[field] = outline[field];
      count++;
    }
    return count;
  }

  // The publisher's spelling finds the townland in a search.
  for (const { outline, townland } of matches) townland.otherNames.push(outline.nameEn);
  logCounts(log, {
    [`of ${outlines.length.toLocaleString('en')} outlines matched`]: matches.length,
    'Irish names filled': fill('nameGa'),
    'Logainm ids filled': fill('logainmId'),
  });
  logLists(log, {
    'matched by overlap alone': matches
      .filter(({ isNameAlike }) => !isNameAlike)
      .map(({ outline, townland }) => `${labelOf(outline)} is ${labelOf(townland)}`),
  });
  const matched = new Set(matches.map(({ outline }) => outline));
  return { matches, unmatched: outlines.filter((outline) => !matched.has(outline)) };
}
