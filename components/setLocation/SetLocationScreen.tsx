import type { ReactNode } from 'react';

import { BothNames } from '@/components/common/BothNames';
import { Loaded } from '@/components/common/Loaded';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { TypedLocation } from '@/components/setLocation/TypedLocation';
import { usePresets } from '@/hooks/useAreas';
import { useGoToLocation } from '@/hooks/useGoToLocation';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { commonStrings } from '@/utils/strings/common';
import { setLocationStrings } from '@/utils/strings/setLocation';

export function SetLocationScreen(): ReactNode {
  const strings = useStrings(setLocationStrings);
  const { county } = useStrings(commonStrings);
  const [language] = useSetting('uiLanguage');
  const goTo = useGoToLocation();
  return (
    <Page>
      <TypedLocation onChoose={goTo} />
      <Loaded query={usePresets()}>
        {(presets) =>
          presets.length > 0 && (
            <Section title={strings.towns}>
              {presets.map(({ id, lat, lon, labelEn, labelGa, ...counties }) => (
                <Row
                  key={id}
                  onPress={() => goTo({ lat, lon, label: language === 'ga' ? labelGa : labelEn })}
                >
                  <BothNames nameEn={labelEn} nameGa={labelGa} size="small" />
                  <Type kind="small" tone="muted">
                    {county(counties)}
                  </Type>
                </Row>
              ))}
            </Section>
          )
        }
      </Loaded>
    </Page>
  );
}
