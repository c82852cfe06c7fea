import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/components/common/Type';
import { type IconName, ICONS } from '@/components/theme/icons';
import { useColours } from '@/components/theme/tokens';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon that only decorates its label. */
export function Glyph({ name, tone = 'ink', size = 24 }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICONS[name]} fill={useColours()[tone]} />
      </Svg>
    </View>
  );
}
