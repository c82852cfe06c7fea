import { useEffect, useEffectEvent } from 'react';

/** Calls `onEnd` once `subject` has stayed the same for `ms`. Nothing waits on a falsy one. */
export function useTimeout(subject: unknown, ms: number, onEnd: () => void): void {
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!subject) return;
    const timer = setTimeout(() => end(), ms);
    return () => clearTimeout(timer);
  }, [subject, ms]);
}
