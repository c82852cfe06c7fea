import { seededRandom } from './random';

/** Ways in which one name is spelt differently on maps and in registers. */
const RESPELLINGS = [
  [/y(?=[a-z])/, 'i'],
  [/ee/, 'ea'],
  [/ee/, 'i'],
  [/oo/, 'u'],
  [/agh\b/, 'a'],
  [/gh/, 'h'],
  [/ough/, 'ock'],
  [/aun/, 'ane'],
  [/([lnrs])\1/, '$1'],
  [/(?<=[aeiou])([lnrt])(?=[aeiou])/, '$1$1'],
  [/^C(?=[aoulr])/, 'K'],
  [/^Kn/, 'N'],
  [/ck/, 'g'],
  [/ff/, 'v'],
  [/town\b/, 'ton'],
  [/y\b/, 'ey'],
  [/na(?=[a-z])/, 'ne'],
  [/u(?=[a-z])/, 'o'],
];
const SHORT = { Upper: 'Upr', Lower: 'Lr.', North: 'Nth', South: 'S.', East: 'E', West: 'W.' };
const QUALIFIED = /^(\S+) (Upper|Lower|North|South|East|West)$/;
const LETTERS = 'abcdefghiklmnoprstuvwy';

/** Each gives a loose way to write the townland, or nothing where it does not apply. */
const KINDS = {
  respelt({ nameEn }, pick) {
    const rule = pick(RESPELLINGS.filter(([form]) => form.test(nameEn)));
    return rule && nameEn.replace(...rule);
  },
  'respelt twice, with its county'(row, pick) {
    const once = row.nameEn.length > 8 && KINDS.respelt(row, pick);
    const twice = once && KINDS.respelt({ nameEn: once }, pick);
    return twice && `${twice}, ${row.county}`;
  },
  mistyped({ nameEn }, pick) {
    const i = pick([...nameEn].map((_, at) => at).slice(0, -1));
    const [head, tail] = [nameEn.slice(0, i), nameEn.slice(i)];
    const slips = [tail.slice(1), tail[1] + tail[0] + tail.slice(2)];
    slips.push(pick([...LETTERS]) + tail, pick([...LETTERS]) + tail.slice(1));
    return nameEn.length > 6 && head + pick(slips);
  },
  shortened: ({ nameEn }) => nameEn.replace(QUALIFIED, (_, name, word) => `${name} ${SHORT[word]}`),
  reordered: ({ nameEn }) => nameEn.replace(QUALIFIED, '$2 $1'),
  addressed: ({ nameEn, parish, barony, county }, pick) =>
    parish &&
    barony &&
    pick([
      `${nameEn}, ${parish}, ${barony}, Co. ${county}, Ireland`,
      `Townland of ${nameEn}, parish of ${parish}`,
      `${nameEn} ${parish} ${county}`,
    ]),
  'bare Irish': ({ nameGa }) =>
    nameGa
      ?.replace(/^(An|Na) [th]?(?=\p{Lu})/u, '')
      .replace(/(?<!\p{L})([BCDFGMPST])h/gu, '$1')
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase(),
};

/** Loose spellings of townlands whose names few others share, made afresh for each seed. */
export async function looseSpellings(db, count, seed) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const rows = await db.getAllAsync(
    `SELECT a.id, a.nameEn, iif(a.irishCount <= 3, a.nameGa, NULL) AS nameGa, parish.nameEn AS parish,
      barony.nameEn AS barony, county.nameEn AS county
    FROM (
      SELECT key, id, nameEn, nameGa, parishKey, baronyKey, countyKey,
        count(*) OVER (PARTITION BY nameEn) AS englishCount, count(*) OVER (PARTITION BY nameGa) AS irishCount
      FROM Area WHERE level = 'townland'
    ) a
    LEFT JOIN Area parish ON parish.key = a.parishKey LEFT JOIN Area barony ON barony.key = a.baronyKey
    JOIN Area county ON county.key = a.countyKey WHERE a.englishCount <= 3 ORDER BY a.id`,
    [],
  );
  const kinds = Object.keys(KINDS);
  const cases = [];
  // Small data may have no name of some kind.
  for (let tries = 0; cases.length < count && tries < count * 200; tries++) {
    const kind = kinds[(cases.length + Math.floor(tries / (count * 20))) % kinds.length];
    const row = pick(rows);
    const text = KINDS[kind](row, pick);
    if (text && text !== row.nameEn) cases.push({ kind, text, id: row.id });
  }
  return cases;
}
