import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/common/Type';
import { useColours } from '@/components/theme/tokens';
import { scaleBarOf } from '@/utils/general/scaleBar';

const LONGEST_BAR = 110;

/** Our own, since MapLibre's on phones would be in miles wherever the region's roads are. */
export function ScaleBar({ metresPerPoint }: { metresPerPoint: number }): ReactNode {
  const { ink, plate } = useColours();
  const { label, width } = scaleBarOf(metresPerPoint, LONGEST_BAR);
  return (
    <View testID="scale-bar" style={[styles.plate, { backgroundColor: plate }]}>
      <Type kind="small" maxFontSizeMultiplier={1.5}>
        {label}
      </Type>
      <View style={[styles.bar, { width, borderColor: ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: 4,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0 },
});
