import type { Database } from '@/services/database/Database';
import type { Hit } from '@/services/townlands/searchIndex';
import { UNITS_PER_DEG } from '@/utils/geometry/outline';
import type { FoundArea, Likeness } from '@/utils/search/results';

type Row = Omit<FoundArea, 'parish' | 'counties' | 'landmark' | 'likeness' | 'isElsewhere'> & {
  parish: string | null;
  counties: string;
  landmark: string | null;
};

const namesOf = (table: string): string => `'nameEn', ${table}.nameEn, 'nameGa', ${table}.nameGa`;

const SELECT_ROWS = `
  SELECT a.id, a.level, a.nameEn, a.nameGa, a.areaHa,
    coalesce(mark.y, a.insideY) * 1.0 / ${UNITS_PER_DEG} AS lat,
    coalesce(mark.x, a.insideX) * 1.0 / ${UNITS_PER_DEG} AS lon,
    (SELECT json_object(${namesOf('parish')}) FROM Area parish WHERE key = a.parishKey) AS parish,
    (SELECT json_group_array(json_object(${namesOf('county')})) FROM Area county
      WHERE key IN (SELECT countyKey FROM AreaCounty WHERE areaKey = a.key UNION ALL SELECT a.countyKey)
    ) AS counties,
    iif(mark.key, json_object('class', mark.class, ${namesOf('mark')}), NULL) AS landmark
  FROM json_each(?) hit CROSS JOIN Area a ON a.key = hit.value ->> 0
  LEFT JOIN Landmark mark ON mark.key = hit.value ->> 1
  ORDER BY hit.key`;

export async function readFoundAreas(
  db: Database,
  hits: Hit[],
  likeness: Likeness,
  isElsewhere: boolean,
): Promise<FoundArea[]> {
  if (hits.length === 0) return [];
  const keys = hits.map(({ areaKey, landmarkKey }) => [areaKey, landmarkKey]);
  const rows = await db.getAllAsync<Row>(SELECT_ROWS, [JSON.stringify(keys)]);
  return rows.map((row) => ({
    ...row,
    parish: row.parish && JSON.parse(row.parish),
    counties: JSON.parse(row.counties),
    landmark: row.landmark && JSON.parse(row.landmark),
    likeness,
    isElsewhere,
  }));
}
