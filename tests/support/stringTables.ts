import { readdirSync } from 'node:fs';

/** Stands for whatever a string is given to fill in. */
export const GAP = '§';
const FILLING = { countyEn: GAP, countyGa: GAP, toString: () => GAP, toLocaleString: () => GAP };

const leavesOf = (value, trail) =>
  typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, `${trail}.${key}`))
    : [[trail, typeof value === 'function' ? value(FILLING, 'peak') : value]];

export const STRING_FILES = readdirSync('utils/strings').filter((name) => name !== 'bilingual.ts');

/** Every string of a file in one language, as [its key, its text]. */
export function stringsIn(file, language) {
  return Object.values(jest.requireActual(`@/utils/strings/${file}`)).flatMap((table) =>
    leavesOf(table[language], file),
  );
}
