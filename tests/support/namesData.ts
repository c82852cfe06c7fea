import { writeDatabase } from '@/services/dataBuild/write/writeDatabase';
import { DATA_FORMAT } from '@/utils/data/dataVersion';
import { toShape } from '@/utils/geometry/outline';

/** Invented places, as level, name, parish and counties. Each one's id is its name and its row. */
const PLACES = [
  ['county', 'Offaly'],
  ['county', 'Clare'],
  ['county', 'Galway'],
  ['civil_parish', 'Kilgort', null, 'Offaly', 'Galway'],
  ['civil_parish', 'Saint Finan’s', null, 'Clare'],
  ['townland', 'Gortaleen', 'Kilgort', 'Offaly'],
  ['townland', 'Gortaleen', 'Saint Finan’s', 'Clare'],
  ['townland', 'Gortaleen', 'Kilgort', 'Galway'],
  ['townland', 'Gortaleen', 'Saint Finan’s', 'Clare'],
  ['townland', 'Gortaleen Upper', 'Kilgort', 'Galway'],
  ['townland', 'Upper Gortaleen North', 'Kilgort', 'Galway'],
  ['townland', 'Gortalleen', 'Kilgort', 'Offaly'],
  ['townland', 'Mountfinan', 'Kilgort', 'Offaly'],
  ['townland', 'St. Finan’s Well', 'Saint Finan’s', 'Clare'],
  ['townland', 'Knockaderry', 'Kilgort', 'Galway'],
];
const LANDMARKS = [
  ['settlement', 'village', 'Gortaleen', 'Gort an Lín', 'Knockaderry'],
  ['summit', 'peak', 'Derry Mountain', null, 'Mountfinan'],
  ['summit', 'peak', 'Sea Stack', null, null],
];

/** Writes a database of namesakes, villages and summits, each area a small square. */
export function writeNamesData(file) {
  const idOf = (name) => (name ? `${name} ${PLACES.findIndex((row) => row[1] === name)}` : null);
  const areas = PLACES.map(([level, nameEn, parish, ...counties], i) => {
    const [x, y] = [-800_000 + 1000 * i, 5_300_000];
    const square = [
      [x, y],
      [x, y + 900],
      [x + 900, y + 900],
      [x + 900, y],
      [x, y],
    ];
    return {
      ...toShape([[square]]),
      ...{ id: `${nameEn} ${i}`, level, nameEn, nameGa: null, otherNames: [], areaHa: 60 },
      ...{ parishId: idOf(parish), countyIds: counties.map(idOf), countyId: idOf(counties[0]) },
      ...{ jurisdiction: 'IE', accuracyM: 20, logainmId: null, electoralDivision: null },
      inside: [x + 450, y + 450],
    };
  });
  const landmarks = LANDMARKS.map(([kind, size, nameEn, nameGa, townland]) => ({
    ...{ kind, class: size, nameEn, nameGa, townlandId: idOf(townland) },
    ...{ x: -785_900, y: 5_300_100, heightM: null },
  }));
  const nothing = { neighbours: [], presets: [], meanings: new Map(), terrain: [], lakes: [] };
  const version = {
    format: DATA_FORMAT,
    version: 'names',
    builtAt: '',
    isSample: true,
    sources: [],
  };
  writeDatabase(file, { ...nothing, areas, landmarks }, version);
}
