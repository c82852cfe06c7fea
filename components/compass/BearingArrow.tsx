import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Glyph } from '@/components/common/Glyph';
import type { Tone } from '@/components/common/Type';
import { OWN_LAYER } from '@/components/theme/tokens';

interface Props {
  bearingDeg: number;
  heading: SharedValue<number>;
  tone: Tone;
}

/** Points the way on the ground, whichever way the phone is turned. */
export function BearingArrow({ bearingDeg, heading, tone }: Props): ReactNode {
  const pointing = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg - heading.get()}deg` }],
  }));
  return (
    <Animated.View style={[OWN_LAYER, pointing]}>
      <Glyph name="arrow-up-bold" tone={tone} size={28} />
    </Animated.View>
  );
}
