import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useColours } from '@/components/theme/tokens';
import { useViewColours } from '@/components/theme/viewColours';
import { PanelArt } from '@/components/view/PanelArt';
import { useLandView, useNamedSight } from '@/hooks/useLandView';
import { panelAtSlot, SLOTS } from '@/utils/view/picture/canvas';
import { PATH_SCALE } from '@/utils/view/picture/panel';
import type { Sight } from '@/utils/view/picture/sights';

interface Props {
  panelWidth: number;
  height: number;
}

const idOf = ({ townland }: Sight): string | null => townland?.id ?? null;

/** The townland that the card names, in yellow. Apart from the rest, so that turning redraws only it. */
export function NamedGround(frame: Props): ReactNode {
  const { named } = useViewColours();
  const { ink, ahead, isDark } = useColours();
  const id = useNamedSight(idOf);
  const panels = useLandView((state) => state.panels);
  if (!id) return null;
  return SLOTS.map((slot) => {
    const panel = panels[panelAtSlot(slot)];
    const path = id !== panel?.currentId && panel?.townlands.get(id);
    return path ? (
      <PanelArt key={slot} slot={slot} isWash {...frame}>
        <Path
          testID="view-named"
          d={path}
          fill={named}
          fillOpacity={0.7}
          fillRule="evenodd"
          stroke={isDark ? ahead : ink}
          strokeWidth={PATH_SCALE}
          strokeLinejoin="round"
        />
      </PanelArt>
    ) : null;
  });
}
