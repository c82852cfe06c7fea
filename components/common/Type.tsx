import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Colours, TYPE, useColours } from '@/components/theme/tokens';

export type Tone = Exclude<keyof Colours, 'isDark'>;

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  tone?: Tone;
}

export function Type({ kind = 'body', tone = 'ink', style, ...props }: Props): ReactNode {
  return <Text {...props} style={[TYPE[kind], { color: useColours()[tone] }, style]} />;
}
