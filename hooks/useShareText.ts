import { useState } from 'react';

import { useStrings } from '@/hooks/useSettings';
import { useTimeout } from '@/hooks/useTimeout';
import { logError } from '@/services/diagnostics/errorLog';
import { shareText } from '@/services/share/shareText';
import { shareStrings } from '@/utils/strings/share';

const FEEDBACK_MS = 4000;

/** Opens the share sheet. `feedback` is a passing word for when no sheet shows what happened. */
export function useShareText(): [share: (text: string) => void, feedback: string | null] {
  const strings = useStrings(shareStrings);
  const [outcome, setOutcome] = useState<'copied' | 'failed' | null>(null);
  useTimeout(outcome, FEEDBACK_MS, () => setOutcome(null));

  function share(text: string): void {
    shareText(text).then(
      (how) => setOutcome(how === 'copied' ? how : null),
      (error) => {
        logError('Sharing text', error);
        setOutcome('failed');
      },
    );
  }
  return [share, outcome && strings[outcome]];
}
