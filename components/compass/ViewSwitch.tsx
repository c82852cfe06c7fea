import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { Type } from '@/components/common/Type';
import { PRESSED, RADIUS, TARGET, useColours } from '@/components/theme/tokens';
import { useManifest } from '@/hooks/useDevice';
import { useSetting, useStrings } from '@/hooks/useSettings';
import { dialStrings } from '@/utils/strings/dial';

/** On a narrower screen, or with larger text, the header has room only for its icon. */
const LABELLED_FROM_WIDTH = 375;

/** Swaps the dial for the View, and back. It is absent where the data has no terrain. */
export function ViewSwitch(): ReactNode {
  const strings = useStrings(dialStrings);
  const { accent } = useColours();
  const [showsView, setShowsView] = useSetting('showsView');
  const { width, fontScale } = useWindowDimensions();
  if (!useManifest().hasTerrain) return null;
  const label = showsView ? strings.showDial : strings.showView;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => setShowsView(!showsView)}
      style={({ pressed }) => [styles.target, pressed && PRESSED.control]}
    >
      <View style={[styles.face, { borderColor: accent }]}>
        <Glyph name={showsView ? 'compass-outline' : 'terrain'} tone="accent" size={22} />
        {width / fontScale >= LABELLED_FROM_WIDTH && (
          <Type kind="label" tone="accent">
            {label}
          </Type>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 34,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
