import { buildData } from '@/services/dataBuild/buildData';
import { haveSameFiles, inputKeyOf } from '@/services/dataBuild/inputKey';
import { chooseSources, SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { DownloadError } from '@/services/dataBuild/read/download';
import type { Log } from '@/services/dataBuild/report';
import { readManifest } from '@/services/dataBuild/write/output';

/**
 * Builds the data when it is missing or out of date, from the base source alone. A failed download
 * does not stop the app.
 */
export async function ensureData(out: string, log: Log): Promise<void> {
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
  const inputKey = inputKeyOf(sources);
  if (existing?.inputKey === inputKey) return;
  if (existing && existing.sources.length > 1) {
    const remedy = 'To make it again, see docs/release-data.md.';
    if (haveSameFiles(existing.inputKey, inputKey)) {
      return log(`Keeping the data with official sources, which older code built. ${remedy}`);
    }
    log(`The base source has changed, so the data loses its official sources. ${remedy}`);
  }
  await buildData({ sources, out, log });
}
