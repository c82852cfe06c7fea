import { Appearance } from 'react-native';
import { create } from 'zustand';

// Not useColorScheme, which in a browser reads the media query on every render. Chromium sends no
// event for a change that has been read already, so a render at that moment would keep the old theme.
export const useIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark', true));
