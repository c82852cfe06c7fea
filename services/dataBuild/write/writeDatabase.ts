import { glossaryTablesOf } from '@/services/dataBuild/enrich/glossary/glossaryTables';
import { glossOf } from '@/services/dataBuild/enrich/glossary/glossOf';
import { searchTablesOf } from '@/services/dataBuild/enrich/search/searchTables';
import type { Area } from '@/services/dataBuild/shape/area';
import type { Contents } from '@/services/dataBuild/write/contents';
import { SCHEMA } from '@/services/dataBuild/write/schema';
import { writeTables } from '@/services/dataBuild/write/writeTables';
import type { DataVersion } from '@/utils/data/dataVersion';
import { LEVELS } from '@/utils/data/townland';
import { cellsOf } from '@/utils/geometry/areaCells';
import { boxOf } from '@/utils/geometry/outline';

export function writeDatabase(file: string, contents: Contents, dataVersion: DataVersion): void {
  const areas = inKeyOrder(contents.areas);
  const keys = new Map<string | null, number>(areas.map(({ id }, i) => [id, i + 1]));
  const keyOf = (id: string | null): number | null => keys.get(id) ?? null;

  const areaRows = areas.map((area, i) => ({
    ...area,
    key: i + 1,
    parishKey: keyOf(area.parishId),
    baronyKey: keyOf(area.baronyId),
    countyKey: keyOf(area.countyId),
    countyKeys: area.countyIds.flatMap((id) => keyOf(id) ?? []),
    provinceKey: keyOf(area.provinceId),
    insideX: area.inside[0],
    insideY: area.inside[1],
  }));
  const landmarkRows = contents.landmarks.map((landmark, i) => ({
    ...landmark,
    key: i + 1,
    townlandKey: keyOf(landmark.townlandId),
  }));

  const tables = {
    Area: areaRows,
    AreaCell: areas
      .filter(({ level }) => level === 'townland')
      .flatMap((area) => cellsOf(area).map((cell) => ({ cell, areaKey: keyOf(area.id) }))),
    AreaCounty: areas
      .filter(({ level }) => level === 'civil_parish' || level === 'barony')
      .flatMap(({ id, countyIds }) =>
        countyIds.map((countyId) => ({ areaKey: keyOf(id), countyKey: keyOf(countyId) })),
      ),
    Neighbour: contents.neighbours.flatMap(({ ids: [a, b], sharedBoundaryM }) =>
      [
        [a, b],
        [b, a],
      ].map(([from, to]) => ({
        areaKey: keyOf(from),
        neighbourKey: keyOf(to),
        sharedBoundaryM: Math.round(sharedBoundaryM),
      })),
    ),
    ...glossaryTablesOf(
      areas.map(({ nameGa }) => glossOf(nameGa ?? '')),
      contents.meanings,
    ),
    ...searchTablesOf(areaRows, landmarkRows),
    Preset: contents.presets.map((preset) => ({ ...preset, countyKey: keyOf(preset.countyId) })),
    Terrain: contents.terrain,
    Lake: contents.lakes.map((lake, i) => ({ ...lake, key: i + 1 })),
    LakeCell: contents.lakes.flatMap((lake, i) =>
      cellsOf(lake).map((cell) => ({ cell, lakeKey: i + 1 })),
    ),
    Landmark: landmarkRows,
    DataVersion: [
      {
        ...dataVersion,
        isSample: Number(dataVersion.isSample),
        sources: JSON.stringify(dataVersion.sources),
      },
    ],
  };
  writeTables(file, SCHEMA, tables);
}

/** The highest level first, then by place, so that nearby townlands share database pages. */
function inKeyOrder(areas: Area[]): Area[] {
  return areas
    .map((area) => ({ area, cell: cellsOf(boxOf([area.inside]))[0] }))
    .sort((a, b) => LEVELS.indexOf(b.area.level) - LEVELS.indexOf(a.area.level) || a.cell - b.cell)
    .map(({ area }) => area);
}
