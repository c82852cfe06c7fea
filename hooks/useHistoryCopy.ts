import { useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useStrings } from '@/hooks/useSettings';
import { logError } from '@/services/diagnostics/errorLog';
import { copyFiles } from '@/services/share/copyFiles';
import { copyOfHistory, restoreCopy } from '@/services/visits/historyCopy';
import { localDateOf } from '@/utils/general/format';
import { copyStrings } from '@/utils/strings/historyCopy';
import { type Report, reportRestore, reportSave } from '@/utils/userData/copy/report';

export interface HistoryCopy {
  isWorking: boolean;
  /** How the last save or restore went. */
  report: Report | null;
  save(): Promise<void>;
  restore(): Promise<void>;
  dismiss(): void;
}

export function useHistoryCopy(): HistoryCopy {
  const { userData, visitLog, visitRecorder, device } = useApp();
  const strings = useStrings(copyStrings);
  const [state, setState] = useState<Report | 'working' | null>(null);

  async function offerCopy(): Promise<number | null> {
    await visitRecorder.flush();
    const copy = await copyOfHistory(userData);
    const name = `townland-history-${localDateOf(device.now())}.csv`;
    if (copy?.count) await copyFiles.offer(name, copy.parts);
    return copy && copy.count;
  }

  return {
    isWorking: state === 'working',
    report: state === 'working' ? null : state,
    async save() {
      setState('working');
      const count = await offerCopy().catch((error) => {
        logError('Saving a copy of the history', error);
        return null;
      });
      setState(reportSave(count, strings));
    },
    async restore() {
      const file = await copyFiles.pick();
      if (!file) return;
      setState('working');
      setState(reportRestore(await restoreCopy(userData, visitLog, file), strings));
    },
    dismiss: () => setState((now) => (now === 'working' ? now : null)),
  };
}
