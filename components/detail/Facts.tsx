import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { useStrings } from '@/hooks/useSettings';
import type { AreaDetail } from '@/services/townlands/areas';
import { formatGridReference } from '@/utils/coordinates/irishGrid';
import { detailStrings } from '@/utils/strings/detail';

/** What old records ask for. A fact that the data lacks is left out. */
export function Facts({ area }: { area: AreaDetail }): ReactNode {
  const strings = useStrings(detailStrings);
  const facts = [
    [strings.area, strings.size(area.areaHa)],
    [strings.electoralDivision, area.electoralDivision],
    [strings.gridReference, formatGridReference(area.inside)],
  ];
  return (
    <Section title={strings.facts}>
      {facts.map(
        ([label, value]) =>
          value && (
            <Row key={label} testID="fact">
              <Type kind="small" tone="muted">
                {label}
              </Type>
              <Type kind="strong" selectable>
                {value}
              </Type>
            </Row>
          ),
      )}
    </Section>
  );
}
