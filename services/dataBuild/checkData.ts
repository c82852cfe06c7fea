import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { BuildError } from '@/services/dataBuild/BuildError';
import { digestOf } from '@/services/dataBuild/digest';
import { readManifest } from '@/services/dataBuild/write/output';
import { SCHEMA } from '@/services/dataBuild/write/schema';
import { DATA_FILES, DATA_FORMAT, type DataManifest } from '@/utils/data/dataVersion';

const COLUMNS = `SELECT t.name || '.' || c.name FROM sqlite_master t, pragma_table_info(t.name) c
  WHERE t.type = 'table'`;

/** The manifest of data that is whole and that this app can read. */
export function needSoundData(folder: string): DataManifest {
  const manifest = readManifest(folder);
  if (!manifest) throw new BuildError(`${folder} holds no built data. Run \`npm run data\` first.`);
  const fault = faultOf(folder, manifest);
  if (!fault) return manifest;
  throw new BuildError(
    `The data in ${folder} ${fault}. Build it again with \`npm run data\`, and with any official sources as in docs/release-data.md.`,
  );
}

/** What would stop the app from using the data, in words that follow "The data". */
export function faultOf(folder: string, manifest: DataManifest): string | null {
  const fileOf = (name: string): string => path.join(folder, name);
  // The first format had no number.
  const { format = 1, databaseMd5, tilesMd5 } = manifest;
  if (format !== DATA_FORMAT)
    return `has format ${format}, but this app reads format ${DATA_FORMAT}`;

  const missing = Object.values(DATA_FILES).find((name) => !existsSync(fileOf(name)));
  if (missing) return `lacks ${missing}`;

  const hashes = { [DATA_FILES.database]: databaseMd5, [DATA_FILES.tiles]: tilesMd5 };
  for (const [name, md5] of Object.entries(hashes)) {
    if (digestOf([readFileSync(fileOf(name))]) !== md5) return `has a changed or damaged ${name}`;
  }

  const built = columnsOf(new Sqlite(fileOf(DATA_FILES.database), { readonly: true }));
  const lacking = columnsOf(new Sqlite(':memory:').exec(SCHEMA)).find((c) => !built.includes(c));
  return lacking ? `lacks the column ${lacking}` : null;
}

function columnsOf(db: Sqlite.Database): string[] {
  try {
    return db.prepare(COLUMNS).pluck().all() as string[];
  } finally {
    db.close();
  }
}
