import type { Area } from '@/services/dataBuild/area';
import { BuildError } from '@/services/dataBuild/BuildError';
import type { CountyFacts } from '@/services/dataBuild/counties';
import { linkAreas, separateIds } from '@/services/dataBuild/hierarchy';
import { applyLogainm } from '@/services/dataBuild/logainm/applyLogainm';
import { applyBoundaries } from '@/services/dataBuild/official/boundaries';
import { readOfficialFiles } from '@/services/dataBuild/official/officialFiles';
import { applyTailteNames } from '@/services/dataBuild/official/tailteNames';
import { readTailteService } from '@/services/dataBuild/official/tailteService';
import { readSources } from '@/services/dataBuild/readSources';
import type { Log } from '@/services/dataBuild/report';
import { SAMPLE } from '@/services/dataBuild/sources/chooseSources';
import type { SourceCredit } from '@/utils/dataVersion';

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
