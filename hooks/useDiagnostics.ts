import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useHeadingSensor } from '@/hooks/useCompass';
import type { App } from '@/services/app';
import { errorLog, logError, logged } from '@/services/diagnostics/errorLog';
import { systemName } from '@/services/diagnostics/system';
import { reportOf } from '@/utils/diagnostics/report';

const REFRESH_MS = 1000;

interface Diagnostics {
  report: string;
  copy(): void;
  /** Null until the user copies. */
  wasCopied: boolean | null;
}

/** The sensors' state and the latest errors. The heading sensor runs meanwhile, to show its state. */
export function useDiagnostics(): Diagnostics {
  const app = useApp();
  const [report, setReport] = useState(() => readReport(app));
  const [wasCopied, setCopied] = useState<boolean | null>(null);
  useHeadingSensor(true);
  useEffect(() => {
    const timer = setInterval(() => setReport(readReport(app)), REFRESH_MS);
    return () => clearInterval(timer);
  }, [app]);
  return {
    report,
    copy: () =>
      void setStringAsync(report)
        .catch(logged('Copying the diagnostics'))
        .then((isCopied) => setCopied(isCopied === true)),
    wasCopied,
  };
}

export function logScreenError(error: unknown): void {
  logError('Drawing a screen', error);
}

function readReport({ device, location, compass, walk }: App): string {
  return reportOf({
    appVersion: device.appVersion,
    dataVersion: device.manifest.version,
    system: systemName(),
    location: location.store.getState(),
    compass: compass.store.getState(),
    walk: walk.status.getState(),
    errors: errorLog.getState(),
    nowMs: device.now(),
  });
}
