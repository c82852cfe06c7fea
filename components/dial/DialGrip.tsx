import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconAction } from '@/components/common/Action';
import { useTurnBy } from '@/hooks/useCompass';
import { useLocation } from '@/hooks/useLocation';
import { useStrings } from '@/hooks/useSettings';
import { TURN_STEP_DEG, useTurnControls } from '@/hooks/useTurnControls';
import { dragTurnDeg } from '@/utils/compass/heading';
import type { Point } from '@/utils/dial/dialPlane';
import { dialStrings } from '@/utils/strings/dial';

function useCanTurn(): boolean {
  return useLocation(({ simulatedLocation }) => simulatedLocation !== null);
}

interface Props {
  radius: number;
  /** From the dial's middle. */
  onTap: (point: Point) => void;
}

/** Takes taps and, at a set location, drags. One that starts up or down is left to scroll the page. */
export function DialGrip({ radius, onTap }: Props): ReactNode {
  const turnBy = useTurnBy();
  const canTurn = useCanTurn();
  const drag = Gesture.Pan()
    .enabled(canTurn)
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-16, 16])
    .onChange(({ x, y, changeX, changeY }) =>
      turnBy(dragTurnDeg(x - radius, y - radius, changeX, changeY)),
    );
  const tap = Gesture.Tap()
    .withTestId('dial-tap')
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }, isTap) => {
      if (isTap) onTap({ x: x - radius, y: y - radius });
    });
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={[StyleSheet.absoluteFill, { borderRadius: radius }]}>
        {canTurn && <Slider radius={radius} />}
      </View>
    </GestureDetector>
  );
}

/** Apart from the grip, since it renders as the heading changes. */
function Slider({ radius }: { radius: number }): ReactNode {
  const controls = useTurnControls(useStrings(dialStrings).dial, useTurnBy());
  return <View {...controls} style={[StyleSheet.absoluteFill, { borderRadius: radius }]} />;
}

export const TurnButtons = memo(function TurnButtons(): ReactNode {
  const turnBy = useTurnBy();
  const { turnLeft, turnRight } = useStrings(dialStrings);
  return (
    useCanTurn() && (
      <View style={styles.corner}>
        <IconAction icon="rotate-right" label={turnRight} onPress={() => turnBy(TURN_STEP_DEG)} />
        <IconAction icon="rotate-left" label={turnLeft} onPress={() => turnBy(-TURN_STEP_DEG)} />
      </View>
    )
  );
});

const styles = StyleSheet.create({ corner: { position: 'absolute', left: 0, bottom: 0 } });
