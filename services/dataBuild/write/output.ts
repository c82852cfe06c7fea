import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { BuildError } from '@/services/dataBuild/BuildError';
import { DATA_FILES, type DataManifest } from '@/utils/data/dataVersion';

/** metro.config.js bundles from the same place. */
export const APP_DATA_FOLDER = process.env.TOWNLAND_DATA ?? 'assets/generated';

export function readManifest(folder: string): DataManifest | null {
  const isWhole = Object.values(DATA_FILES).every((name) => existsSync(path.join(folder, name)));
  return isWhole ? JSON.parse(readFileSync(path.join(folder, DATA_FILES.manifest), 'utf8')) : null;
}

export function needManifest(folder: string): DataManifest {
  const manifest = readManifest(folder);
  if (!manifest) throw new BuildError(`${folder} holds no built data. Run \`npm run data\` first.`);
  return manifest;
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

  const [fresh, old] = [`${target}.new`, `${target}.old`].map((name) => `${name}-${process.pid}`);
  await mkdir(fresh, { recursive: true });
  try {
    const result = await fill(fresh);
    if (existsSync(target)) await rename(target, old);
    await rename(fresh, target);
    await rm(old, { recursive: true, force: true });
    return result;
  } finally {
    await rm(fresh, { recursive: true, force: true });
  }
}
