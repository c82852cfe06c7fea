import { runCommand } from '@/services/cli/runCommand';
import { buildData } from '@/services/dataBuild/buildData';
import { writeGround } from '@/services/dataBuild/sample/writeGround';
import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';

import { districtLevels } from './district';
import { districtGround } from './districtGround';
import { FOLDERS } from './folders';
import { exportWeb } from './webBuild';

// Builds the tests' data with the real data build, away from the app's own.
runCommand(async () => {
  const log = () => {};
  writeLevelZips(FOLDERS.districtSources, districtLevels());
  writeGround(FOLDERS.districtSources, districtGround());
  await buildData({ sources: FOLDERS.districtSources, out: FOLDERS.district, log });
  await buildData({ sources: 'sample', out: FOLDERS.sample, log });
  if (process.argv.includes('--web')) {
    exportWeb(FOLDERS.district, FOLDERS.districtWeb);
    exportWeb(FOLDERS.sample, FOLDERS.sampleWeb);
  }
});
