import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/hooks/useApp';
import { useStrings } from '@/hooks/useSettings';
import type { App, Device } from '@/services/app';
import { describeFix } from '@/utils/location/describeFix';
import { type FixStatus, fixStatusOf, type LocationState } from '@/utils/location/locationState';
import { locationStrings } from '@/utils/strings/location';

/** Renders again only when the selection, or one of its members, changes. */
export function useLocation<T>(select: (state: LocationState) => T): T {
  return useStore(useApp().location.store, useShallow(select));
}

/** How far the place can be trusted, and that in a few words. */
export function useFixStatus(): { status: FixStatus; text: string } {
  const strings = useStrings(locationStrings);
  return useLocation((state) => ({
    status: fixStatusOf(state),
    text: describeFix(state, strings),
  }));
}

export function useChooseLocation(): App['chooseLocation'] {
  return useApp().chooseLocation;
}

export function useFinishTour(): App['finishTour'] {
  return useApp().finishTour;
}

export function useOpenLocationSettings(): Device['positionSensor']['openSettings'] {
  return useApp().device.positionSensor.openSettings;
}
