import type { ReactNode } from 'react';

import { Header } from '@/components/common/Header';
import { MapPage } from '@/components/map/MapPage';

export function MapScreen(): ReactNode {
  return <MapPage Header={Header} />;
}
