import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { centred, Layer, Turning } from '@/components/dial/Layer';
import { GuideMarker, MARKER_SIZE } from '@/components/guide/GuideMarker';
import { FONTS, OWN_LAYER, useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useGuide } from '@/hooks/useGuide';
import { useStrings } from '@/hooks/useSettings';
import { turned } from '@/utils/dial/dialPlane';
import { compassStrings } from '@/utils/strings/compass';

/** A smaller dial has a narrower ring, with no figures on it. */
const FIGURES_FROM_RADIUS = 120;
const EVERY_10_DEG = Array.from({ length: 36 }, (_, i) => i * 10);

export function ringWidthOf(radius: number): number {
  return radius < FIGURES_FROM_RADIUS ? 20 : 26;
}

interface Props {
  radius: number;
  heading: SharedValue<number>;
}

/** The graduated ring, with the mark for straight ahead and the guide's flag. */
export const DialRing = memo(function DialRing({ radius, heading }: Props): ReactNode {
  const { ahead, onAhead } = useColours();
  const hasHeading = useCompass(({ headingDeg }) => headingDeg !== null);
  const bearingDeg = useGuide()?.course?.bearingDeg;
  const width = ringWidthOf(radius);
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.clipped]}>
        <Turning heading={heading} testID="dial">
          <Graduations radius={radius} />
        </Turning>
      </View>
      {hasHeading && (
        <View style={[centred(16, 14), { transform: [{ translateY: width - radius + 3 }] }]}>
          <Svg width={16} height={14}>
            <Path
              d="M8 1l7 12h-14z"
              fill={ahead}
              stroke={onAhead}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
      {bearingDeg !== undefined && (
        <Flag bearingDeg={bearingDeg} radius={radius - width / 2} heading={heading} />
      )}
    </>
  );
});

const Graduations = memo(function Graduations({ radius }: { radius: number }): ReactNode {
  const { sign, onSign, onSignMuted, ahead } = useColours();
  const { points } = useStrings(compassStrings);
  const width = ringWidthOf(radius);
  const hasFigures = radius >= FIGURES_FROM_RADIUS;
  const isLettered = (degrees: number): boolean => degrees % (hasFigures ? 30 : 90) === 0;
  const middle = radius - width / 2 - 1.5;
  const at = (degrees: number, distance: number): string => {
    const { x, y } = turned({ x: 0, y: -distance }, degrees);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const ticks = EVERY_10_DEG.filter(
    (degrees) => !isLettered(degrees) && (hasFigures || degrees % 30 === 0),
  )
    .map((degrees) => `M${at(degrees, middle - 3.5)}L${at(degrees, middle + 3.5)}`)
    .join('');

  return (
    <Layer half={radius}>
      <Circle r={radius - width / 2} stroke={sign} strokeWidth={width} fill="none" />
      <Circle r={radius - 3} stroke={onSign} strokeWidth={1.25} fill="none" />
      <Path d={ticks} stroke={onSignMuted} strokeWidth={1.5} />
      {EVERY_10_DEG.filter(isLettered).map((degrees) => {
        const isCardinal = degrees % 90 === 0;
        const fontSize = isCardinal && hasFigures ? 19 : 14;
        return (
          <G key={degrees} transform={`rotate(${degrees})`}>
            <Text
              y={fontSize * 0.36 - middle}
              textAnchor="middle"
              fontFamily={isCardinal ? FONTS.bold : FONTS.regular}
              fontSize={fontSize}
              fill={degrees === 0 ? ahead : onSign}
            >
              {isCardinal ? points[degrees / 45] : String(degrees)}
            </Text>
          </G>
        );
      })}
    </Layer>
  );
});

function Flag({ bearingDeg, radius, heading }: Props & { bearingDeg: number }): ReactNode {
  const riding = useAnimatedStyle(() => {
    const { x, y } = turned({ x: 0, y: -radius }, bearingDeg - heading.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[centred(MARKER_SIZE), OWN_LAYER, riding]}>
      <GuideMarker />
    </Animated.View>
  );
}

// A turned square's corners would otherwise widen the page.
const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
