import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Type } from '@/components/common/Type';
import { useLocalName } from '@/hooks/useSettings';
import { type DialLabel, LABEL_WIDTH } from '@/utils/dial/dialLabels';

const HEIGHT = 28;

interface Props extends DialLabel {
  radius: number;
  heading: SharedValue<number>;
}

/** A townland's name, which rides on the dial and stays level. */
export function DialName({ townland, x, y, radius, heading }: Props): ReactNode {
  const nameOf = useLocalName();
  const level = useAnimatedStyle(() => ({ transform: [{ rotate: `${heading.get()}deg` }] }));
  return (
    <Animated.View
      style={[
        styles.box,
        { left: radius + x - LABEL_WIDTH / 2, top: radius + y - HEIGHT / 2 },
        level,
      ]}
    >
      <Type kind="label" allowFontScaling={false} numberOfLines={2} style={styles.text}>
        {nameOf(townland)}
      </Type>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', width: LABEL_WIDTH, height: HEIGHT, justifyContent: 'center' },
  text: { fontSize: 11, lineHeight: HEIGHT / 2, textAlign: 'center' },
});
