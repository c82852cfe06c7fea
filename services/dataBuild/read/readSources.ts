import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { readOsmLevel } from '@/services/dataBuild/read/osmLevels';
import type { Log } from '@/services/dataBuild/report';
import { SAMPLE_COUNTIES, SAMPLE_CREDIT, sampleLevels } from '@/services/dataBuild/sample/hyBrasil';
import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';
import type { ByLevel, PlacedArea } from '@/services/dataBuild/shape/area';
import { COUNTIES, type CountyFacts } from '@/services/dataBuild/shape/counties';
import { placeAreas } from '@/services/dataBuild/shape/insidePoints';
import { withTemporaryFolder } from '@/services/dataBuild/temporary';
import type { SourceCredit } from '@/utils/data/dataVersion';
import { LEVELS } from '@/utils/data/townland';
import { localDateOf } from '@/utils/general/format';

const OSM_CREDIT = {
  name: 'OpenStreetMap, through townlands.ie',
  credit: '© OpenStreetMap contributors. Open Database Licence.',
};

export interface BaseSource {
  levels: ByLevel<PlacedArea>;
  credits: SourceCredit[];
  countyTable: CountyFacts[];
}

export async function readSources(sources: string, log: Log): Promise<BaseSource> {
  if (sources !== SAMPLE)
    return { ...(await readFolder(sources, OSM_CREDIT, log)), countyTable: COUNTIES };

  return withTemporaryFolder(async (folder) => {
    writeLevelZips(folder, sampleLevels());
    return { ...(await readFolder(folder, SAMPLE_CREDIT, log)), countyTable: SAMPLE_COUNTIES };
  });
}

async function readFolder(
  folder: string,
  credit: Omit<SourceCredit, 'date'>,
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
  return { levels, credits: [{ ...credit, date }] };
}
