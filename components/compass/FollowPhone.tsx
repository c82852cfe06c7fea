import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/common/Glyph';
import { Type } from '@/components/common/Type';
import { RADIUS, TARGET, useColours } from '@/components/theme/tokens';
import { useCompass, useFollowSensor } from '@/hooks/useCompass';
import { useStrings } from '@/hooks/useSettings';
import { dialStrings } from '@/utils/strings/dial';

/** Lies over the foot of the dial or the View once it has been dragged, and gives it back to the sensor. */
export function FollowPhone(): ReactNode {
  const { followPhone, undo } = useStrings(dialStrings);
  const { plate, note, accent } = useColours();
  const follow = useFollowSensor();
  const correction = useCompass(({ correctionDeg }) =>
    correctionDeg === 0
      ? null
      : `${correctionDeg < 0 ? '−' : '+'}${Math.ceil(Math.abs(correctionDeg))}°`,
  );
  if (!follow) return null;
  return (
    <View style={styles.band}>
      <Pressable role="button" onPress={follow} style={styles.target}>
        {({ pressed }) => (
          <View
            style={[styles.face, { backgroundColor: pressed ? note : plate, borderColor: accent }]}
          >
            <Glyph name={correction ? 'undo' : 'cellphone'} tone="accent" size={18} />
            <Type kind="label" tone="accent" maxFontSizeMultiplier={1.3}>
              {correction ? undo(correction) : followPhone}
            </Type>
          </View>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  target: { minHeight: TARGET, justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
