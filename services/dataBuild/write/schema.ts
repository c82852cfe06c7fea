import { SEARCH_SCHEMA } from '@/services/dataBuild/enrich/search/searchTables';

/** The bundled database. docs/data.md describes each table. */
export const SCHEMA = `
CREATE TABLE Area (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  level TEXT NOT NULL,
  nameEn TEXT NOT NULL,
  nameGa TEXT,
  parishKey INTEGER,
  baronyKey INTEGER,
  countyKey INTEGER,
  provinceKey INTEGER,
  electoralDivision TEXT,
  jurisdiction TEXT NOT NULL,
  areaHa REAL NOT NULL,
  accuracyM INTEGER NOT NULL,
  logainmId TEXT,
  minX INTEGER NOT NULL,
  minY INTEGER NOT NULL,
  maxX INTEGER NOT NULL,
  maxY INTEGER NOT NULL,
  insideX REAL NOT NULL,
  insideY REAL NOT NULL,
  geometry TEXT NOT NULL
);
CREATE INDEX HigherArea ON Area (level, minX, maxX, minY, maxY) WHERE level <> 'townland';
CREATE TABLE AreaCell (
  cell INTEGER,
  areaKey INTEGER,
  PRIMARY KEY (cell, areaKey)
) WITHOUT ROWID;
CREATE TABLE AreaCounty (
  areaKey INTEGER,
  countyKey INTEGER,
  PRIMARY KEY (areaKey, countyKey)
) WITHOUT ROWID;
CREATE TABLE Neighbour (
  areaKey INTEGER,
  neighbourKey INTEGER,
  sharedBoundaryM INTEGER NOT NULL,
  PRIMARY KEY (areaKey, neighbourKey)
) WITHOUT ROWID;
CREATE TABLE GlossaryWord (
  key INTEGER PRIMARY KEY,
  elementGa TEXT NOT NULL,
  meaningEn TEXT,
  meaningGa TEXT,
  CHECK ((meaningEn IS NULL) = (meaningGa IS NULL))
);
CREATE TABLE GlossaryItem (
  areaKey INTEGER,
  position INTEGER,
  wordKey INTEGER NOT NULL,
  PRIMARY KEY (areaKey, position)
) WITHOUT ROWID;
${SEARCH_SCHEMA}
CREATE TABLE Preset (
  countyKey INTEGER PRIMARY KEY,
  labelEn TEXT NOT NULL,
  labelGa TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL
);
CREATE TABLE Terrain (
  piece INTEGER PRIMARY KEY,
  heights TEXT NOT NULL
);
CREATE TABLE Lake (
  key INTEGER PRIMARY KEY,
  minX INTEGER NOT NULL,
  minY INTEGER NOT NULL,
  maxX INTEGER NOT NULL,
  maxY INTEGER NOT NULL,
  geometry TEXT NOT NULL
);
CREATE TABLE LakeCell (
  cell INTEGER,
  lakeKey INTEGER,
  PRIMARY KEY (cell, lakeKey)
) WITHOUT ROWID;
CREATE TABLE Landmark (
  key INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  class TEXT NOT NULL,
  nameEn TEXT NOT NULL,
  nameGa TEXT,
  x INTEGER NOT NULL,
  y INTEGER NOT NULL,
  heightM INTEGER,
  townlandKey INTEGER
);
CREATE INDEX LandmarkPlace ON Landmark (y, x);
CREATE TABLE DataVersion (
  format INTEGER NOT NULL,
  version TEXT NOT NULL,
  builtAt TEXT NOT NULL,
  isSample INTEGER NOT NULL,
  sources TEXT NOT NULL
);
`;
