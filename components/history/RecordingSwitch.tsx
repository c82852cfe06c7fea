import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/common/SwitchRow';
import { useRecordingStatus } from '@/hooks/useRecordingStatus';
import { useStrings } from '@/hooks/useSettings';
import { historyStrings } from '@/utils/strings/history';

/** The switch, over one line that says what the recorder is doing, and why. */
export function RecordingSwitch(): ReactNode {
  const { record, status } = useStrings(historyStrings);
  return <SwitchRow setting="recordVisits" label={record} help={status[useRecordingStatus()]} />;
}
