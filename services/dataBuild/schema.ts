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
CREATE TABLE AreaCell (
  cell INTEGER,
  areaKey INTEGER,
  PRIMARY KEY (cell, areaKey)
) WITHOUT ROWID;
CREATE TABLE Neighbour (
  areaKey INTEGER,
  neighbourKey INTEGER,
  sharedBoundaryM INTEGER NOT NULL,
  PRIMARY KEY (areaKey, neighbourKey)
) WITHOUT ROWID;
CREATE TABLE Preset (
  countyKey INTEGER PRIMARY KEY,
  labelEn TEXT NOT NULL,
  labelGa TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL
);
CREATE TABLE DataVersion (
  version TEXT NOT NULL,
  builtAt TEXT NOT NULL,
  isSample INTEGER NOT NULL,
  sources TEXT NOT NULL
);
`;
