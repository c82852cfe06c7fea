import { BuildError } from '@/services/dataBuild/BuildError';
import type { Logainm } from '@/services/dataBuild/read/logainm/api';
import { type LogainmPlace, mainNameOf, namesOf } from '@/services/dataBuild/read/logainm/place';
import type { Log } from '@/services/dataBuild/report';
import type { Area } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { spellingsOf } from '@/services/dataBuild/shape/official/likeness';
import type { Level } from '@/utils/data/townland';
import { groupBy } from '@/utils/general/groups';
import { toVertex } from '@/utils/geometry/outline';
import { fold } from '@/utils/search/fold';

const KINDS: [Level, string][] = [
  ['townland', 'BF'],
  ['civil_parish', 'PAR'],
  ['barony', 'BAR'],
];
/** Logainm's point for a place may lie this far outside its outline. */
const ASTRAY_M = 300;

interface Found {
  /** Logainm's record of each area that has one. */
  places: Map<Area, LogainmPlace>;
  /** Every place that was read. */
  all: LogainmPlace[];
}

/** Finds areas in Logainm by their ids, and then by name, county and position. */
export async function findPlaces(logainm: Logainm, areas: Area[], log: Log): Promise<Found> {
  const ofLevel = (level: Level): Area[] => areas.filter((area) => area.level === level);
  const places = await findCounties(logainm, ofLevel('county'));
  const counties = [...places];
  const lists: { areas: Area[]; listed: LogainmPlace[] }[] = [];
  for (const [county, { id }] of counties) {
    log(`Reading Logainm: ${county.nameEn}`);
    const inCounty = areas.filter(({ countyIds }) => countyIds.includes(county.id));
    for (const [level, CategoryID] of KINDS) {
      const listed = await logainm.list({ PlaceID: String(id), CategoryID });
      lists.push({ areas: inCounty.filter((area) => area.level === level), listed });
    }
  }
  const listed = lists.flatMap((list) => list.listed);
  checkOptionalFields(listed);

  log('Looking up Logainm ids that its lists lack');
  for (const area of areas) {
    const place = area.logainmId && !places.has(area) && (await logainm.find(area.logainmId));
    if (place) places.set(area, place);
  }

  const taken = new Set([...places].map(([{ level }, { id }]) => `${level} ${id}`));
  for (const list of lists) {
    const lacking = list.areas.filter((area) => !places.has(area));
    for (const [area, { id }] of pairByNameAndPosition(lacking, list.listed)) {
      const place = await logainm.find(String(id));
      if (place && !taken.has(`${area.level} ${place.id}`)) places.set(area, place);
    }
  }

  // A province has no county, and is known as what counties are included in.
  const parents = counties.flatMap(([, { includedIn }]) => includedIn);
  for (const province of ofLevel('province').filter((area) => !places.has(area))) {
    const parent = parents.find(({ nameEN }) => fold(nameEN ?? '') === fold(province.nameEn));
    const place = parent && (await logainm.find(String(parent.id)));
    if (place) places.set(province, place);
  }
  return { places, all: [...listed, ...places.values()] };
}

async function findCounties(logainm: Logainm, counties: Area[]): Promise<Map<Area, LogainmPlace>> {
  const listed = (await logainm.list({ CategoryID: 'CON' })).filter((each) => !each.replacementID);
  return new Map(
    counties.map((county) => {
      const ours = spellingsOf(county);
      const place = listed.find((each) => spellingsOf(namesOf(each)).some((s) => ours.includes(s)));
      if (!place) throw new BuildError(`its list of counties lacks ${county.nameEn}.`);
      return [county, place];
    }),
  );
}

/** Any one place may lack these, so only their absence from all shows that a field has changed. */
function checkOptionalFields(places: LogainmPlace[]): void {
  if (places.length === 0) throw new BuildError('it lists no places in any county.');
  if (!places.some((place) => mainNameOf(place, 'ga'))) {
    throw new BuildError('no place has an Irish name, so the field "language" may have changed.');
  }
  if (!places.some(({ geography }) => geography?.coordinates.length)) {
    throw new BuildError('no place has a position, so the field "geography" may have changed.');
  }
}

/** Each place goes to the nearest area of its name. An area that several places go to gets none. */
function pairByNameAndPosition(areas: Area[], places: LogainmPlace[]): [Area, LogainmPlace][] {
  const bySpelling = groupBy(
    areas.flatMap((area) => spellingsOf(area).map((spelling) => ({ spelling, area }))),
    ({ spelling }) => spelling,
  );
  const pairs = places.flatMap((place): [Area, LogainmPlace][] => {
    const namesakes = spellingsOf(namesOf(place)).flatMap((name) => bySpelling.get(name) ?? []);
    const index = indexAreas([...new Set(namesakes.map(({ area }) => area))]);
    const area = place.geography?.coordinates
      .map(({ latitude: lat, longitude: lon }) =>
        index.atOrNearest(toVertex({ lat, lon }), ASTRAY_M),
      )
      .find(Boolean);
    return area ? [[area, place]] : [];
  });
  return [...groupBy(pairs, ([area]) => area).values()]
    .filter(
      (own) => new Set(own.map(([, { id, replacementID }]) => replacementID ?? id)).size === 1,
    )
    .map(([pair]) => pair);
}
