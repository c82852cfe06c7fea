import { runCommand, runExpo } from '@/services/cli/runCommand';
import { BuildError } from '@/services/dataBuild/BuildError';
import { needSoundData } from '@/services/dataBuild/checkData';
import { APP_DATA_FOLDER } from '@/services/dataBuild/write/output';

// Refuses data that is not fit for walkers. Then runs the Expo command given, if any.
runCommand(async () => {
  const { isSample, estimatedCount, hasTerrain, hasBaseMap } = needSoundData(APP_DATA_FOLDER);
  const faults = [
    isSample && 'is the sample island',
    !isSample && estimatedCount > 0 && `has ${estimatedCount} estimated boundaries`,
    !hasTerrain && 'has no terrain',
    !hasBaseMap && 'has no base map',
  ].filter(Boolean);
  if (faults.length > 0 && process.env.EAS_BUILD_PROFILE !== 'development') {
    throw new BuildError(
      `The data in ${APP_DATA_FOLDER} ${faults.join(' and ')}, so it cannot be released. See docs/release-data.md.`,
    );
  }
  const args = process.argv.slice(2);
  if (args.length > 0) runExpo(args);
});
