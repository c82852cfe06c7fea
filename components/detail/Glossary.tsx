import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import type { GlossaryEntry } from '@/utils/data/glossary';
import { detailStrings } from '@/utils/strings/detail';

export function Glossary({ entries }: { entries: GlossaryEntry[] }): ReactNode {
  const strings = useStrings(detailStrings);
  const inLanguage = useLocalName();
  return (
    <Section title={strings.glossary}>
      {entries.map(({ elementGa, meaningEn, meaningGa }, position) => (
        <Row key={position}>
          <Type>
            <Type kind="strong">{elementGa}</Type>
            {` — ${inLanguage({ nameEn: meaningEn, nameGa: meaningGa })}`}
          </Type>
        </Row>
      ))}
      <Row>
        <Type kind="small" tone="muted">
          {entries.length ? strings.glossaryCaveat : strings.noGlossary}
        </Type>
      </Row>
    </Section>
  );
}
