import { existsSync } from 'node:fs';
import path from 'node:path';

import { downloadOsmLevels } from '@/services/dataBuild/read/download';
import type { Log } from '@/services/dataBuild/report';

export const SAMPLE = 'sample';
const LOCAL_FOLDER = '../shared/data/island';
const PUBLISHER_URL = 'https://www.townlands.ie/static/downloads';

export function cacheFolder(): string {
  return process.env.TOWNLAND_CACHE || '.cache';
}

/** A folder of the five zips, or SAMPLE. */
export async function chooseSources(asked: string | undefined, log: Log): Promise<string> {
  const named = asked || process.env.TOWNLAND_SOURCES;
  if (named) return named;
  if (existsSync(LOCAL_FOLDER)) return LOCAL_FOLDER;
  const folder = path.join(cacheFolder(), 'townlands.ie');
  await downloadOsmLevels(process.env.TOWNLAND_DOWNLOAD_URL || PUBLISHER_URL, folder, log);
  return folder;
}
