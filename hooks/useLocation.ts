import { useApp } from '@/hooks/useApp';
import type { App, Device } from '@/services/app';

export function useChooseLocation(): App['chooseLocation'] {
  return useApp().chooseLocation;
}

export function useFinishTour(): App['finishTour'] {
  return useApp().finishTour;
}

export function useOpenLocationSettings(): Device['positionSensor']['openSettings'] {
  return useApp().device.positionSensor.openSettings;
}
