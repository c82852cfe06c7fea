import { createContext, type ReactNode, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Colours, TYPE, useColours } from '@/components/theme/tokens';

export type Tone = Exclude<keyof Colours, 'isDark'>;

/** How far the text inside grows with the user's text size. */
export const GrowthLimit = createContext<number | undefined>(undefined);

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  tone?: Tone;
}

export function Type({ kind = 'body', tone = 'ink', style, ...props }: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={useContext(GrowthLimit)}
      {...props}
      style={[TYPE[kind], { color: useColours()[tone] }, style]}
    />
  );
}
