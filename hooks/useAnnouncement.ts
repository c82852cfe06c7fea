import { useEffect, useRef } from 'react';

import { useApp } from '@/hooks/useApp';

const STEADY_MS = 1500;

/** Speaks `text` once it has held for a moment, and never the same text twice running. */
export function useAnnouncement(text: string | null): void {
  const { device } = useApp();
  const spoken = useRef<string | null>(null);
  useEffect(() => {
    if (text === null || text === spoken.current) return;
    const timer = setTimeout(() => device.announce((spoken.current = text)), STEADY_MS);
    return () => clearTimeout(timer);
  }, [device, text]);
}
