import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColours } from '@/components/theme/tokens';
import { useFacingEffect } from '@/hooks/useCompass';

const WIDTH = 3;
const TIP = 11;

interface Props {
  radius: number;
  /** The radius of the ground that shows inside the ring. */
  reach: number;
  pointsPerM: number;
}

/** The line from the walker to the boundary ahead. Its length changes with no render. */
export function DialRay({ radius, reach, pointsPerM }: Props): ReactNode {
  const { ink, ahead } = useColours();
  const length = useSharedValue(0);
  useFacingEffect(
    useCallback(
      (facing) => {
        // With no boundary in view, the tip hides under the ring.
        const points = Math.min(reach + TIP, (facing?.distanceM ?? Infinity) * pointsPerM);
        length.set(withTiming(points, { duration: 90 }));
      },
      [length, reach, pointsPerM],
    ),
  );

  const line = useAnimatedStyle(() => ({
    transform: [{ translateY: -length.get() / 2 }, { scaleY: length.get() / radius }],
  }));
  const tip = useAnimatedStyle(() => ({ transform: [{ translateY: -length.get() }] }));
  return (
    <>
      <Animated.View
        style={[
          styles.line,
          { left: radius - WIDTH / 2, top: radius / 2, height: radius, backgroundColor: ink },
          line,
        ]}
      />
      <Animated.View
        testID="dial-ray-tip"
        style={[
          styles.tip,
          {
            left: radius - TIP / 2,
            top: radius - TIP / 2,
            backgroundColor: ahead,
            borderColor: ink,
          },
          tip,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: WIDTH },
  tip: { position: 'absolute', width: TIP, height: TIP, borderRadius: TIP / 2, borderWidth: 2 },
});
