import type { ReactNode } from 'react';

import { Loaded } from '@/components/common/Loaded';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { useVisitDates } from '@/hooks/useVisits';
import { formatDate } from '@/utils/general/format';
import { detailStrings } from '@/utils/strings/detail';

export function VisitDates({ townlandId }: { townlandId: string }): ReactNode {
  const { visits, noVisits } = useStrings(detailStrings);
  const [language] = useSetting('uiLanguage');
  return (
    <Section title={visits}>
      <Loaded query={useVisitDates(townlandId)}>
        {(dates) => (
          <Row>
            <Type>{dates.map((date) => formatDate(date, language)).join('\n') || noVisits}</Type>
          </Row>
        )}
      </Loaded>
    </Section>
  );
}
