import { runCommand, runExpo } from '@/services/cli/runCommand';
import { ensureData } from '@/services/dataBuild/ensureData';
import { APP_DATA_FOLDER, readManifest } from '@/services/dataBuild/write/output';

// Exports whatever data was last built, unless other sources are named.
runCommand(async () => {
  if (process.env.TOWNLAND_SOURCES || !readManifest(APP_DATA_FOLDER)) {
    await ensureData(APP_DATA_FOLDER, console.log);
  }
  runExpo(['export', '--platform', 'web', ...process.argv.slice(2)]);
});
