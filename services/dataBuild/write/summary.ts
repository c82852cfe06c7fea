import { statSync } from 'node:fs';
import path from 'node:path';

import { type Log, logCounts } from '@/services/dataBuild/report';
import type { Contents } from '@/services/dataBuild/write/contents';
import { DATA_FILES, type DataManifest } from '@/utils/data/dataVersion';
import { LEVELS } from '@/utils/data/townland';

/** Counts what was built, and says what the app will lack. */
export function logSummary(
  folder: string,
  { areas, neighbours, presets, terrain, lakes, landmarks }: Contents,
  { estimatedCount, hasTerrain, hasBaseMap }: DataManifest,
  log: Log,
): void {
  const townlands = areas.filter(({ level }) => level === 'townland');
  const kB = (bytes: number): number => Math.ceil(bytes / 1000);
  const sizeOf = (name: string): number => kB(statSync(path.join(folder, name)).size);
  logCounts(log, {
    ...Object.fromEntries(
      LEVELS.map((level) => [
        `${level.replace('_', ' ')} areas`,
        areas.filter((area) => area.level === level).length,
      ]),
    ),
    'townlands with an Irish name': townlands.filter(({ nameGa }) => nameGa).length,
    'townlands with a Logainm id': townlands.filter(({ logainmId }) => logainmId).length,
    'townlands with an estimated boundary': estimatedCount,
    'pairs of neighbours': neighbours.length,
    presets: presets.length,
    settlements: landmarks.filter(({ kind }) => kind === 'settlement').length,
    summits: landmarks.filter(({ kind }) => kind === 'summit').length,
    'pieces of lake': lakes.length,
    'kB of database': sizeOf(DATA_FILES.database),
    'kB of it terrain': kB(terrain.reduce((sum, { heights }) => sum + heights.length, 0)),
    'kB of tiles': sizeOf(DATA_FILES.tiles),
  });
  if (!hasTerrain) log('There is no terrain, so the app hides the View. See docs/terrain.md.');
  if (!hasBaseMap)
    log('There is no base map, so the map has boundaries alone. See docs/base-map.md.');
}
