import type { Database } from '@/services/database/Database';
import { readArea } from '@/services/townlands/areas';
import { createTownlands } from '@/services/townlands/townlands';
import { refusalStrings } from '@/utils/strings/refusals';
import { readTypedLocation } from '@/utils/typedLocation/readTypedLocation';

/** Answers one question of the `ask` command through the app's own services. */
export async function answer(db: Database, question: Record<string, unknown>): Promise<object> {
  const { lat, lon, heading, area, typed } = question;

  if (typeof typed === 'string') {
    const reading = readTypedLocation(typed);
    return 'refusal' in reading ? { error: refusalStrings.en[reading.refusal] } : reading;
  }

  if (typeof area === 'string') {
    const found = await readArea(db, area);
    if (!found) return { error: `No area has the id ${area}` };
    return {
      nameEn: found.nameEn,
      nameGa: found.nameGa,
      areaHa: found.areaHa,
      hierarchy: found.hierarchy.map(({ id }) => id),
      neighbours: found.neighbours.map(({ id }) => id),
    };
  }

  if (typeof lat === 'number' && typeof lon === 'number') {
    if (Math.abs(lat) > 90 || Math.abs(lon) > 180) return { error: 'lat or lon is out of range' };
    if (heading != null && !Number.isFinite(heading)) return { error: 'heading must be a number' };
    const around = await createTownlands(db).loadAround(lat, lon);
    const facing = typeof heading === 'number' ? around.facing(lat, lon, heading) : null;
    return {
      townland: around.locate(lat, lon)?.id ?? null,
      facing: facing?.townland.id ?? null,
      distanceM: facing && Math.round(facing.distanceM * 10) / 10,
    };
  }

  return { error: 'Give the numbers lat, lon and heading, or the text area or typed' };
}
