import type { ReactNode } from 'react';

import { Action } from '@/components/common/Action';
import { AreaRow } from '@/components/common/AreaRow';
import { Loaded } from '@/components/common/Loaded';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { TypedLocation } from '@/components/setLocation/TypedLocation';
import { usePresets } from '@/hooks/useAreas';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { setLocationStrings } from '@/utils/strings/setLocation';

export function SetLocationScreen(): ReactNode {
  const strings = useStrings(setLocationStrings);
  const { county } = useStrings(commonStrings);
  const goTo = useGoTo();
  return (
    <Page>
      <TypedLocation onChoose={goTo.location} />
      <Action label={strings.byName} onPress={() => goTo.search('location')} />
      <Loaded query={usePresets()}>
        {(presets) =>
          presets.length > 0 && (
            <Section title={strings.towns}>
              {presets.map(({ id, lat, lon, labelEn, labelGa, ...counties }) => {
                const names = { nameEn: labelEn, nameGa: labelGa };
                return (
                  <AreaRow
                    key={id}
                    names={names}
                    caption={county(counties)}
                    onPress={() => goTo.location({ lat, lon, label: labelEn, labelGa })}
                  />
                );
              })}
            </Section>
          )
        }
      </Loaded>
    </Page>
  );
}
