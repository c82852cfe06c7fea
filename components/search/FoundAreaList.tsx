import type { ReactNode } from 'react';

import { AreaRow } from '@/components/common/AreaRow';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { formatGridReference } from '@/utils/coordinates/irishGrid';
import type { Names } from '@/utils/data/townland';
import { joinParts } from '@/utils/general/format';
import { groupBy } from '@/utils/general/groups';
import { type FoundArea, type FoundAreas, groupsOf } from '@/utils/search/results';
import { commonStrings } from '@/utils/strings/common';
import { detailStrings } from '@/utils/strings/detail';
import { searchStrings } from '@/utils/strings/search';

interface Props {
  found: FoundAreas;
  onChoose: (area: FoundArea) => void;
}

export function FoundAreaList({ found, onChoose }: Props): ReactNode {
  const { areas, isCut, notFoundIn, unknownPlaces } = found;
  const strings = useStrings(searchStrings);
  const { levels, county } = useStrings(commonStrings);
  const { size } = useStrings(detailStrings);
  const nameOf = useLocalName();
  useAnnouncement(areas.length === 0 ? strings.none : null);
  if (areas.length === 0) return <Type tone="muted">{strings.none}</Type>;

  const countiesOf = (counties: Names[]): string =>
    counties.map(({ nameEn, nameGa }) => county({ countyEn: nameEn, countyGa: nameGa })).join(', ');
  const describe = ({ level, parish, counties, landmark, likeness }: FoundArea): string =>
    joinParts(
      [
        landmark && strings.landmark(nameOf(landmark), landmark.class),
        joinParts([
          likeness === 'near' && strings.near,
          levels[level],
          parish && strings.parish(nameOf(parish)),
          countiesOf(counties),
        ]),
      ],
      '\n',
    );
  const readingOf = (area: FoundArea): string => `${area.nameEn} ${describe(area)}`;
  const alike = groupBy(areas, readingOf);
  /** Namesakes in one parish are told apart by their size and position. */
  const captionOf = (area: FoundArea): string =>
    alike.get(readingOf(area))?.length === 1
      ? describe(area)
      : `${describe(area)}\n${joinParts([size(area.areaHa), formatGridReference(area)])}`;

  return (
    <>
      {unknownPlaces.length > 0 && (
        <Notice icon="information-outline" text={strings.unknownPlaces(unknownPlaces.join(', '))} />
      )}
      {notFoundIn.length > 0 && (
        <Notice icon="information-outline" text={strings.notFoundIn(notFoundIn.join(', '))} />
      )}
      {isCut && (
        <Type kind="small" tone="muted">
          {strings.cut}
        </Type>
      )}
      {groupsOf(areas).map((group) => {
        const heading = countiesOf(group.counties) || strings.likeness[group.likeness];
        const title = group.isElsewhere ? strings.elsewhere(heading) : heading;
        return (
          <Section key={title} title={title}>
            {group.areas.map((area) => (
              <AreaRow
                key={area.id}
                testID="match"
                names={area}
                caption={captionOf(area)}
                onPress={() => onChoose(area)}
              />
            ))}
          </Section>
        );
      })}
    </>
  );
}
