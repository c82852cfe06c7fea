import { useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useCompass } from '@/hooks/useCompass';
import { logged } from '@/services/diagnostics/errorLog';

/** Safari gives no heading until a tap asks for one. Null where there is nothing to ask. */
export function useHeadingAccess(): { ask(): void; isRefused: boolean } | null {
  const { device, compass } = useApp();
  const { requestAccess } = device.headingSensor;
  const hasSensor = useCompass((state) => state.hasSensor);
  const [isGranted, setGranted] = useState<boolean | null>(null);
  if (!requestAccess || hasSensor || isGranted) return null;
  const onAnswer = (answer = false): void => {
    setGranted(answer);
    if (answer) compass.followSensor();
  };
  return {
    ask: () => void requestAccess().catch(logged('Asking for the heading')).then(onAnswer),
    isRefused: isGranted === false,
  };
}
