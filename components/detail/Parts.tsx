import type { ReactNode } from 'react';

import { AreaRow } from '@/components/common/AreaRow';
import { Loaded } from '@/components/common/Loaded';
import { Section } from '@/components/common/Section';
import { useAreaParts } from '@/hooks/useAreaParts';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import type { HigherLevel } from '@/services/townlands/parts';
import { detailStrings } from '@/utils/strings/detail';

/** The areas of the next level down. Their sizes tell namesakes apart. */
export function Parts({ id, level }: { id: string; level: HigherLevel }): ReactNode {
  const strings = useStrings(detailStrings);
  const goTo = useGoTo();
  return (
    <Loaded query={useAreaParts(id, level)}>
      {(parts) =>
        parts.length > 0 && (
          <Section title={`${strings.parts[level]} (${parts.length})`}>
            {parts.map((part) => (
              <AreaRow
                key={part.id}
                testID="part"
                names={part}
                caption={strings.size(part.areaHa)}
                icon="chevron-right"
                onPress={() => goTo.detail(part.id)}
              />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}
