import { runCommand, runExpo } from '@/services/cli/runCommand';
import { ensureData } from '@/services/dataBuild/ensureData';
import { APP_DATA_FOLDER } from '@/services/dataBuild/write/output';

// Runs an Expo command once the data is there.
runCommand(async () => {
  await ensureData(APP_DATA_FOLDER, console.log);
  runExpo(process.argv.slice(2));
});
