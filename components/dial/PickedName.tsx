import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BothNames } from '@/components/common/BothNames';
import { Glyph } from '@/components/common/Glyph';
import { RADIUS, TARGET, useColours } from '@/components/theme/tokens';
import { useGoTo } from '@/hooks/useGoTo';
import type { Townland } from '@/utils/data/townland';
import type { Point } from '@/utils/dial/dialPlane';

/** Clears the fingertip. */
const OFFSET = 26;

export interface Picked {
  townland: Townland;
  /** Where the tap was, from the dial's middle. */
  point: Point;
}

/** Both names of a tapped shape, leading to its Detail. */
export function PickedName({ townland, point, radius }: Picked & { radius: number }): ReactNode {
  const { plate, note, ink } = useColours();
  const goTo = useGoTo();
  const side =
    point.y < 0 ? { top: radius + point.y + OFFSET } : { bottom: radius - point.y + OFFSET };
  return (
    <View style={[styles.band, side]}>
      <Pressable
        role="button"
        testID="picked"
        onPress={() => goTo.detail(townland.id)}
        style={({ pressed }) => [
          styles.plate,
          { backgroundColor: pressed ? note : plate, borderColor: ink },
        ]}
      >
        <View style={styles.names}>
          <BothNames {...townland} size="small" />
        </View>
        <Glyph name="chevron-right" tone="muted" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 8,
    right: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  names: { flexShrink: 1 },
});
