import { runCommand } from '@/services/cli/runCommand';
import { openShapefile } from '@/services/dataBuild/read/features/shapefile';
import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';
import { boxesMeet, boxOf } from '@/utils/geometry/outline';

import { districtLevels } from './district';

// Writes sources with only the townlands round Carlow: cutOutCarlow.ts TOWNLANDS_ZIP FOLDER
// It is a command because reading the island takes several times as long inside Jest.
const AROUND_CARLOW = { minX: -7.15, minY: 52.43, maxX: -6.47, maxY: 52.95 };

runCommand(async () => {
  const [from, to] = process.argv.slice(2);
  const townland = [];
  for await (const { properties: fields, geometry } of openShapefile(from).features()) {
    const outline = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    if (boxesMeet(boxOf(outline[0][0]), AROUND_CARLOW)) townland.push({ fields, outline });
  }
  // The higher levels play no part in matching, so the test district's stand in for them.
  writeLevelZips(to, { ...districtLevels(), townland });
});
