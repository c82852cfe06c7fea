import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { OWN_LAYER } from '@/components/theme/tokens';

/** A box of this size in the middle of its parent, whatever the parent's size. */
export function centred(width: number, height = width): ViewStyle {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}

interface LayerProps {
  /** From the middle to each side, in points. */
  half: number;
  /** The drawing's units to a point. */
  fineness?: number;
  children: ReactNode;
}

/** A square drawing with 0, 0 at its centre. */
export function Layer({ half, fineness = 1, children }: LayerProps): ReactNode {
  const units = half * fineness;
  return (
    <View style={centred(half * 2)}>
      <Svg
        width={half * 2}
        height={half * 2}
        viewBox={`${-units} ${-units} ${units * 2} ${units * 2}`}
      >
        {children}
      </Svg>
    </View>
  );
}

interface TurningProps {
  heading: SharedValue<number>;
  children: ReactNode;
  testID?: string;
}

/** Keeps north to the north, with no render. */
export function Turning({ heading, ...rest }: TurningProps): ReactNode {
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  return <Animated.View {...rest} style={[StyleSheet.absoluteFill, OWN_LAYER, turned]} />;
}
