import type { AreaDetail, AreaLink } from '@/services/townlands/areas';
import { formatDegrees } from '@/utils/coordinates/degrees';
import type { Level, Names } from '@/utils/data/townland';
import { joinParts } from '@/utils/general/format';
import { groupBy } from '@/utils/general/groups';
import type { Language } from '@/utils/strings/bilingual';
import { commonStrings } from '@/utils/strings/common';
import { detailStrings } from '@/utils/strings/detail';

/** One line for a message or a family tree: both names, what the area lies in, and a point inside it. */
export function shareLineOf(
  area: Pick<AreaDetail, 'level' | 'nameEn' | 'nameGa' | 'hierarchy' | 'inside'>,
  language: Language,
  nameOf: (names: Names) => string,
): string {
  const { and, cited } = detailStrings[language];
  const withLevel = (name: string, level: Level): string =>
    level === 'civil_parish' || level === 'barony' ? cited[level](name) : name;
  const cite = (link: AreaLink): string =>
    link.level === 'county'
      ? commonStrings[language].county({ countyEn: link.nameEn, countyGa: link.nameGa })
      : withLevel(nameOf(link), link.level);

  const name = nameOf(area);
  const otherName = [area.nameEn, area.nameGa].find((other) => other !== name);
  const levels = [...groupBy(area.hierarchy, ({ level }) => level).values()];
  const address = [
    withLevel(joinParts([name, otherName && `(${otherName})`], ' '), area.level),
    ...levels.map((links) => links.map(cite).join(` ${and} `)),
  ];
  return `${address.join(', ')}: ${formatDegrees(area.inside)}`;
}
