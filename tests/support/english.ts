import { openDataFolder } from '@/services/cli/nodeDatabase';
import { readManifest } from '@/services/dataBuild/write/output';

import { FOLDERS } from './folders';
import { STRING_FILES, stringsIn } from './stringTables';

/** For English that is in no table, such as a library's label, a date or a meaning. None is Irish. */
const COMMON = `the of and to for with you your this that not or from are be by at on ago
  loading close back menu tab map marker search button dialog selected undefined null error
  monday tuesday wednesday thursday friday saturday sunday january february march april may june july
  august september october november december big little middle town homestead hill stone church`;

/** Commands, formats and a language's own name, which are the same in Irish. */
const UNTRANSLATED = ['English', 'npm run data', 'CSV UTF-8'];

const wordsOf = (text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
const textsIn = (language) =>
  STRING_FILES.flatMap((file) => stringsIn(file, language)).map(([, text]) => text);

/**
 * Gives a function that picks out the texts with English in them, on the district's data. Licence
 * notices pass. So does an English name that stands alone or in brackets, or has no Irish form.
 */
export async function englishFinder() {
  const database = openDataFolder(FOLDERS.district);
  const places = await database.getAllAsync(
    `SELECT nameEn, nameGa FROM Area UNION SELECT nameEn, nameGa FROM Landmark
      UNION SELECT labelEn, labelGa FROM Preset`,
    [],
  );
  await database.closeAsync();
  const { sources } = readManifest(FOLDERS.district);
  const names = places.map(({ nameEn }) => nameEn);
  const allowed = [
    ...UNTRANSLATED,
    ...sources.map(({ credit }) => credit),
    ...places.flatMap(({ nameEn, nameGa }) => [`(${nameEn})`, nameGa ?? nameEn]),
  ].sort((a, b) => b.length - a.length);

  const phrases = new Set(textsIn('en'));
  const irishWords = new Set(textsIn('ga').flatMap(wordsOf));
  const englishWords = new Set([
    ...[...phrases, ...names].flatMap(wordsOf).filter((word) => !irishWords.has(word)),
    ...wordsOf(COMMON),
  ]);

  function hasEnglish(text) {
    const rest = allowed.reduce((left, each) => left.replaceAll(each, ''), text);
    return (
      rest.split(/[•°\n]/).some((part) => phrases.has(part.trim())) ||
      wordsOf(rest).some((word) => englishWords.has(word))
    );
  }
  return (texts) => [...new Set(texts)].filter((text) => !names.includes(text) && hasEnglish(text));
}
