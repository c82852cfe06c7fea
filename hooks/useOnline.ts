import { useEffect, useState } from 'react';

import { useApp } from '@/hooks/useApp';

export function useOnline(): boolean {
  const { device } = useApp();
  const [isOnline, setOnline] = useState(true);
  useEffect(() => device.watchOnline(setOnline), [device]);
  return isOnline;
}
