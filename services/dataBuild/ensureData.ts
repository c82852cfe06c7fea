import { buildData } from '@/services/dataBuild/buildData';
import { inputKeyOf } from '@/services/dataBuild/inputKey';
import { readManifest } from '@/services/dataBuild/output';
import { chooseSources, SAMPLE } from '@/services/dataBuild/sources/chooseSources';
import { DownloadError } from '@/services/dataBuild/sources/download';

/** Builds the data when it is missing or out of date. A failed download does not stop the app. */
export async function ensureData(out: string, log: (line: string) => void): Promise<void> {
  const existing = readManifest(out);
  let sources = SAMPLE;
  try {
    sources = await chooseSources(undefined, log);
  } catch (error) {
    if (!(error instanceof DownloadError)) throw error;
    log(error.message);
    if (existing && !existing.isSample) return log('Keeping the last good data.');
    log('Using the sample island. Run `npm run data` when you have a connection.');
  }
  if (existing?.inputKey !== inputKeyOf(sources)) await buildData({ sources, out, log });
}
