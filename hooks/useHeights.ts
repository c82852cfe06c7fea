import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Heights } from '@/utils/compass/compassLayout';

interface Measured extends Heights {
  width: number;
  /** Gives the `onLayout` of one part. */
  measure(part: keyof Heights): (event: LayoutChangeEvent) => void;
}

/**
 * The heights of the Compass's parts. `ahead` keeps its greatest until `occasion` or the width
 * changes, so that the dial does not grow and shrink with each name that is faced.
 */
export function useHeights(occasion: string): Measured {
  const [sizes, setSizes] = useState({ room: 0, width: 0, notices: 0, current: 0 });
  const [ahead, setAhead] = useState({ key: '', height: 0 });
  return {
    ...sizes,
    ahead: ahead.height,
    measure:
      (part) =>
      ({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        // A browser gives no size to a screen that is not showing.
        if (width === 0) return;
        if (part === 'ahead') {
          const key = `${occasion} ${width}`;
          setAhead((last) => (last.key === key && last.height >= height ? last : { key, height }));
        } else {
          setSizes((last) => ({ ...last, [part]: height, ...(part === 'room' && { width }) }));
        }
      },
  };
}
