import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { type AreaChoice, useArea } from '@/hooks/useAreas';
import type { AreaDetail } from '@/services/townlands/areas';
import { livePlaceOf } from '@/utils/location/locationState';
import { type Camera, cameraToFit } from '@/utils/map/camera';
import { FIRST_ZOOM } from '@/utils/map/levels';

const WALKER_ZOOM = 13;
/** A little past their first zoom, since iOS can land just short of what is asked. */
const TOWNLANDS_IN_VIEW = FIRST_ZOOM.townland + 0.05;
/** The share of the window's height that is left for the map with the sheet open. */
const MAP_SHARE = 0.55;

interface MapFocus {
  camera: Camera;
  chosen: AreaDetail | null;
  choose(choice: AreaChoice | null): void;
  /** False when there is no position. */
  centreOnWalker(): boolean;
}

/** Where the map looks and which area is chosen. It flies to each new `request`, but not to a tap. */
export function useMapFocus(request: { areaId: string } | undefined): MapFocus {
  const { location, device } = useApp();
  const { width, height } = useWindowDimensions();
  const view = { width, height: height * MAP_SHARE };
  const onWalker = (): Camera | null => {
    const position = livePlaceOf(location.store.getState())?.position;
    return position ? { lat: position.lat, lon: position.lon, zoom: WALKER_ZOOM } : null;
  };
  const [camera, setCamera] = useState(
    () => onWalker() ?? cameraToFit(device.manifest.extent, view),
  );
  const [choice, choose] = useState<AreaChoice | null>(null);
  const [handled, setHandled] = useState<{ request?: AreaChoice; hasFlown?: true }>({});
  const { data: chosen = null, isLoading } = useArea(choice);

  if (request && request !== handled.request) {
    setHandled({ request });
    choose(request);
  } else if (chosen && !isLoading && choice === request && !handled.hasFlown) {
    setHandled({ request, hasFlown: true });
    setCamera(cameraToFit(chosen, view, chosen.level === 'townland' ? TOWNLANDS_IN_VIEW : 0));
  }

  return {
    camera,
    chosen,
    choose,
    centreOnWalker() {
      const next = onWalker();
      if (next) setCamera(next);
      return next !== null;
    },
  };
}
