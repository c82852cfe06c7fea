import { labelOf, type Log, logLists } from '@/services/dataBuild/report';
import type { AreaFacts } from '@/services/dataBuild/shape/area';
import { groupBy } from '@/utils/general/groups';

const COUNTY_IDS = { first: 100_000, last: 100_031 };

/**
 * Logainm gives each level its own record, so an id that areas of two levels hold opens the wrong
 * page for one of them. Only the counties' ids are known; any other is dropped from both.
 */
export function dropStrayLogainmIds(areas: AreaFacts[], log: Log): void {
  const linked = areas.filter(({ logainmId }) => logainmId);
  const holders = groupBy(linked, ({ logainmId }) => logainmId);
  const strays = linked.filter(({ logainmId, level }) =>
    Number(logainmId) >= COUNTY_IDS.first && Number(logainmId) <= COUNTY_IDS.last
      ? level !== 'county'
      : holders.get(logainmId)?.some((other) => other.level !== level),
  );
  logLists(log, {
    'Logainm ids dropped, because an area of another level has them': strays.map(
      (area) => `${area.logainmId} from ${labelOf(area)}`,
    ),
  });
  for (const area of strays) area.logainmId = null;
}
