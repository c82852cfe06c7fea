import { existsSync, readFileSync, statSync } from 'node:fs';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { createPlaceTracker } from '@/services/location/placeTracker';
import { cacheSurroundings } from '@/services/location/surroundingsCache';
import { readPresets } from '@/services/townlands/areas';
import { createTownlands } from '@/services/townlands/townlands';
import { DATA_FILES } from '@/utils/data/dataVersion';
import { courseBetween, courseToLines } from '@/utils/geometry/nearest';
import { ringsOf } from '@/utils/geometry/outline';

import { ask, command } from '../support/commands';
import { describeInTheField } from '../support/inTheField';
import { looseSpellings } from '../support/looseSpellings';
import { NOISES } from '../support/noise';
import { readRoute } from '../support/route';

const SHARED = '../shared';
const hasShared = existsSync(`${SHARED}/cases`);
if (!hasShared)
  process.stderr.write(`Skipped: the tests on reference data, because there is no ${SHARED}\n`);

const folderOf = (set) => `build/test/${set}`;

/** The cases whose answers are not right, each with its answer. */
async function wrongAnswers(set, file, isRight) {
  const cases = readFileSync(`${SHARED}/cases/${file}.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const answers = await ask(folderOf(set), cases);
  expect(answers).toHaveLength(cases.length);
  return cases.map((each, i) => [each, answers[i]]).filter((pair) => !isRight(...pair));
}

(hasShared ? describe : describe.skip)('on the reference data', () => {
  beforeAll(async () => {
    for (const set of ['island', 'wicklow']) {
      const env = { TOWNLAND_SOURCES: `${SHARED}/data/${set}`, TOWNLAND_DATA: folderOf(set) };
      const { code, stderr } = await command('withData', ['--version'], { env });
      if (code !== 0) throw new Error(stderr);
    }
  }, 900_000);

  test.each(['island', 'wicklow'])('every compass case is right: %s', async (set) => {
    const isRight = (expected, { townland, facing, distanceM }) =>
      townland === expected.townland &&
      facing === expected.facing &&
      Math.abs(distanceM - expected.distanceM) <= 6;
    expect(await wrongAnswers(set, `compass-${set}`, isRight)).toEqual([]);
  });

  test('99% of view cases are right', async () => {
    const isRight = (expected, { seen, seenM }) =>
      seen === expected.seen && (seen === null || Math.abs(seenM / expected.seenM - 1) <= 0.15);
    expect((await wrongAnswers('island', 'view-island', isRight)).length).toBeLessThanOrEqual(4);
  });

  test('every beyond case is right', async () => {
    const isRight = (expected, { beyond }) =>
      beyond.length === expected.beyond.length &&
      expected.beyond.every(
        ({ townland, distanceM }, i) =>
          beyond[i].townland === townland && Math.abs(beyond[i].distanceM - distanceM) <= 10,
      );
    expect(await wrongAnswers('wicklow', 'beyond-wicklow', isRight)).toEqual([]);
  });

  test.each(['island', 'wicklow'])('every neighbour case is right: %s', async (set) => {
    const isRight = ({ must, may }, { neighbours }) =>
      must.every((id) => neighbours.includes(id)) && neighbours.every((id) => may.includes(id));
    expect(await wrongAnswers(set, `neighbours-${set}`, isRight)).toEqual([]);
  });

  test.each(['typed', 'pasted'])('every %s location is right', async (how) => {
    const isRight = (expected, answer) =>
      expected.error
        ? answer.error?.includes(expected.says ?? '')
        : courseBetween(expected, answer).distanceM <= expected.withinM;
    expect(await wrongAnswers('wicklow', `${how}-locations`, isRight)).toEqual([]);
  });

  test('every search case is right', async () => {
    expect(
      await wrongAnswers('island', 'search', ({ finds }, { ids }) => ids.includes(finds)),
    ).toEqual([]);
  });

  test('97% of loosely written names are in the first ten', async () => {
    let count = 0;
    const isRight = ({ finds }, { ids }) => ++count && ids.slice(0, 10).includes(finds);
    const wrong = await wrongAnswers('island', 'search-loose', isRight);
    expect(wrong.length / count).toBeLessThanOrEqual(0.03);
  });

  test('so are 97% of those made afresh by other rules', async () => {
    const cases = await looseSpellings(openDataFolder(folderOf('island')), 700, 12);
    const answers = await ask(
      folderOf('island'),
      cases.map(({ text }) => ({ search: text })),
    );
    const found = cases.filter(({ id }, i) => answers[i].ids.slice(0, 10).includes(id));
    expect(found.length).toBeGreaterThanOrEqual(0.97 * 700);
  });

  test('95% of Irish names have a glossary row', async () => {
    const [{ share }] = await openDataFolder(folderOf('island')).getAllAsync(
      "SELECT avg(key IN (SELECT areaKey FROM GlossaryItem)) AS share FROM Area WHERE level = 'townland' AND nameGa IS NOT NULL",
      [],
    );
    expect(share).toBeGreaterThanOrEqual(0.95);
  });

  test('the island is at most 75 MB, of which 8 MB at most is terrain', async () => {
    const sizes = Object.values(DATA_FILES).map(
      (name) => statSync(`${folderOf('island')}/${name}`).size,
    );
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(75e6);
    const [{ bytes }] = await openDataFolder(folderOf('island')).getAllAsync(
      "SELECT sum(pgsize) AS bytes FROM dbstat WHERE name = 'Terrain'",
      [],
    );
    expect(bytes).toBeLessThanOrEqual(8e6);
  });

  test('the island has every townland, each with a county, and 32 presets in their own counties', async () => {
    const db = openDataFolder(folderOf('island'));
    const counts = await db.getAllAsync(
      "SELECT count(*) AS every, count(provinceKey) AS placed FROM Area WHERE level = 'townland'",
      [],
    );
    expect(counts).toEqual([{ every: 61_119, placed: 61_119 }]);
    const presets = await readPresets(db);
    expect(presets).toHaveLength(32);
    for (const { lat, lon, countyEn } of presets) {
      expect((await createTownlands(db).loadAround(lat, lon)).locate(lat, lon).countyEn).toBe(
        countyEn,
      );
    }
  });

  test.each(Object.keys(NOISES))(
    'a replay of the hill route is steady and misses nothing, with noise %s',
    async (noise) => {
      const townlands = createTownlands(openDataFolder(folderOf('island')));
      const surroundingsAt = cacheSurroundings(townlands);
      const jitter = NOISES[noise](21);
      const [entered, shown] = [new Set(), new Set()];
      let [nowMs, crossings, changes, lastId] = [0, -1, 0, null];
      const tracker = createPlaceTracker(townlands);
      for (const point of readRoute()) {
        const townland = (await surroundingsAt(point)).locate(point.lat, point.lon);
        if (townland?.id !== lastId) crossings++;
        lastId = townland?.id;
        if (townland && courseToLines(point, ringsOf(townland)).distanceM >= 50)
          entered.add(townland.id);
        const before = tracker.latest();
        const { current } = await tracker.moveTo({
          ...jitter(point),
          accuracyM: 10,
          atMs: (nowMs += 5000),
          source: 'gps',
        });
        shown.add(current?.id);
        if (before && before.current?.id !== current?.id) changes++;
      }
      process.stderr.write(
        `Noise ${noise}: ${changes} changes for ${crossings} crossings; ${entered.size} townlands entered\n`,
      );
      expect(changes).toBeLessThanOrEqual(crossings * 1.2);
      expect([...entered].filter((id) => !shown.has(id))).toEqual([]);
    },
  );

  describeInTheField(folderOf('island'));
});
