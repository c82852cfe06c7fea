import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Type } from '@/components/common/Type';
import { useStrings } from '@/hooks/useSettings';
import { compassStrings } from '@/utils/strings/compass';

export function CompassHelp({ onClose }: { onClose: () => void }): ReactNode {
  const { help, helpTopics } = useStrings(compassStrings);
  return (
    <Sheet title={help} onClose={onClose}>
      {helpTopics.map(([topic, advice]) => (
        <Row key={topic}>
          <Type kind="strong">{topic}</Type>
          <Type>{advice}</Type>
        </Row>
      ))}
    </Sheet>
  );
}
