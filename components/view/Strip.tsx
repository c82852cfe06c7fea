import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useColours } from '@/components/theme/tokens';
import { GroundPanel } from '@/components/view/GroundPanel';
import { NamedGround } from '@/components/view/NamedGround';
import { OWN_LAYER } from '@/components/view/PanelArt';
import { Tape } from '@/components/view/Tape';
import { ViewLabel } from '@/components/view/ViewLabel';
import { useCompass } from '@/hooks/useCompass';
import { useLandView } from '@/hooks/useLandView';
import {
  PANEL_COUNT,
  panelAtSlot,
  panelWidthOf,
  type Size,
  SLOTS,
} from '@/utils/view/picture/canvas';
import { viewPlaceOf } from '@/utils/view/viewPlace';

const MARK = 14;

/** The whole circle as one long drawing. Turning only slides it, with no render. */
export function Strip({
  width,
  height,
  heading,
}: Size & { heading: SharedValue<number> }): ReactNode {
  const { ink, plate } = useColours();
  const { picture, panels, tapped } = useLandView((state) => state);
  const { hasPlace, currentId } = useCompass((state) => ({
    hasPlace: viewPlaceOf(state) !== null,
    currentId: state.dialPlace?.current?.id,
  }));
  const panelWidth = panelWidthOf(width);
  const roundWidth = panelWidth * PANEL_COUNT;
  const slid = useAnimatedStyle(() => {
    const turns = heading.get() / 360;
    return { transform: [{ translateX: width / 2 - (turns - Math.floor(turns)) * roundWidth }] };
  });
  const frame = { panelWidth, height, currentId };
  // Each end of the strip runs on into the other for half the View's width.
  const shiftsOf = (x: number, span: number): number[] =>
    [-roundWidth, 0, roundWidth].filter(
      (shift) => x + shift + span > -panelWidth && x + shift < roundWidth + panelWidth,
    );

  return (
    <Animated.View testID="view-strip" style={[styles.strip, { width: roundWidth }, slid]}>
      {hasPlace && picture && (
        <>
          {SLOTS.map((slot) => {
            const panel = panels[panelAtSlot(slot)];
            return panel && <GroundPanel key={slot} panel={panel} slot={slot} {...frame} />;
          })}
          <NamedGround {...frame} />
          {picture.labels.map(
            (label, i) =>
              panels[panelAtSlot(Math.floor(label.sight.x / panelWidth))] &&
              shiftsOf(label.x, label.width).map((shift) => (
                <ViewLabel key={`${i} ${shift}`} label={label} shift={shift} />
              )),
          )}
          {tapped &&
            shiftsOf(tapped.x - MARK, 2 * MARK).map((shift) => (
              <View
                key={shift}
                style={[
                  styles.mark,
                  {
                    left: tapped.x + shift,
                    top: tapped.y,
                    backgroundColor: ink,
                    borderColor: plate,
                  },
                ]}
              />
            ))}
        </>
      )}
      <Tape panelWidth={panelWidth} />
    </Animated.View>
  );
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
