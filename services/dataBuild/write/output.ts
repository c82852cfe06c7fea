import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';

import { BuildError } from '@/services/dataBuild/BuildError';
import { withTemporaryPath } from '@/services/dataBuild/temporary';
import { DATA_FILES, type DataManifest } from '@/utils/data/dataVersion';

/** metro.config.js bundles from the same place. */
export const APP_DATA_FOLDER = process.env.TOWNLAND_DATA ?? 'assets/generated';

/** Null when there is none, or it is not JSON. */
export function readManifest(folder: string): DataManifest | null {
  const file = path.join(folder, DATA_FILES.manifest);
  try {
    return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** Has `fill` write into a folder beside `out`, which takes its place only when complete. */
export async function replaceFolder<T>(
  out: string,
  fill: (folder: string) => Promise<T>,
): Promise<T> {
  const target = path.resolve(out);
  const ours: string[] = Object.values(DATA_FILES);
  const stranger =
    existsSync(target) &&
    readdirSync(target).find((name) => !ours.includes(name) && name !== '.DS_Store');
  if (stranger) {
    throw new BuildError(
      `${out} holds other files, such as ${stranger}. Name a new or empty folder.`,
    );
  }

  return withTemporaryPath(target, async (fresh) => {
    mkdirSync(fresh);
    const result = await fill(fresh);
    await withTemporaryPath(target, async (old) => {
      // With no pause between them, in which Ctrl-C could leave neither.
      if (existsSync(target)) renameSync(target, old);
      renameSync(fresh, target);
    });
    return result;
  });
}
