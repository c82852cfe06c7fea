import { useDeferredValue, useState } from 'react';

import { useLocation } from '@/hooks/useLocation';
import { useTimeout } from '@/hooks/useTimeout';

const LONGEST_WAIT_MS = 500;

/**
 * False at a launch until the first place is on screen, or is plainly not about to come. What is slow
 * to draw waits for this, so that it neither holds up the name nor is drawn twice.
 */
export function useAfterFirstName(): boolean {
  const hasPlace = useLocation(({ place }) => place !== null);
  const [hasWaited, setWaited] = useState(false);
  useTimeout(!hasWaited, LONGEST_WAIT_MS, () => setWaited(true));
  return useDeferredValue(hasPlace || hasWaited, false);
}
