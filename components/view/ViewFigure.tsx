import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { FollowPhone } from '@/components/compass/FollowPhone';
import { RADIUS, useColours } from '@/components/theme/tokens';
import { HillsideCard } from '@/components/view/HillsideCard';
import { LandView } from '@/components/view/LandView';
import type { Size } from '@/utils/view/picture/canvas';

/** Its usual height, at the usual size of text. */
export const HILLSIDE_CARD_HEIGHT = 88;

interface Props extends Size {
  cardHeight: number;
  heading: SharedValue<number>;
}

/**
 * The View and its card, as one panel. A long name grows the card and crops the foreground, so the
 * land stays still and the buttons at its foot stay in reach.
 */
export function ViewFigure({ width, height, cardHeight, heading }: Props): ReactNode {
  const { sign } = useColours();
  return (
    <View style={[styles.panel, { width, height }]}>
      <View style={styles.land}>
        <LandView width={width} height={height - cardHeight} heading={heading} />
        <FollowPhone />
      </View>
      <HillsideCard minHeight={cardHeight} />
      <View style={[styles.keyline, { borderColor: sign }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', borderRadius: RADIUS.plate, overflow: 'hidden' },
  land: { flexShrink: 1 },
  keyline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.plate,
    pointerEvents: 'none',
  },
});
