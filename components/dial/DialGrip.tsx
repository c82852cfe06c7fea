import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconAction } from '@/components/common/Action';
import { useCompass, useTurnBy } from '@/hooks/useCompass';
import { useStrings } from '@/hooks/useSettings';
import { compassPoint, dragTurnDeg } from '@/utils/compass/heading';
import { wholeDeg } from '@/utils/general/format';
import { compassStrings } from '@/utils/strings/compass';

const STEP_DEG = 15;
const TURNS: Record<string, number | undefined> = {
  increment: STEP_DEG,
  decrement: -STEP_DEG,
  ArrowRight: 5,
  ArrowUp: 5,
  ArrowLeft: -5,
  ArrowDown: -5,
  PageUp: 45,
  PageDown: -45,
};

/** Turns the dial by dragging, buttons, keys or a screen reader, when a location is set. */
export function DialGrip({ radius }: { radius: number }): ReactNode {
  const turnBy = useTurnBy();
  const strings = useStrings(compassStrings);
  // Coarse, so that a screen reader does not read out every tremor of the sensor.
  const headingDeg = useCompass((state) => wholeDeg(Math.round((state.headingDeg ?? 0) / 5) * 5));
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(4)
        .onChange(({ x, y, changeX, changeY }) =>
          turnBy(dragTurnDeg(x - radius, y - radius, changeX, changeY)),
        ),
    [turnBy, radius],
  );
  // Only browsers send key events.
  const keys = {
    onKeyDown(event: KeyboardEvent): void {
      const turnDeg = TURNS[event.key];
      if (!turnDeg) return;
      event.preventDefault();
      turnBy(turnDeg);
    },
  };

  return (
    <>
      <GestureDetector gesture={drag}>
        <View
          {...keys}
          accessible
          collapsable={false}
          tabIndex={0}
          accessibilityRole="adjustable"
          aria-label={strings.dial}
          aria-valuemin={0}
          aria-valuemax={359}
          aria-valuenow={headingDeg}
          aria-valuetext={`${headingDeg}°, ${strings.pointNames[compassPoint(headingDeg)]}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => turnBy(TURNS[nativeEvent.actionName] ?? 0)}
          style={{
            position: 'absolute',
            width: radius * 2,
            height: radius * 2,
            borderRadius: radius,
          }}
        />
      </GestureDetector>
      <View style={[styles.corner, styles.left]}>
        <IconAction icon="rotate-left" label={strings.turnLeft} onPress={() => turnBy(-STEP_DEG)} />
      </View>
      <View style={[styles.corner, styles.right]}>
        <IconAction
          icon="rotate-right"
          label={strings.turnRight}
          onPress={() => turnBy(STEP_DEG)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', bottom: -4 },
  left: { left: 0 },
  right: { right: 0 },
});
