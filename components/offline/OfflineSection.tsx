import type { ReactNode } from 'react';

import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { OfflineNotice } from '@/components/offline/OfflineNotice';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import { useStrings } from '@/hooks/useSettings';
import { offlineStrings } from '@/utils/strings/offline';

/** For Settings in a browser. */
export function OfflineSection(): ReactNode {
  const copy = useOfflineCopy();
  const strings = useStrings(offlineStrings);
  if (!copy) return null;
  return (
    <Section title={strings.title}>
      <Row>
        <OfflineNotice />
      </Row>
      {copy.mayBeCleared && (
        <Row>
          <Type>{strings.mayBeCleared}</Type>
        </Row>
      )}
    </Section>
  );
}
