import { runCommand } from '@/services/cli/runCommand';
import { exportWebApp } from '@/services/cli/webApp/exportWebApp';
import { needSoundData } from '@/services/dataBuild/checkData';
import { ensureData } from '@/services/dataBuild/ensureData';
import { APP_DATA_FOLDER, readManifest } from '@/services/dataBuild/write/output';

// Exports whatever data was last built, unless other sources or another folder of data are named.
runCommand(async () => {
  const needsData = process.env.TOWNLAND_SOURCES || !readManifest(APP_DATA_FOLDER);
  if (needsData && !process.env.TOWNLAND_DATA) await ensureData(APP_DATA_FOLDER, console.log);
  needSoundData(APP_DATA_FOLDER);
  await exportWebApp(process.argv.slice(2));
});
