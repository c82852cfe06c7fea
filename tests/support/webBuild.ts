import { execFileSync } from 'node:child_process';

/** Runs `npm run build:web` with the data in a folder inside the project. */
export function exportWeb(dataFolder, outFolder) {
  execFileSync(
    process.execPath,
    ['--import', 'tsx', 'services/cli/buildWeb.ts', '--output-dir', outFolder],
    { env: { ...process.env, NODE_ENV: 'production', TOWNLAND_DATA: dataFolder } },
  );
  return outFolder;
}
