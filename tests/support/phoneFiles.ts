import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { openNodeDatabase } from '@/services/cli/nodeDatabase';

// Stand-ins for expo-file-system/legacy and expo-sqlite, over a real folder and real SQLite.

const DOCUMENTS = fs.mkdtempSync(path.join(tmpdir(), 'townland-phone-'));
export const SQLITE_FOLDER = path.join(DOCUMENTS, 'SQLite');
export const CACHE_FOLDER = path.join(DOCUMENTS, 'cache');

/** Call at the top of a test file. */
export function withEmptyPhone() {
  beforeEach(() => fs.mkdirSync(CACHE_FOLDER, { recursive: true }));
  afterEach(() => fs.rmSync(DOCUMENTS, { recursive: true, force: true }));
}

export const fileSystem = {
  documentDirectory: `${pathToFileURL(DOCUMENTS)}/`,
  cacheDirectory: `${pathToFileURL(CACHE_FOLDER)}/`,
  getFreeDiskStorageAsync: jest.fn(async () => 1e10),
  makeDirectoryAsync: async (uri, { intermediates }) =>
    void fs.mkdirSync(fileURLToPath(uri), { recursive: intermediates }),
  readDirectoryAsync: async (uri) => fs.readdirSync(fileURLToPath(uri)),
  copyAsync: jest.fn(async ({ from, to }) =>
    fs.copyFileSync(fileURLToPath(from), fileURLToPath(to)),
  ),
  moveAsync: async ({ from, to }) => fs.renameSync(fileURLToPath(from), fileURLToPath(to)),
  deleteAsync: async (uri, { idempotent = false } = {}) =>
    fs.rmSync(fileURLToPath(uri), { force: idempotent, recursive: true }),
  async getInfoAsync(uri, { md5 } = {}) {
    const file = fileURLToPath(uri);
    if (!fs.existsSync(file)) return { exists: false };
    return {
      exists: true,
      md5: md5 ? createHash('md5').update(fs.readFileSync(file)).digest('hex') : undefined,
    };
  },
};

export const sqlite = {
  async openDatabaseAsync(name) {
    fs.mkdirSync(SQLITE_FOLDER, { recursive: true });
    return openNodeDatabase(path.join(SQLITE_FOLDER, name), { timeout: 0 });
  },
};
