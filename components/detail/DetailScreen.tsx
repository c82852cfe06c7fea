import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackRoutes } from '@/components/app/routes';
import { AreaRow } from '@/components/common/AreaRow';
import { Loaded } from '@/components/common/Loaded';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { AreaActions } from '@/components/detail/AreaActions';
import { AreaPlate } from '@/components/detail/AreaPlate';
import { Facts } from '@/components/detail/Facts';
import { Glossary } from '@/components/detail/Glossary';
import { Hierarchy } from '@/components/detail/Hierarchy';
import { LogainmLink } from '@/components/detail/LogainmLink';
import { Parts } from '@/components/detail/Parts';
import { VisitDates } from '@/components/detail/VisitDates';
import { useArea } from '@/hooks/useAreas';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import type { AreaDetail } from '@/services/townlands/areas';
import { compassStrings } from '@/utils/strings/compass';
import { detailStrings } from '@/utils/strings/detail';

export function DetailScreen({ route }: NativeStackScreenProps<StackRoutes, 'Detail'>): ReactNode {
  const { gone } = useStrings(detailStrings);
  return (
    <Page>
      <Loaded query={useArea(route.params)}>
        {(area) =>
          area ? <Details area={area} isForParts={route.params.isForParts} /> : <Type>{gone}</Type>
        }
      </Loaded>
    </Page>
  );
}

function Details({ area, isForParts }: { area: AreaDetail; isForParts?: boolean }): ReactNode {
  const { neighbours } = useStrings(compassStrings);
  const goTo = useGoTo();
  const parts = area.level !== 'townland' && <Parts id={area.id} level={area.level} />;
  return (
    <>
      <AreaPlate area={area} />
      <AreaActions area={area} />
      {isForParts && parts}
      <Glossary gloss={area} />
      <LogainmLink logainmId={area.logainmId} />
      <Hierarchy area={area} />
      <Facts area={area} />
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
      {!isForParts && parts}
    </>
  );
}
