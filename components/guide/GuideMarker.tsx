import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { useColours } from '@/components/theme/tokens';

export const MARKER_SIZE = 28;

/** The flag that stands for the guide's townland. */
export function GuideMarker(): ReactNode {
  const { guide, onSign } = useColours();
  return (
    <View
      testID="guide-marker"
      style={[styles.disc, { backgroundColor: guide, borderColor: onSign }]}
    >
      <Glyph name="flag" tone="onSign" size={17} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
