import { memo, type ReactNode } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import { Layer } from '@/components/dial/Layer';
import { FONTS, useColours } from '@/components/theme/tokens';
import { useStrings } from '@/hooks/useSettings';
import { compassStrings } from '@/utils/strings/compass';

export const RING_WIDTH = 30;
const EVERY_5_DEG = Array.from({ length: 72 }, (_, i) => i * 5);

/** The graduated ring, north up. */
export const DialRing = memo(function DialRing({ radius }: { radius: number }): ReactNode {
  const { sign, onSign, onSignMuted, ahead } = useColours();
  const { points } = useStrings(compassStrings);
  const inner = radius - RING_WIDTH;
  const at = (degrees: number, distance: number): string => {
    const radians = (degrees * Math.PI) / 180;
    return `${(Math.sin(radians) * distance).toFixed(2)} ${(-Math.cos(radians) * distance).toFixed(2)}`;
  };
  const ticks = EVERY_5_DEG.filter((degrees) => (degrees + 5) % 30 > 10)
    .map((degrees) => `M${at(degrees, inner + 9)}L${at(degrees, inner + (degrees % 10 ? 15 : 19))}`)
    .join('');

  return (
    <Layer radius={radius}>
      <Circle r={radius - RING_WIDTH / 2} stroke={sign} strokeWidth={RING_WIDTH} fill="none" />
      <Circle r={radius - 3.5} stroke={onSign} strokeWidth={1.5} fill="none" />
      <Path d={ticks} stroke={onSignMuted} strokeWidth={1.5} />
      {EVERY_5_DEG.filter((degrees) => degrees % 30 === 0).map((degrees) => {
        const isCardinal = degrees % 90 === 0;
        return (
          <G key={degrees} transform={`rotate(${degrees})`}>
            <Text
              y={-inner - (isCardinal ? 6 : 9)}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={isCardinal ? 20 : 12}
              fill={degrees === 0 ? ahead : onSign}
            >
              {isCardinal ? points[degrees / 45] : String(degrees)}
            </Text>
          </G>
        );
      })}
    </Layer>
  );
});
