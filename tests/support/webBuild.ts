import { execFileSync } from 'node:child_process';

/** Exports the app for the web with the data in a folder inside the project. */
export function exportWeb(dataFolder, outFolder) {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outFolder], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      TOWNLAND_DATA: dataFolder,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  return outFolder;
}
