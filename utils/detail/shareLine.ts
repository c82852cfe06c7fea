import type { AreaDetail, AreaLink } from '@/services/townlands/areas';
import { formatDegrees } from '@/utils/coordinates/degrees';
import { bothNamesIn, nameIn } from '@/utils/data/localName';
import type { Level } from '@/utils/data/townland';
import { groupBy } from '@/utils/general/groups';
import type { Language } from '@/utils/strings/bilingual';
import { commonStrings } from '@/utils/strings/common';
import { detailStrings } from '@/utils/strings/detail';

/** One line for a message or a family tree: both names, what the area lies in, and a point inside it. */
export function shareLineOf(
  area: Pick<AreaDetail, 'level' | 'nameEn' | 'nameGa' | 'hierarchy' | 'inside'>,
  language: Language,
): string {
  const { and, cited } = detailStrings[language];
  const withLevel = (name: string, level: Level): string =>
    level === 'civil_parish' || level === 'barony' ? cited[level](name) : name;
  const cite = (link: AreaLink): string =>
    link.level === 'county'
      ? commonStrings[language].county({ countyEn: link.nameEn, countyGa: link.nameGa })
      : withLevel(nameIn(language, link), link.level);

  const levels = [...groupBy(area.hierarchy, ({ level }) => level).values()];
  const address = [
    withLevel(bothNamesIn(language, area), area.level),
    ...levels.map((links) => links.map(cite).join(` ${and} `)),
  ];
  return `${address.join(', ')}: ${formatDegrees(area.inside)}`;
}
