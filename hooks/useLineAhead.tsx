import {
  createContext,
  type ReactNode,
  useContext,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';

import { useCompass } from '@/hooks/useCompass';
import { createSteadier } from '@/utils/compass/steadier';
import type { Facing } from '@/utils/geometry/facing';

interface LineAhead {
  /** The faced townland and then those beyond it. */
  crossings: Facing[];
  /** The heading without a hand's tremor, for what would flicker with it. */
  steadyDeg: number;
}

const LineAheadContext = createContext<LineAhead>({ crossings: [], steadyDeg: 0 });

export function useLineAhead(): LineAhead {
  return useContext(LineAheadContext);
}

/**
 * Follows the line once for all that show it. The value is deferred, so that React draws them in
 * slices while the dial turns on. With `isFacing` false the line crosses nothing.
 */
export function LineAheadProvider({
  isFacing,
  children,
}: {
  isFacing: boolean;
  children: ReactNode;
}): ReactNode {
  const [steady] = useState(createSteadier);
  const { dialPlace, facing, facingDeg, steadyDeg } = useDeferredValue(
    useCompass(({ dialPlace, facing, facingDeg, headingDeg }) => ({
      dialPlace,
      facing: isFacing ? facing : null,
      facingDeg,
      steadyDeg: steady(headingDeg ?? 0),
    })),
  );
  const line = useMemo(() => {
    if (!dialPlace || !facing || facingDeg === null) return { crossings: [], steadyDeg };
    const { standpoint, surroundings } = dialPlace;
    const beyond = surroundings.beyond(standpoint.lat, standpoint.lon, facingDeg, facing);
    return { crossings: [facing, ...beyond], steadyDeg };
  }, [dialPlace, facing, facingDeg, steadyDeg]);
  return <LineAheadContext value={line}>{children}</LineAheadContext>;
}
