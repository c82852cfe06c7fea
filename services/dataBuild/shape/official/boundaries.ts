import { creditOf } from '@/services/dataBuild/credits';
import type { OfficialFiles } from '@/services/dataBuild/read/official/officialFiles';
import { PUBLISHERS } from '@/services/dataBuild/read/official/publishers';
import { labelOf, type Log, logCounts, logLists } from '@/services/dataBuild/report';
import type { ByLevel, PlacedArea, ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { placeAreas } from '@/services/dataBuild/shape/insidePoints';
import { clipTo } from '@/services/dataBuild/shape/official/clip';
import { rehomeGivenUpGround } from '@/services/dataBuild/shape/official/givenUp';
import { matchAndFill } from '@/services/dataBuild/shape/official/matchAndFill';
import { overlapHa } from '@/services/dataBuild/shape/official/overlap';
import { joinRows, joinShapes } from '@/services/dataBuild/shape/polygons';
import type { SourceCredit } from '@/utils/data/dataVersion';
import { groupBy } from '@/utils/general/groups';
import { decodeOutline } from '@/utils/geometry/outline';

/** Two surveys of one boundary differ, so a townland may stray over this share of free ground. */
const MAX_TAKEN = 0.1;
/** Where no townland lay, there is often no parish or barony drawn either. */
const PARENT_REACH_M = 1000;

/** Puts the official outlines into `levels.townland`, and credits the publishers that it used. */
export function applyBoundaries(
  levels: ByLevel<PlacedArea>,
  { outlines, dates }: OfficialFiles,
  log: Log,
): SourceCredit[] {
  log('Matching official outlines');
  const { matches, unmatched } = matchAndFill(outlines, levels.townland, log);

  const byTownland = groupBy(matches, ({ townland }) => townland);
  const redrawn = [...byTownland].map(([townland, own]) => ({
    ...townland,
    ...joinShapes(own.map(({ outline }) => outline)),
    accuracyM: own[0].outline.accuracyM,
  }));
  const others = levels.townland.filter((townland) => !byTownland.has(townland));

  const free = new Set(onFreeGround(unmatched, [...redrawn, ...others]));
  const added = joinRows([...free]);

  const officialIds = idsOf([...redrawn, ...added]);
  log('Finding townlands for the ground that they give up');
  const rehomed = rehomeGivenUpGround(
    [...byTownland.keys()],
    [...redrawn, ...added, ...others],
    officialIds,
  );
  const { townlands, clippedCount, covered, tangled } = clipTo(
    rehomed.townlands.filter(({ id }) => officialIds.has(id)),
    rehomed.townlands.filter(({ id }) => !officialIds.has(id)),
  );
  levels.townland = placeAreas(townlands);
  findParents(levels, idsOf(added));

  logCounts(log, {
    'neighbours clipped': clippedCount,
    'pieces of given-up ground kept in a townland': rehomed.pieceCount,
  });
  logLists(log, {
    'not matched, and added': [...free].map(labelOf),
    'not matched, and left out because a townland lies there': unmatched
      .filter((outline) => !free.has(outline))
      .map(labelOf),
    'kept whole under official outlines, because they would vanish': covered.map(labelOf),
    'kept whole, because they could not be clipped': tangled.map(labelOf),
    'may leave a gap, because their old outlines could not be clipped':
      rehomed.tangled.map(labelOf),
  });

  const used = [...matches.map(({ outline }) => outline), ...added];
  return PUBLISHERS.flatMap((publisher) => {
    const date = dates.get(publisher);
    const isUsed = used.some(({ id }) => id.startsWith(publisher.prefix));
    return date && isUsed ? [creditOf(publisher.source, date)] : [];
  });
}

function idsOf(areas: ShapedArea[]): Set<string> {
  return new Set(areas.map(({ id }) => id));
}

function onFreeGround(outlines: ShapedArea[], townlands: ShapedArea[]): ShapedArea[] {
  const index = indexAreas(townlands);
  return outlines.filter((outline) => {
    const parts = decodeOutline(outline.geometry);
    const taken = index.meeting(outline).flatMap(({ geometry }) => decodeOutline(geometry));
    return overlapHa(parts, taken) <= MAX_TAKEN * outline.areaHa;
  });
}

/** The county follows later, as for any townland whose source gives none. */
function findParents(levels: ByLevel<PlacedArea>, ids: Set<string>): void {
  const [parishes, baronies] = [levels.civil_parish, levels.barony].map(indexAreas);
  for (const townland of levels.townland.filter(({ id }) => ids.has(id))) {
    townland.parishId = parishes.atOrNearest(townland.inside, PARENT_REACH_M)?.id ?? null;
    townland.baronyId = baronies.atOrNearest(townland.inside, PARENT_REACH_M)?.id ?? null;
  }
}
