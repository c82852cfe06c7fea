import { existsSync } from 'node:fs';

import { faultOf, needSoundData } from '@/services/dataBuild/checkData';
import { haveSameFiles, inputKeyOf } from '@/services/dataBuild/inputKey';
import { buildApart } from '@/services/dataBuild/process/buildApart';
import { chooseSources, SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { DownloadError } from '@/services/dataBuild/read/network/download';
import type { Log } from '@/services/dataBuild/report';
import { readManifest } from '@/services/dataBuild/write/output';
import type { DataManifest } from '@/utils/data/dataVersion';

/**
 * Builds the data when it is missing, unsound or out of date. A failed download does not stop the app,
 * and data that this could not make again is never replaced.
 */
export async function ensureData(out: string, log: Log): Promise<void> {
  const existing = readManifest(out);
  const irreplaceable = existing && irreplaceablePartOf(existing);
  if (irreplaceable) needSoundData(out);
  const sound = existing && (irreplaceable || !faultOf(out, existing)) ? existing : null;

  let sources = SAMPLE;
  try {
    sources = await chooseSources(undefined, log);
  } catch (error) {
    if (!(error instanceof DownloadError)) throw error;
    log(error.message);
    if (sound && !sound.isSample) return log('Keeping the last good data.');
    log('Using the sample island. Run `npm run data` when you have a connection.');
  }

  const baseMap = (sources !== SAMPLE && existing?.baseMapFile) || null;
  const inputKey = inputKeyOf(sources, baseMap);
  if (sound?.inputKey === inputKey) return;
  if (sound && irreplaceable) {
    const changed = haveSameFiles(sound.inputKey, inputKey) ? "the build's code" : 'the source';
    return log(
      `Keeping the data with ${irreplaceable}, though ${changed} has changed. \`npm run data\` replaces it (see docs/release-data.md), and TOWNLAND_DATA=assets/generated.other builds beside it.`,
    );
  }
  await buildApart({ sources, out, baseMap: baseMap ?? undefined });
}

function irreplaceablePartOf({
  hasOfficialSources,
  sources,
  baseMapFile,
}: DataManifest): string | null {
  // In the first format, every source but one was official.
  if (hasOfficialSources ?? sources.length > 1) return 'official sources';
  return baseMapFile && !existsSync(baseMapFile) ? 'a base map whose file has gone' : null;
}
