import { mkdirSync } from 'node:fs';
import path from 'node:path';

import AdmZip from 'adm-zip';

import { LEVEL_FILES } from '@/services/dataBuild/read/osm/levels';
import type { ByLevel } from '@/services/dataBuild/shape/area';
import { LEVELS } from '@/utils/data/townland';
import { boxOf, type Outline, signedArea, type Vertex } from '@/utils/geometry/outline';

export interface ShapefileRow {
  fields: Record<string, string | number | null>;
  /** In the file's own coordinates. */
  outline: Outline;
}

const POLYGON = 5;
const HEADER_BYTES = 100;

/** Writes the five zips as townlands.ie lays them out. */
export function writeLevelZips(folder: string, levels: ByLevel<ShapefileRow>): void {
  mkdirSync(folder, { recursive: true });
  for (const level of LEVELS)
    zipShapefile(levels[level]).writeZip(path.join(folder, LEVEL_FILES[level]));
}

/** A .shp and a UTF-8 .dbf, which is all that the build reads. */
export function zipShapefile(rows: ShapefileRow[]): AdmZip {
  const zip = new AdmZip();
  zip.addFile('areas.shp', shpOf(rows.map(({ outline }) => outline)));
  zip.addFile('areas.dbf', dbfOf(rows.map(({ fields }) => fields)));
  return zip;
}

function shpOf(outlines: Outline[]): Buffer {
  const records = outlines.map((outline, i) => recordOf(outline, i + 1));
  const file = Buffer.concat([Buffer.alloc(HEADER_BYTES), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28);
  file.writeInt32LE(POLYGON, 32);
  return file;
}

function recordOf(outline: Outline, number: number): Buffer {
  // Outer rings run clockwise and holes anticlockwise.
  const rings = outline.flatMap((part) =>
    part.map((ring, i) => (signedArea(ring) < 0 === (i === 0) ? ring : [...ring].reverse())),
  );
  const vertices: Vertex[] = rings.flat();
  const record = Buffer.alloc(52 + 4 * rings.length + 16 * vertices.length);
  let at = record.writeInt32BE(number, 0);
  at = record.writeInt32BE((record.length - 8) / 2, at);
  at = record.writeInt32LE(POLYGON, at);
  for (const bound of Object.values(boxOf(vertices))) at = record.writeDoubleLE(bound, at);
  at = record.writeInt32LE(rings.length, at);
  at = record.writeInt32LE(vertices.length, at);
  let start = 0;
  for (const ring of rings) {
    at = record.writeInt32LE(start, at);
    start += ring.length;
  }
  for (const [x, y] of vertices) at = record.writeDoubleLE(y, record.writeDoubleLE(x, at));
  return record;
}

function dbfOf(rows: ShapefileRow['fields'][]): Buffer {
  const names = [...new Set(rows.flatMap(Object.keys))];
  const cells = rows.map((row) => names.map((name) => Buffer.from(String(row[name] ?? ''))));
  const widths = names.map((_, i) => cells.reduce((most, row) => Math.max(most, row[i].length), 1));
  const headerBytes = 32 * (names.length + 1) + 1;
  const rowBytes = widths.reduce((sum, width) => sum + width, 1);

  const file = Buffer.alloc(headerBytes + rows.length * rowBytes).fill(' ', headerBytes);
  file[0] = 3;
  file.writeUInt32LE(rows.length, 4);
  file.writeUInt16LE(headerBytes, 8);
  file.writeUInt16LE(rowBytes, 10);
  names.forEach((name, i) => {
    file.write(name, 32 * (i + 1), 10);
    file.write('C', 32 * (i + 1) + 11);
    file[32 * (i + 1) + 16] = widths[i];
  });
  file[headerBytes - 1] = 0x0d;
  cells.forEach((row, r) => {
    let at = headerBytes + r * rowBytes + 1;
    row.forEach((cell, i) => {
      cell.copy(file, at);
      at += widths[i];
    });
  });
  return file;
}
