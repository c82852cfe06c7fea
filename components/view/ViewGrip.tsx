import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLineUpBy } from '@/hooks/useCompass';
import { useViewActions } from '@/hooks/useLandView';
import { useStrings } from '@/hooks/useSettings';
import { useTurnControls } from '@/hooks/useTurnControls';
import { viewStrings } from '@/utils/strings/view';
import { PANEL_DEG, panelWidthOf } from '@/utils/view/picture/canvas';

/** Takes taps and drags on the View. The land follows the finger, and a swipe up or down is the page's. */
export function ViewGrip({ width }: { width: number }): ReactNode {
  const { tapAt } = useViewActions();
  const lineUpBy = useLineUpBy();
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-6, 6])
          .failOffsetY([-16, 16])
          .onChange(({ changeX }) => lineUpBy((-changeX * PANEL_DEG) / panelWidthOf(width))),
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(8)
          .onEnd(({ x, y }, isTap) => isTap && tapAt(x - width / 2, y)),
      ),
    [lineUpBy, tapAt, width],
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Slider />
      </View>
    </GestureDetector>
  );
}

/** Apart from the gestures, since it renders as the heading changes. */
function Slider(): ReactNode {
  const controls = useTurnControls(useStrings(viewStrings).view, useLineUpBy());
  return <View {...controls} style={StyleSheet.absoluteFill} />;
}
