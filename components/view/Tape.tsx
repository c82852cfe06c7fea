import { memo, type ReactNode } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { FONTS, useColours } from '@/components/theme/tokens';
import { PanelArt } from '@/components/view/PanelArt';
import { useStrings } from '@/hooks/useSettings';
import { normaliseDeg } from '@/utils/compass/heading';
import { compassStrings } from '@/utils/strings/compass';
import { PANEL_DEG, SLOTS, TAPE_HEIGHT } from '@/utils/view/picture/canvas';
import { PATH_SCALE } from '@/utils/view/picture/panel';

const NUMBERED_DEG = 15;
const DEGREES = Array.from({ length: PANEL_DEG + 1 }, (_, i) => i);

/** The dial's ring, unrolled along the top of the strip. */
export const Tape = memo(function Tape({ panelWidth }: { panelWidth: number }): ReactNode {
  const { sign, onSign, onSignMuted, ahead } = useColours();
  const { points } = useStrings(compassStrings);
  const xOf = (degrees: number): number => (degrees * panelWidth) / PANEL_DEG;
  const ticks = DEGREES.map(
    (degrees) => `M${xOf(degrees)} ${TAPE_HEIGHT}v${degrees % 5 ? -3 : -6}`,
  );
  return SLOTS.map((slot) => (
    <PanelArt key={slot} slot={slot} panelWidth={panelWidth} height={TAPE_HEIGHT}>
      <G transform={`scale(${PATH_SCALE})`}>
        <Rect width={panelWidth + 1} height={TAPE_HEIGHT} fill={sign} />
        <Path d={ticks.join('')} stroke={onSignMuted} strokeWidth={1} />
        {DEGREES.filter((degrees) => degrees % NUMBERED_DEG === 0).map((degrees) => {
          const bearingDeg = normaliseDeg(slot * PANEL_DEG + degrees);
          const isPoint = bearingDeg % 45 === 0;
          return (
            <Text
              key={degrees}
              x={xOf(degrees)}
              y={18}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={isPoint ? 17 : 14}
              fill={bearingDeg === 0 ? ahead : isPoint ? onSign : onSignMuted}
            >
              {isPoint ? points[bearingDeg / 45] : String(bearingDeg)}
            </Text>
          );
        })}
      </G>
    </PanelArt>
  ));
});
