import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_500Medium_Italic } from '@expo-google-fonts/overpass/500Medium_Italic';
import { Overpass_700Bold } from '@expo-google-fonts/overpass/700Bold';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { type Colours, FONTS } from '@/components/theme/tokens';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [hasFonts, fontError] = useFonts({
    Overpass_400Regular,
    Overpass_500Medium_Italic,
    Overpass_700Bold,
  });
  // If the fonts fail, the system's will do.
  if (!hasFonts && !fontError) return null;
  return (
    <>
      <StatusBar style="auto" />
      {children}
    </>
  );
}

export function navigationTheme(colours: Colours): Theme {
  const bold = { fontFamily: FONTS.bold, fontWeight: 'normal' } as const;
  return {
    dark: colours.isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colours.accent,
      background: colours.ground,
      card: colours.plate,
      text: colours.ink,
      border: colours.rule,
    },
    fonts: { regular: { ...bold, fontFamily: FONTS.regular }, medium: bold, bold, heavy: bold },
  };
}
