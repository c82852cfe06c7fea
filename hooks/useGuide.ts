import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useCompass } from '@/hooks/useCompass';
import type { Destination, Guide } from '@/services/compass/guide';
import { farCourseTo } from '@/utils/geometry/farCourse';
import type { Course } from '@/utils/geometry/nearest';

interface Guidance {
  townland: Destination;
  hasArrived: boolean;
  /** To its nearest edge. Null with no live position, and after arrival. */
  course: Course | null;
}

/** For the Compass screen: it stands still while that is not showing. */
export function useGuide(): Guidance | null {
  const { destination, hasArrived } = useStore(useApp().guide.store);
  const from = useCompass(({ dialPlace }) => destination && dialPlace?.standpoint);
  const courseFrom = useMemo(() => destination && farCourseTo(destination), [destination]);
  return useMemo(
    () =>
      destination && {
        townland: destination,
        hasArrived,
        course: from && courseFrom && !hasArrived ? courseFrom(from) : null,
      },
    [destination, hasArrived, from, courseFrom],
  );
}

export function useGuideControl(): Pick<Guide, 'start' | 'end'> & { guidedId?: string } {
  const { store, start, end } = useApp().guide;
  const guidedId = useStore(store, (state) =>
    state.hasArrived ? undefined : state.destination?.id,
  );
  return { start, end, guidedId };
}
