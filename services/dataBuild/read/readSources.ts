import { creditOf } from '@/services/dataBuild/credits';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { readOsmLevel } from '@/services/dataBuild/read/osm/levels';
import type { Log } from '@/services/dataBuild/report';
import { SAMPLE_COUNTIES, sampleLevels } from '@/services/dataBuild/sample/hyBrasil';
import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';
import type { ByLevel, PlacedArea } from '@/services/dataBuild/shape/area';
import { COUNTIES, type CountyFacts } from '@/services/dataBuild/shape/counties';
import { placeAreas } from '@/services/dataBuild/shape/insidePoints';
import { withTemporaryFolder } from '@/services/dataBuild/temporary';
import type { Source, SourceCredit } from '@/utils/data/dataVersion';
import { LEVELS } from '@/utils/data/townland';
import { localDateOf } from '@/utils/general/format';

export interface BaseSource {
  levels: ByLevel<PlacedArea>;
  credits: SourceCredit[];
  countyTable: CountyFacts[];
}

export async function readSources(sources: string, log: Log): Promise<BaseSource> {
  if (sources !== SAMPLE)
    return { ...(await readFolder(sources, 'townlands', log)), countyTable: COUNTIES };

  return withTemporaryFolder(async (folder) => {
    writeLevelZips(folder, sampleLevels());
    return { ...(await readFolder(folder, 'sample', log)), countyTable: SAMPLE_COUNTIES };
  });
}

async function readFolder(
  folder: string,
  source: Source,
  log: Log,
): Promise<Omit<BaseSource, 'countyTable'>> {
  const levels = {} as ByLevel<PlacedArea>;
  let date = '';
  // The small files first, so that a fault in one of them shows at once.
  for (const level of [...LEVELS].reverse()) {
    const { areas, modified } = await readOsmLevel(folder, level, log);
    levels[level] = placeAreas(areas);
    date = localDateOf(modified);
  }
  return { levels, credits: [creditOf(source, date)] };
}
