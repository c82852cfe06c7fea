import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A drawing that fills the dial, with 0, 0 at its centre. */
export function Layer({ radius, children }: { radius: number; children: ReactNode }): ReactNode {
  const size = radius * 2;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
        {children}
      </Svg>
    </View>
  );
}
