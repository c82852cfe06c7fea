import type { Names } from '@/utils/data/townland';
import { joinParts } from '@/utils/general/format';
import type { Language } from '@/utils/strings/bilingual';

/** The name in a language, or the English where no Irish name is recorded. */
export function nameIn(language: Language, { nameEn, nameGa }: Names): string {
  return (language === 'ga' && nameGa) || nameEn;
}

/** For running text: the name in a language, then the other in brackets if it differs. */
export function bothNamesIn(language: Language, names: Names): string {
  const name = nameIn(language, names);
  const other = [names.nameEn, names.nameGa].find((each) => each !== name);
  return joinParts([name, other && `(${other})`], ' ');
}
