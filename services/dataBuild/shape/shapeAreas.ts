import type { ReadAreas } from '@/services/dataBuild/read/readAreas';
import type { Log } from '@/services/dataBuild/report';
import type { Area } from '@/services/dataBuild/shape/area';
import { linkAreas } from '@/services/dataBuild/shape/hierarchy';
import { dropStrayLogainmIds } from '@/services/dataBuild/shape/logainmIds';
import { applyBoundaries } from '@/services/dataBuild/shape/official/boundaries';
import { applyTailteNames } from '@/services/dataBuild/shape/official/tailteNames';
import type { SourceCredit } from '@/utils/data/dataVersion';

/** Lays the official sources over the base, and links the levels. The base's credit comes first. */
export function shapeAreas(
  { levels, credits, countyTable, officialFiles, tailteNames }: ReadAreas,
  log: Log,
): { areas: Area[]; credits: SourceCredit[] } {
  const officialCredits = [
    ...(officialFiles ? applyBoundaries(levels, officialFiles, log) : []),
    ...(tailteNames ? applyTailteNames(levels.townland, tailteNames, log) : []),
  ];
  const areas = linkAreas(levels, countyTable);
  dropStrayLogainmIds(areas, log);
  return { areas, credits: [...credits, ...officialCredits] };
}
