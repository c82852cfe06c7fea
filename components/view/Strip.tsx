import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { OWN_LAYER, useColours } from '@/components/theme/tokens';
import { GroundPanel } from '@/components/view/GroundPanel';
import { NamedGround } from '@/components/view/NamedGround';
import { PanelNames } from '@/components/view/PanelNames';
import { useLandView } from '@/hooks/useLandView';
import { PANEL_COUNT, panelWidthOf, type Size, SLOTS } from '@/utils/view/picture/canvas';

const MARK = 14;
/** A name can reach into view from one panel further off. */
const NAME_SLOTS = [SLOTS[0] - 1, ...SLOTS, PANEL_COUNT + 1];

interface Props extends Size {
  heading: SharedValue<number>;
}

/** The whole circle as one long drawing. Turning only slides it, with no render. */
export const Strip = memo(function Strip({ width, height, heading }: Props): ReactNode {
  const panelWidth = panelWidthOf(width);
  const roundWidth = panelWidth * PANEL_COUNT;
  const slid = useAnimatedStyle(() => {
    const turns = heading.get() / 360;
    return { transform: [{ translateX: width / 2 - (turns - Math.floor(turns)) * roundWidth }] };
  });
  const frame = { panelWidth, height };
  return (
    <Animated.View style={[styles.strip, { width: roundWidth }, slid]}>
      {SLOTS.map((slot) => (
        <GroundPanel key={slot} slot={slot} {...frame} />
      ))}
      <NamedGround {...frame} />
      <View style={[styles.strip, { width: roundWidth }]}>
        {NAME_SLOTS.map((slot) => (
          <PanelNames key={slot} slot={slot} panelWidth={panelWidth} />
        ))}
        <TapMark roundWidth={roundWidth} />
      </View>
    </Animated.View>
  );
});

function TapMark({ roundWidth }: { roundWidth: number }): ReactNode {
  const { ink, plate } = useColours();
  const tapped = useLandView((state) => state.tapped);
  if (!tapped) return null;
  return [-roundWidth, 0, roundWidth].map((shift) => (
    <View
      key={shift}
      style={[
        styles.mark,
        { left: tapped.x + shift, top: tapped.y, backgroundColor: ink, borderColor: plate },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, ...OWN_LAYER },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    borderRadius: MARK / 2,
    borderWidth: 2.5,
    marginLeft: -MARK / 2,
    marginTop: -MARK / 2,
  },
});
