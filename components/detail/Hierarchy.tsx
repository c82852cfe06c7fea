import type { ReactNode } from 'react';

import { Action } from '@/components/common/Action';
import { AreaRow } from '@/components/common/AreaRow';
import { Section } from '@/components/common/Section';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import type { AreaDetail } from '@/services/townlands/areas';
import { commonStrings } from '@/utils/strings/common';
import { detailStrings } from '@/utils/strings/detail';

/** The larger areas that this one lies in. Each opens on the map, with this one marked. */
export function Hierarchy({ area }: { area: AreaDetail }): ReactNode {
  const strings = useStrings(detailStrings);
  const { levels } = useStrings(commonStrings);
  const goTo = useGoTo();
  if (area.hierarchy.length === 0) return null;
  const parish = area.hierarchy.find(({ level }) => level === 'civil_parish');
  return (
    <>
      <Section title={strings.hierarchy}>
        {area.hierarchy.map((link) => (
          <AreaRow
            key={link.id}
            testID="breadcrumb"
            names={link}
            caption={levels[link.level]}
            icon="map"
            onPress={() => goTo.map(link.id, area.id)}
          />
        ))}
      </Section>
      {parish && <Action label={strings.parishTownlands} onPress={() => goTo.parts(parish.id)} />}
    </>
  );
}
