import { useEffect } from 'react';

import { useApp } from '@/hooks/useApp';
import { useLocation } from '@/hooks/useLocation';
import { useSetting } from '@/hooks/useSettings';
import { isGranted } from '@/utils/location/position';

/** Keeps the screen from locking while the caller is shown and follows the GPS, if the user wishes. */
export function useKeepAwake(isShown: boolean): void {
  const { device } = useApp();
  const [isWished] = useSetting('keepAwake');
  const isFollowing = useLocation(({ isForeground, access }) => isForeground && isGranted(access));
  const isAwake = isShown && isWished && isFollowing;
  useEffect(() => (isAwake ? device.keepAwake() : undefined), [device, isAwake]);
}
