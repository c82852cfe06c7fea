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

/** The View and its card, as one panel. A long name grows the card over the foreground, so nothing moves. */
export function ViewFigure({ width, height, cardHeight, heading }: Props): ReactNode {
  const { sign } = useColours();
  return (
    <View style={[styles.panel, { width, height }]}>
      <View>
        <LandView width={width} height={height - cardHeight} heading={heading} />
        <FollowPhone />
      </View>
      <View style={styles.card}>
        <HillsideCard minHeight={cardHeight} />
      </View>
      <View style={[styles.keyline, { borderColor: sign }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', borderRadius: RADIUS.plate, overflow: 'hidden' },
  card: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  keyline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.plate,
    pointerEvents: 'none',
  },
});
