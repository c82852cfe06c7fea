import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackRoutes } from '@/components/app/routes';
import { Action } from '@/components/common/Action';
import { AreaRow } from '@/components/common/AreaRow';
import { Loaded } from '@/components/common/Loaded';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { AreaPlate } from '@/components/detail/AreaPlate';
import { Glossary } from '@/components/detail/Glossary';
import { LogainmLink } from '@/components/detail/LogainmLink';
import { VisitDates } from '@/components/detail/VisitDates';
import { useArea } from '@/hooks/useAreas';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import type { AreaDetail } from '@/services/townlands/areas';
import { commonStrings } from '@/utils/strings/common';
import { compassStrings } from '@/utils/strings/compass';
import { detailStrings } from '@/utils/strings/detail';

export function DetailScreen({ route }: NativeStackScreenProps<StackRoutes, 'Detail'>): ReactNode {
  const { gone } = useStrings(detailStrings);
  return (
    <Page>
      <Loaded query={useArea(route.params)}>
        {(area) => (area ? <Details area={area} /> : <Type>{gone}</Type>)}
      </Loaded>
    </Page>
  );
}

function Details({ area }: { area: AreaDetail }): ReactNode {
  const strings = useStrings(detailStrings);
  const { levels } = useStrings(commonStrings);
  const { neighbours } = useStrings(compassStrings);
  const goTo = useGoTo();
  return (
    <>
      <AreaPlate area={area} />
      <Glossary entries={area.glossary} />
      <LogainmLink logainmId={area.logainmId} />
      <Action label={strings.showOnMap} onPress={() => goTo.map(area.id)} />
      {area.hierarchy.length > 0 && (
        <Section title={strings.hierarchy}>
          {area.hierarchy.map((link) => (
            <AreaRow
              key={link.id}
              testID="breadcrumb"
              names={link}
              caption={levels[link.level]}
              icon="map"
              onPress={() => goTo.map(link.id)}
            />
          ))}
        </Section>
      )}
      {area.neighbours.length > 0 && (
        <Section title={neighbours}>
          {area.neighbours.map((link) => (
            <AreaRow
              key={link.id}
              names={link}
              icon="chevron-right"
              onPress={() => goTo.detail(link.id)}
            />
          ))}
        </Section>
      )}
      {area.level === 'townland' && <VisitDates townlandId={area.id} />}
    </>
  );
}
