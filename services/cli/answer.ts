import type { Database } from '@/services/database/Database';
import { readArea } from '@/services/townlands/areas';
import { searchFor, type SearchOutcome } from '@/services/townlands/search';
import { createTownlands } from '@/services/townlands/townlands';
import { loadPanorama } from '@/services/view/loadPanorama';
import { toRadians } from '@/utils/general/numbers';
import type { LatLon } from '@/utils/geometry/outline';
import { refusalStrings } from '@/utils/strings/refusals';
import { searchStrings } from '@/utils/strings/search';
import { readTypedLocation } from '@/utils/typedLocation/readTypedLocation';
import { seenAt } from '@/utils/view/panorama';
import { columnAt } from '@/utils/view/viewpoint';

const toDecimetre = (distanceM: number): number => Math.round(distanceM * 10) / 10;

/** Answers one question of the `ask` command through the app's own services. */
export async function answer(db: Database, question: Record<string, unknown>): Promise<object> {
  const { lat, lon, heading, pitch, area, typed, search } = question;

  if (typeof search === 'string') return answerSearch(await searchFor(db, search));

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
      glossary: found.glossary.map(({ elementGa, meaningEn }) => ({ elementGa, meaningEn })),
    };
  }

  if (typeof lat === 'number' && typeof lon === 'number') {
    if (Math.abs(lat) > 90 || Math.abs(lon) > 180) return { error: 'lat or lon is out of range' };
    if (heading != null && !Number.isFinite(heading)) return { error: 'heading must be a number' };
    if (pitch != null && !(typeof pitch === 'number' && Math.abs(pitch) < 90 && heading != null)) {
      return { error: 'pitch must be a number between -90 and 90, with a heading' };
    }
    const around = await createTownlands(db).loadAround(lat, lon);
    const facing = typeof heading === 'number' ? around.facing(lat, lon, heading) : null;
    return {
      townland: around.locate(lat, lon)?.id ?? null,
      facing: facing?.townland.id ?? null,
      distanceM: facing && toDecimetre(facing.distanceM),
      beyond: (facing ? around.beyond(lat, lon, Number(heading), facing) : []).map((each) => ({
        townland: each.townland.id,
        distanceM: toDecimetre(each.distanceM),
      })),
      ...(typeof pitch === 'number' &&
        (await answerView(db, { lat, lon }, Number(heading), pitch))),
    };
  }

  return { error: 'Give the numbers lat, lon and heading, or the text area, typed or search' };
}

async function answerView(
  db: Database,
  from: LatLon,
  headingDeg: number,
  pitchDeg: number,
): Promise<object> {
  const slope = Math.tan(toRadians(pitchDeg));
  const seen = seenAt(await loadPanorama(db, from), columnAt(headingDeg), slope);
  return { seen: seen?.townland?.id ?? null, seenM: seen && Math.round(seen.distanceM) };
}

function answerSearch(outcome: SearchOutcome): object {
  switch (outcome.kind) {
    case 'names':
      return { ids: outcome.areas.map(({ id }) => id) };
    case 'point':
      return { ids: outcome.townland ? [outcome.townland.id] : [] };
    case 'refused':
      return { ids: [], error: refusalStrings.en[outcome.refusal] };
    case 'tooLong':
      return { ids: [], error: searchStrings.en.tooLong };
  }
}
