import type { Box } from '@/utils/geometry/outline';
import type { SimulatedLocation } from '@/utils/location/position';

export type Source =
  | 'sample'
  | 'townlands'
  | 'tailteBoundaries'
  | 'tailteNames'
  | 'osniBoundaries'
  | 'logainm'
  | 'terrain'
  | 'baseMap';

export interface SourceCredit {
  source: Source;
  /** The day the source was published or fetched, as YYYY-MM-DD. */
  date: string;
  /** The notice that the source's licence asks for, as given. */
  credit: string | null;
}

/** Raise this whenever the app could not read data that was built before a change. */
export const DATA_FORMAT = 2;

export interface DataVersion {
  format: number;
  version: string;
  builtAt: string;
  isSample: boolean;
  sources: SourceCredit[];
}

export const DATA_FILES = {
  database: 'townlands.db',
  manifest: 'townlands.json',
  tiles: 'tiles.mbtiles',
  boldGlyphs: 'bold.pbf',
  irishGlyphs: 'irish.pbf',
} as const;

/** What the data build says of its output. It is bundled as JSON beside the database. */
export interface DataManifest extends DataVersion {
  /** In hex, for phones. */
  databaseMd5: string;
  /** In base 64, for browsers. */
  databaseSha256: string;
  databaseBytes: number;
  tilesMd5: string;
  /** The box round all the land. */
  extent: Box;
  /** Where the app opens on the sample. Null for real data. */
  start: SimulatedLocation | null;
  /** Changes when the source files or the build's code change. */
  inputKey: string;
  estimatedCount: number;
  hasTerrain: boolean;
  hasBaseMap: boolean;
  hasOfficialSources: boolean;
  /** The file named by --base-map, which a later build must be given again. */
  baseMapFile: string | null;
}
