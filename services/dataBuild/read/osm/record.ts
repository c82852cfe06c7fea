import { type Fields, logainmIdOf, textOf } from '@/services/dataBuild/read/features/fields';
import { type AreaFacts, DEFAULT_ACCURACY_M } from '@/services/dataBuild/shape/area';
import type { Level } from '@/utils/data/townland';

/** A fada or an Irish article, which no anglicised name has. */
export const PLAINLY_IRISH = /[áéíóúÁÉÍÓÚ]|^(An|Na) | (an|na) [a-z]*[A-Z]/;
/** Dublin's divisions are mapped with their kind and a census year, as in "Swords ED 1901". */
const DIVISION_SUFFIX = / ED( \(?\d{4}\)?)?$/;

/** One row of a townlands.ie shapefile, or null when it lacks an id or a name. */
export function readOsmRecord(fields: Fields, level: Level): AreaFacts | null {
  const id = osmIdOf(fields.OSM_ID);
  const nameTag = textOf(fields.NAME_TAG ?? fields.NAME);
  const english = textOf(fields.NAME_EN) ?? nameTag ?? textOf(fields.NAME_GA);
  if (!id || !english) return null;

  // In the Gaeltacht the main name is Irish, and it is not always repeated as the Irish name.
  const isTagIrish = nameTag !== null && nameTag !== english && PLAINLY_IRISH.test(nameTag);
  const nameEn = level === 'county' ? english.replace(/^County /, '') : english;
  const nameGa = textOf(fields.NAME_GA) ?? (isTagIrish ? nameTag : null);
  const otherNames = [nameTag, ...listOf(fields.ALT_NAME, ';'), ...listOf(fields.ALT_NAME_G, ';')];

  return {
    id,
    level,
    nameEn,
    nameGa,
    otherNames: otherNames.filter((name): name is string => !!name && name !== nameEn),
    logainmId: logainmIdOf(fields.LOGAINM_RE),
    areaHa: (Number(fields.AREA) || 0) / 10_000,
    accuracyM: Number(fields.ACCURACY_M) || DEFAULT_ACCURACY_M,
    parishId: osmIdOf(fields.CP_OSM_ID),
    baronyId: osmIdOf(fields.BAR_OSM_ID),
    electoralDivision: textOf(fields.ED_NAME)?.replace(DIVISION_SUFFIX, '') ?? null,
    countyIds: listOf(fields.CO_OSM_ID ?? fields.CO_OSM_IDS, ',').flatMap((v) => osmIdOf(v) ?? []),
  };
}

/** Relations have negative ids in the export, and ways positive ones. */
function osmIdOf(value: unknown): string | null {
  const id = Number(textOf(value));
  if (!Number.isInteger(id) || id === 0) return null;
  return id < 0 ? `r${-id}` : `w${id}`;
}

function listOf(value: unknown, separator: string): (string | null)[] {
  return (textOf(value) ?? '').split(separator).map(textOf);
}
