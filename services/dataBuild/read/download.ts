import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { BuildError } from '@/services/dataBuild/BuildError';
import { LEVEL_FILES } from '@/services/dataBuild/read/osmLevels';
import { openZippedShapefile } from '@/services/dataBuild/read/zippedShapefile';
import type { Log } from '@/services/dataBuild/report';
import { messageOf } from '@/utils/general/errors';

export class DownloadError extends BuildError {}

/** Fetches the zips that `folder` lacks. A file gets its name only once it has proved whole. */
export async function downloadOsmLevels(baseUrl: string, folder: string, log: Log): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const name of Object.values(LEVEL_FILES)) {
    const file = path.join(folder, name);
    if (existsSync(file)) continue;
    const url = `${baseUrl.replace(/\/$/, '')}/${name}`;
    const partial = `${file}.part`;
    log(`Downloading ${url}`);
    try {
      // Node's fetch gives up by itself after five minutes with no data.
      const response = await fetch(url);
      if (!response.ok || !response.body) {
        throw new BuildError(
          `${url}: the server answered ${response.status} ${response.statusText}`,
        );
      }
      await pipeline(response.body, createWriteStream(partial));
      openZippedShapefile(partial, url);
      await rename(partial, file);
    } catch (error) {
      await rm(partial, { force: true });
      const cause = messageOf((error as Error).cause ?? error);
      throw new DownloadError(
        error instanceof BuildError ? error.message : `${url}: the download failed (${cause})`,
      );
    }
  }
}
