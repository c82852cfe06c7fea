import { memo, type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DialGround } from '@/components/dial/DialGround';
import { DialLine, Walker } from '@/components/dial/DialLine';
import { DialNames, FacedTag } from '@/components/dial/DialNames';
import { DialRing } from '@/components/dial/DialRing';
import { Turning } from '@/components/dial/Layer';
import { useColours } from '@/components/theme/tokens';
import { useWater } from '@/hooks/useWater';
import { type DialScene, isGapWater } from '@/utils/dial/dialScene';

/** The ground stops under the ring, so that none of it fringes the rim. */
const UNDER_RING = 10;
/** Any smaller, and a sheet's corners would show as the dial comes nearer. */
const LEAST_ZOOM = 0.8;

interface Props {
  scene: DialScene | null;
  radius: number;
  heading: SharedValue<number>;
  showsFacing: boolean;
  pickedId?: string;
}

/** All that is drawn, from the ground up. */
export const DialFace = memo(function DialFace({
  scene,
  radius,
  heading,
  showsFacing,
  pickedId,
}: Props): ReactNode {
  const colours = useColours();
  const sheet = scene?.sheet;
  const water = useWater(sheet?.surroundings.centre);
  const isWater = useMemo(
    () => sheet && water && isGapWater(sheet, water.isWaterAt),
    [sheet, water],
  );
  const backgroundColor = colours[isWater ? 'water' : scene ? 'gap' : 'plate'];
  const zooming = useZooming(sheet?.rangeM);

  return (
    <>
      <View style={[styles.disc, { borderRadius: radius, backgroundColor }]}>
        {scene && (
          <Animated.View style={[StyleSheet.absoluteFill, zooming]}>
            <Turning heading={heading}>
              <DialGround scene={scene} pickedId={pickedId} />
            </Turning>
            {showsFacing && <DialLine sheet={scene.sheet} />}
            <DialNames scene={scene} heading={heading} />
          </Animated.View>
        )}
      </View>
      {scene && <Walker sheet={scene.sheet} />}
      <DialRing radius={radius} heading={heading} />
      {scene && <FacedTag scene={scene} />}
    </>
  );
});

/** Eases from the last range to the new one, so that the eye can follow. */
function useZooming(rangeM?: number): ReturnType<typeof useAnimatedStyle> {
  const zoom = useSharedValue(1);
  const lastM = useRef(rangeM);
  useLayoutEffect(() => {
    if (rangeM && lastM.current) {
      zoom.set(Math.max(LEAST_ZOOM, rangeM / lastM.current));
      zoom.set(withTiming(1, { duration: 280, easing: Easing.out(Easing.cubic) }));
    }
    lastM.current = rangeM;
  }, [rangeM, zoom]);
  return useAnimatedStyle(() => ({ transform: [{ scale: zoom.get() }] }));
}

const styles = StyleSheet.create({
  disc: { flex: 1, margin: UNDER_RING, overflow: 'hidden' },
});
