import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeout } from '@/hooks/useTimeout';

/** Longer than the gap in a double tap, and shorter than it takes to read a new screen. */
const GUARD_MS = 400;

/** Covers a screen that has just appeared, so that the second half of a double tap presses nothing. */
export function TapGuard(): ReactNode {
  const [isUp, setUp] = useState(true);
  useTimeout(isUp, GUARD_MS, () => setUp(false));
  // React Native would drop a view that draws nothing, and touches would pass.
  return isUp && <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
