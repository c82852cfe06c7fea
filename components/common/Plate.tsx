import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADIUS, useColours } from '@/components/theme/tokens';

const INSET = 4;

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
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [outer, pressed && styles.pressed]}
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
    borderWidth: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { opacity: 0.8 },
});
