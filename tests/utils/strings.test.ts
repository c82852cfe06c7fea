import { readdirSync } from 'node:fs';

const leavesOf = (value, trail) =>
  typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, `${trail}.${key}`))
    : [
        [
          trail,
          typeof value === 'function'
            ? value({ countyEn: 'Cork', countyGa: 'Corcaigh' }, 1)
            : value,
        ],
      ];

// Types hold the keys in step. They cannot see a shorter list, or English left in the Irish table.
test.each(readdirSync('utils/strings').filter((name) => name !== 'bilingual.ts'))(
  '%s is all translated',
  (name) => {
    for (const { en, ga } of Object.values(jest.requireActual(`@/utils/strings/${name}`))) {
      const [english, irish] = [en, ga].map((table) => leavesOf(table, name));
      expect(irish.map(([trail]) => trail)).toEqual(english.map(([trail]) => trail));
      expect(irish.filter(([, text], i) => text === english[i][1])).toEqual([]);
    }
  },
);
