import { useEffect, useRef } from 'react';

import { useApp } from '@/hooks/useApp';

const STEADY_MS = 1000;

/**
 * Has the screen reader speak `text` once it has held for a moment, so that a passing change says
 * nothing. Live regions would do this only on Android and the web.
 */
export function useAnnouncement(text: string | null): void {
  const { device } = useApp();
  const spoken = useRef<string | null>(null);
  useEffect(() => {
    if (text === null) spoken.current = null;
    if (text === null || text === spoken.current) return;
    const timer = setTimeout(() => device.announce((spoken.current = text)), STEADY_MS);
    return () => clearTimeout(timer);
  }, [device, text]);
}
