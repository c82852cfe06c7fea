import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { GuideMarker, MARKER_SIZE } from '@/components/guide/GuideMarker';
import { useGuide } from '@/hooks/useGuide';
import { PANEL_DEG, panelWidthOf, TAPE_HEIGHT } from '@/utils/view/picture/canvas';

interface Props {
  width: number;
  heading: SharedValue<number>;
}

/** The guide's flag at its bearing. Out of view, it waits at the side to turn toward. */
export function GuideInView({ width, heading }: Props): ReactNode {
  const bearingDeg = useGuide()?.course?.bearingDeg;
  return bearingDeg !== undefined && <Flag {...{ width, heading, bearingDeg }} />;
}

function Flag({ width, heading, bearingDeg }: Props & { bearingDeg: number }): ReactNode {
  const pointsPerDeg = panelWidthOf(width) / PANEL_DEG;
  const reach = (width - MARKER_SIZE) / 2 - 2;
  const placed = useAnimatedStyle(() => {
    const turns = (bearingDeg - heading.get()) / 360;
    const x = (turns - Math.round(turns)) * 360 * pointsPerDeg;
    return { transform: [{ translateX: Math.max(-reach, Math.min(reach, x)) }] };
  });
  return (
    <Animated.View style={[styles.flag, { left: (width - MARKER_SIZE) / 2 }, placed]}>
      <GuideMarker />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ flag: { position: 'absolute', top: TAPE_HEIGHT - 6 } });
