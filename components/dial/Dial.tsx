import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { DialGrip } from '@/components/dial/DialGrip';
import { DialGround, FacedGround } from '@/components/dial/DialGround';
import { DialName } from '@/components/dial/DialName';
import { DialRay } from '@/components/dial/DialRay';
import { DialRing, RING_WIDTH } from '@/components/dial/DialRing';
import { Layer } from '@/components/dial/Layer';
import { useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useLocation } from '@/hooks/useLocation';
import { dialSceneOf } from '@/utils/dial/dialScene';

interface Props {
  radius: number;
  heading: SharedValue<number>;
  showsFacing: boolean;
}

/** The ground around the walker inside a compass ring, with the way ahead at the top. */
export function Dial({ radius, heading, showsFacing }: Props): ReactNode {
  const { gap, plate, ink, ahead, onAhead } = useColours();
  const place = useCompass(({ dialPlace }) => dialPlace);
  const hasHeading = useCompass(({ headingDeg }) => headingDeg !== null);
  const canTurn = useLocation(({ simulatedLocation }) => simulatedLocation !== null);
  const reach = radius - RING_WIDTH;
  const scene = useMemo(() => place && dialSceneOf(place, reach), [place, reach]);
  const disc = { width: radius * 2, height: radius * 2, borderRadius: radius };

  return (
    <View style={styles.dial}>
      <View aria-hidden style={[disc, styles.clipped]}>
        <View
          style={[styles.ground, { borderRadius: radius, backgroundColor: scene ? gap : plate }]}
        >
          {scene && (
            <View style={[disc, styles.underRing]}>
              <Turning heading={heading}>
                <DialGround scene={scene} radius={radius} currentId={place?.current?.id} />
                {showsFacing && <FacedGround scene={scene} radius={radius} />}
              </Turning>
              {showsFacing && (
                <DialRay radius={radius} reach={reach} pointsPerM={scene.pointsPerM} />
              )}
            </View>
          )}
        </View>
        <Turning heading={heading} testID="dial">
          {scene?.labels.map((label) => (
            <DialName key={label.townland.id} {...label} radius={radius} heading={heading} />
          ))}
          <DialRing radius={radius} />
        </Turning>
        <Layer radius={radius}>
          {place && scene && (
            <Circle
              r={Math.min(reach, place.position.accuracyM * scene.pointsPerM)}
              fill={ink}
              opacity={0.14}
            />
          )}
          {scene && <Circle r={6.5} fill={ink} stroke={plate} strokeWidth={2.5} />}
          {hasHeading && (
            <Path
              d={`M0 ${-reach - 3}l8 14h-16z`}
              fill={ahead}
              stroke={onAhead}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          )}
        </Layer>
      </View>
      {canTurn && <DialGrip radius={radius} />}
    </View>
  );
}

function Turning(props: {
  heading: SharedValue<number>;
  children: ReactNode;
  testID?: string;
}): ReactNode {
  const { heading, ...rest } = props;
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  return <Animated.View {...rest} style={[StyleSheet.absoluteFill, turned]} />;
}

/** The ground stops under the ring, so that none of it fringes the rim. */
const UNDER_RING = RING_WIDTH / 2;

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
  clipped: { overflow: 'hidden' },
  ground: { flex: 1, margin: UNDER_RING, overflow: 'hidden' },
  underRing: { position: 'absolute', left: -UNDER_RING, top: -UNDER_RING },
});
