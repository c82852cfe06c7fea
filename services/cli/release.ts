import { runCommand, runExpo } from '@/services/cli/runCommand';
import { BuildError } from '@/services/dataBuild/BuildError';
import { APP_DATA_FOLDER, needManifest } from '@/services/dataBuild/write/output';

// Refuses data that is not fit for walkers. Then runs the Expo command given, if any.
runCommand(async () => {
  const { isSample, estimatedCount } = needManifest(APP_DATA_FOLDER);
  const fault = isSample
    ? 'is the sample island'
    : estimatedCount > 0 && `has ${estimatedCount} estimated boundaries`;
  if (fault && process.env.EAS_BUILD_PROFILE !== 'development') {
    throw new BuildError(
      `The data in ${APP_DATA_FOLDER} ${fault}, so it cannot be released. See docs/release-data.md.`,
    );
  }
  const args = process.argv.slice(2);
  if (args.length > 0) runExpo(args);
});
