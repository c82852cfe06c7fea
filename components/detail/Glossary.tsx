import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import type { Gloss } from '@/utils/data/glossary';
import { detailStrings } from '@/utils/strings/detail';

export function Glossary({ gloss: { glossary, unglossed } }: { gloss: Gloss }): ReactNode {
  const strings = useStrings(detailStrings);
  const inLanguage = useLocalName();
  return (
    <Section title={strings.glossary}>
      {glossary.map(({ elementGa, meaningEn, meaningGa }, position) => (
        <Row key={position}>
          <Type>
            <Type kind="strong">{elementGa}</Type>
            {` — ${inLanguage({ nameEn: meaningEn, nameGa: meaningGa })}`}
          </Type>
        </Row>
      ))}
      {unglossed.length > 0 && (
        <Row>
          <Type>
            {`${strings.notInGlossary}: `}
            <Type kind="strong">{unglossed.join(', ')}</Type>
          </Type>
        </Row>
      )}
      <Row>
        <Type kind="small" tone="muted">
          {glossary.length ? strings.glossaryCaveat : strings.noGlossary}
        </Type>
      </Row>
    </Section>
  );
}
