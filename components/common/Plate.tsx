import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { GrowthLimit } from '@/components/common/Type';
import { PRESSED, RADIUS, useColours } from '@/components/theme/tokens';

const INSET = 4;
const KEYLINE = 2;
const PADDING = 14;
/** What a plate takes from the width of its text. */
export const PLATE_SIDES = 2 * (INSET + KEYLINE + PADDING);
/** Names and labels grow together this far, at which two plates still fit the smallest phone. */
export const PLATE_GROWTH = 1.5;

interface Props {
  kind: 'sign' | 'plate';
  children: ReactNode;
  /** Drawn over the keyline. */
  highlight?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** A road-sign plate with an inset keyline. */
export function Plate({ kind, children, highlight, onPress, testID }: Props): ReactNode {
  const colours = useColours();
  const outer = [styles.outer, { backgroundColor: colours[kind] }];
  const face = (
    <>
      {highlight}
      <View style={[styles.inner, { borderColor: kind === 'sign' ? colours.onSign : colours.ink }]}>
        <GrowthLimit value={PLATE_GROWTH}>{children}</GrowthLimit>
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [outer, pressed && PRESSED.plate]}
    >
      {face}
    </Pressable>
  ) : (
    <View accessible testID={testID} style={outer}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  outer: { borderRadius: RADIUS.plate, padding: INSET },
  inner: {
    borderRadius: RADIUS.plate - INSET,
    borderWidth: KEYLINE,
    paddingHorizontal: PADDING,
    paddingVertical: 7,
  },
});
