import type { ReactNode } from 'react';

import { Action } from '@/components/common/Action';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Type } from '@/components/common/Type';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDiagnostics } from '@/hooks/useDiagnostics';
import { useStrings } from '@/hooks/useSettings';
import { diagnosticsStrings } from '@/utils/strings/diagnostics';

export function Diagnostics({ onClose }: { onClose: () => void }): ReactNode {
  const strings = useStrings(diagnosticsStrings);
  const { report, copy, wasCopied } = useDiagnostics();
  const outcome = wasCopied === null ? null : strings[wasCopied ? 'copied' : 'notCopied'];
  useAnnouncement(outcome);
  return (
    <Sheet title={strings.title} onClose={onClose}>
      <Row right={<Action isMain label={strings.copy} onPress={copy} />}>
        <Type kind="small" tone="muted">
          {outcome ?? strings.help}
        </Type>
      </Row>
      <Row>
        <Type kind="small" selectable testID="diagnostics">
          {report}
        </Type>
      </Row>
    </Sheet>
  );
}
