import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import type { Tone } from '@/components/common/Type';
import { useColours } from '@/components/theme/tokens';

/** An icon that only decorates its label. */
export function Glyph({
  name,
  tone = 'ink',
  size = 24,
}: {
  name: string;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Icon source={name} size={size} color={useColours()[tone]} allowFontScaling={false} />
    </View>
  );
}
