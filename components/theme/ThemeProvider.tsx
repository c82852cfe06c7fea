import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_500Medium_Italic } from '@expo-google-fonts/overpass/500Medium_Italic';
import { Overpass_700Bold } from '@expo-google-fonts/overpass/700Bold';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';

import { type Colours, FONTS, RADIUS, TYPE, useColours } from '@/components/theme/tokens';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const theme = useMemo(() => paperTheme(colours), [colours]);
  const [hasFonts, fontError] = useFonts({
    Overpass_400Regular,
    Overpass_500Medium_Italic,
    Overpass_700Bold,
  });
  // If the fonts fail, the system's will do.
  if (!hasFonts && !fontError) return null;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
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

function paperTheme(colours: Colours): MD3Theme {
  const base = colours.isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = configureFonts({
    config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  return {
    ...base,
    // Paper's buttons have corners of five times this.
    roundness: RADIUS.control / 5,
    fonts: { ...fonts, labelLarge: { ...fonts.labelLarge, ...TYPE.strong } },
    colors: {
      ...base.colors,
      primary: colours.accent,
      onPrimary: colours.onAccent,
      background: colours.plate,
      surface: colours.plate,
      surfaceVariant: colours.note,
      onSurface: colours.ink,
      onSurfaceVariant: colours.muted,
      outline: colours.boundary,
      outlineVariant: colours.rule,
      error: colours.error,
    },
  };
}
