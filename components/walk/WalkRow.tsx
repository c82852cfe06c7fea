import type { ReactNode } from 'react';

import { Glyph } from '@/components/common/Glyph';
import { Row } from '@/components/common/Row';
import { Type } from '@/components/common/Type';
import { useStrings } from '@/hooks/useSettings';
import { useWalk } from '@/hooks/useWalk';
import { walkStrings } from '@/utils/strings/walk';

/** Starts or stops a walk. In a browser it says why it cannot. */
export function WalkRow({ onChosen }: { onChosen?: () => void }): ReactNode {
  const strings = useStrings(walkStrings);
  const { status, start, stop } = useWalk();
  const isOn = status === 'on' || status === 'starting';
  const act = isOn ? stop : start;
  const choose = (): void => {
    onChosen?.();
    act?.();
  };
  return (
    <Row
      left={<Glyph name="walk" tone={act ? 'accent' : 'muted'} />}
      onPress={act ? choose : undefined}
    >
      <Type kind="strong" tone={act ? 'ink' : 'muted'}>
        {isOn ? strings.stopRecording : strings.record}
      </Type>
      {!isOn && (
        <Type kind="small" tone="muted">
          {start ? strings.recordHelp : strings.notInBrowser}
        </Type>
      )}
    </Row>
  );
}
