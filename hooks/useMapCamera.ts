import { useEffect, useMemo, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { logged } from '@/services/diagnostics/errorLog';
import { readLand } from '@/services/map/land';
import { courseBetween } from '@/utils/geometry/nearest';
import type { Box, LatLon } from '@/utils/geometry/outline';
import { type Camera, cameraToFit, metresPerPoint, type ViewSize } from '@/utils/map/camera';
import { cameraOnLand } from '@/utils/map/landInSight';
import type { Walker } from '@/utils/map/walker';

const WALKER_ZOOM = 13;
/** The map follows a walker who is this many points off its centre, so that drifting fixes move nothing. */
const STRAY_POINTS = 60;

/** What the map keeps in view. A drag or a pinch frees it. */
type Hold =
  | { on: 'area' }
  | { on: 'walker'; zoom: number; centre: LatLon | null }
  | { on: 'nothing'; shore?: Camera };

const ON_WALKER: Hold = { on: 'walker', zoom: WALKER_ZOOM, centre: null };

export interface MapCamera {
  /** Where the map should be, or null where the user has put it. */
  aim: Camera | null;
  /** The aim, or else where the map last rested. A map that is made anew starts here. */
  start: Camera;
  onMove(isByUser: boolean): void;
  onRest(camera: Camera): void;
  followWalker(): void;
}

/** Opens on `area`, or else on the walker, or with none near land on the whole island. */
export function useMapCamera(view: ViewSize, walker: Walker, area: Box | undefined): MapCamera {
  const { bundled, device } = useApp();
  const [hold, setHold] = useState<Hold>(area ? { on: 'area' } : ON_WALKER);
  const [rest, setRest] = useState<Camera | null>(null);

  const position = walker.isNearLand ? walker.position : undefined;
  if (hold.on === 'walker' && hasStrayed(hold, position)) {
    setHold({ ...hold, centre: position ?? null });
  }

  const box = (hold.on === 'area' && area) || device.manifest.extent;
  const aim = useMemo(() => {
    if (hold.on === 'nothing') return hold.shore ?? null;
    if (hold.on === 'area' || !hold.centre) return cameraToFit(box, view);
    return { lat: hold.centre.lat, lon: hold.centre.lon, zoom: hold.zoom };
  }, [hold, box, view]);

  const isFree = aim === null;
  useEffect(() => {
    if (!isFree || !rest) return;
    let isLatest = true;
    readLand(bundled).then((land) => {
      const shore = isLatest && cameraOnLand(rest, view, land);
      if (shore) setHold({ on: 'nothing', shore });
    }, logged('Reading the coast'));
    return () => {
      isLatest = false;
    };
  }, [bundled, isFree, rest, view]);

  return {
    aim,
    start: aim ?? rest ?? cameraToFit(box, view),
    onMove(isByUser) {
      if (!isByUser) return;
      setRest(null);
      if (!isFree) setHold({ on: 'nothing' });
    },
    onRest: setRest,
    followWalker: () =>
      setHold({ on: 'walker', zoom: Math.max(WALKER_ZOOM, rest?.zoom ?? 0), centre: null }),
  };
}

function hasStrayed(
  { centre, zoom }: Extract<Hold, { on: 'walker' }>,
  position: LatLon | undefined,
): boolean {
  if (!centre || !position) return !centre !== !position;
  return (
    courseBetween(centre, position).distanceM > STRAY_POINTS * metresPerPoint({ ...centre, zoom })
  );
}
