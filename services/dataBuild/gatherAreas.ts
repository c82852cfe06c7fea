import { BuildError } from '@/services/dataBuild/BuildError';
import { applyLogainm } from '@/services/dataBuild/enrich/logainm/applyLogainm';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { readOfficialFiles } from '@/services/dataBuild/read/official/officialFiles';
import { applyTailteNames } from '@/services/dataBuild/read/official/tailteNames';
import { readTailteService } from '@/services/dataBuild/read/official/tailteService';
import { readSources } from '@/services/dataBuild/read/readSources';
import type { Log } from '@/services/dataBuild/report';
import type { Area } from '@/services/dataBuild/shape/area';
import type { CountyFacts } from '@/services/dataBuild/shape/counties';
import { linkAreas, separateIds } from '@/services/dataBuild/shape/hierarchy';
import { applyBoundaries } from '@/services/dataBuild/shape/official/boundaries';
import type { SourceCredit } from '@/utils/data/dataVersion';

export interface OfficialSources {
  /** Tailte Éireann's and OSNI's boundary files. */
  files?: string[];
  hasTailteNames?: boolean;
  logainmKey?: string;
}

interface Gathered {
  areas: Area[];
  /** The base source first. */
  credits: SourceCredit[];
  countyTable: CountyFacts[];
  /** English meanings that replace the glossary's own, by Irish word. */
  meanings: Map<string, string>;
}

/** Reads the base source and lays the official ones over it. */
export async function gatherAreas(
  sources: string,
  { files = [], hasTailteNames, logainmKey }: OfficialSources,
  log: Log,
): Promise<Gathered> {
  if (sources === SAMPLE && (files.length > 0 || hasTailteNames)) {
    throw new BuildError('The sample is invented, so it takes no --official or --tailte-names.');
  }
  // These come first, so that a wrong file or a service that is down shows at once.
  const official = files.length > 0 && (await readOfficialFiles(files, log));
  const tailte = hasTailteNames && (await readTailteService(log));

  const { levels, credits, countyTable } = await readSources(sources, log);
  if (official) credits.push(...applyBoundaries(levels, official, log));
  if (tailte) credits.push(...applyTailteNames(levels.townland, tailte, log));
  separateIds(levels);
  const areas = linkAreas(levels, countyTable);
  if (!logainmKey || sources === SAMPLE)
    return { areas, credits, countyTable, meanings: new Map() };

  const { meanings, credit } = await applyLogainm(areas, logainmKey, log);
  return { areas, credits: [...credits, credit], countyTable, meanings };
}
