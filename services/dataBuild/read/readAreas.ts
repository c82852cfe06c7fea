import { BuildError } from '@/services/dataBuild/BuildError';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import {
  type OfficialFiles,
  readOfficialFiles,
} from '@/services/dataBuild/read/official/officialFiles';
import {
  readTailteService,
  type TailteNames,
} from '@/services/dataBuild/read/official/tailteService';
import { type BaseSource, readSources } from '@/services/dataBuild/read/readSources';
import type { Log } from '@/services/dataBuild/report';

export interface OfficialSources {
  /** Tailte Éireann's and OSNI's boundary files. */
  files?: string[];
  hasTailteNames?: boolean;
  logainmKey?: string;
}

export interface ReadAreas extends BaseSource {
  officialFiles: OfficialFiles | null;
  tailteNames: TailteNames | null;
}

/** Reads the base source's five levels, and the official outlines and names that were asked for. */
export async function readAreas(
  sources: string,
  { files = [], hasTailteNames }: OfficialSources,
  log: Log,
): Promise<ReadAreas> {
  if (sources === SAMPLE && (files.length > 0 || hasTailteNames)) {
    throw new BuildError('The sample is invented, so it takes no --official or --tailte-names.');
  }
  // These come first, so that a wrong file or a service that is down shows at once.
  const officialFiles = files.length > 0 ? await readOfficialFiles(files, log) : null;
  const tailteNames = hasTailteNames ? await readTailteService(log) : null;
  return { ...(await readSources(sources, log)), officialFiles, tailteNames };
}
