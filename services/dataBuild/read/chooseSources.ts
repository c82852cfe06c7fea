import { existsSync } from 'node:fs';
import path from 'node:path';

import { openShapefile } from '@/services/dataBuild/read/features/shapefile';
import { addressUnder } from '@/services/dataBuild/read/network/address';
import { cacheFolder } from '@/services/dataBuild/read/network/cache';
import { downloadFile } from '@/services/dataBuild/read/network/download';
import { LEVEL_FILES } from '@/services/dataBuild/read/osm/levels';
import type { Log } from '@/services/dataBuild/report';

export const SAMPLE = 'sample';
const LOCAL_FOLDER = '../shared/data/island';
const PUBLISHER_URL = 'https://www.townlands.ie/static/downloads';

/** A source folder, or SAMPLE. */
export async function chooseSources(asked: string | undefined, log: Log): Promise<string> {
  const named = asked || process.env.TOWNLAND_SOURCES;
  if (named) return named;
  if (existsSync(LOCAL_FOLDER)) return LOCAL_FOLDER;
  await downloadBoundaries(downloadFolder(), log);
  return downloadFolder();
}

/** The source folder that downloads fill. */
export function downloadFolder(): string {
  return path.join(cacheFolder(), 'townlands.ie');
}

async function downloadBoundaries(folder: string, log: Log): Promise<void> {
  const baseUrl = process.env.TOWNLAND_DOWNLOAD_URL || PUBLISHER_URL;
  for (const name of Object.values(LEVEL_FILES)) {
    const url = addressUnder(baseUrl, `/${name}`);
    const check = (downloaded: string): unknown => openShapefile(downloaded, url);
    await downloadFile({ url, file: path.join(folder, name), check, log });
  }
}
