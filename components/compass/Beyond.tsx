import { memo, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BothNames } from '@/components/common/BothNames';
import { PLATE_SIDES } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { RADIUS, TARGET, useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useGoTo } from '@/hooks/useGoTo';
import { useLineAhead } from '@/hooks/useLineAhead';
import { useStrings } from '@/hooks/useSettings';
import type { Townland } from '@/utils/data/townland';
import { formatDistance } from '@/utils/general/format';
import { compassStrings } from '@/utils/strings/compass';

/** Lines the text up under that of the Facing card. */
const INDENT = PLATE_SIDES / 2;
const DOT = 10;

/** The townlands that follow the faced one, strung on a line as they are on the dial. */
export const Beyond = memo(function Beyond(): ReactNode {
  const strings = useStrings(compassStrings);
  const isApproximate = useCompass(({ dialPlace }) => dialPlace?.position.isApproximate);
  const [faced, ...beyond] = useLineAhead().crossings;
  // The page would jump under a finger if it grew shorter with each turn.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      testID="beyond"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      {faced && (
        <Type kind="label" tone="muted" role="heading" style={styles.title}>
          {beyond.length > 0 ? strings.beyond : strings.nothingBeyond}
        </Type>
      )}
      {beyond.map(({ townland, distanceM }, i) => (
        <Stop
          key={i}
          townland={townland}
          distance={isApproximate ? null : formatDistance(distanceM)}
          isLast={i === beyond.length - 1}
        />
      ))}
    </View>
  );
});

interface StopProps {
  townland: Townland;
  distance: string | null;
  isLast: boolean;
}

const Stop = memo(function Stop({ townland, distance, isLast }: StopProps): ReactNode {
  const { note, ink, plate, boundary } = useColours();
  const goTo = useGoTo();
  return (
    <Pressable
      role="button"
      onPress={() => goTo.detail(townland.id)}
      style={({ pressed }) => [styles.stop, pressed && { backgroundColor: note }]}
    >
      <View style={[styles.rail, { backgroundColor: boundary, bottom: isLast ? '50%' : 0 }]} />
      <View style={[styles.dot, { backgroundColor: plate, borderColor: ink }]} />
      <View style={styles.names}>
        <Names nameEn={townland.nameEn} nameGa={townland.nameGa} size="small" />
      </View>
      <Type kind="strong" style={styles.distance}>
        {distance}
      </Type>
    </Pressable>
  );
});

/** The distance changes far more often than the names. */
const Names = memo(BothNames);

const styles = StyleSheet.create({
  title: { paddingHorizontal: INDENT },
  stop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    minHeight: TARGET,
    paddingLeft: INDENT + 2 * DOT,
    paddingRight: INDENT,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
  rail: { position: 'absolute', top: 0, left: INDENT + DOT / 2 - 1, width: 2 },
  dot: {
    position: 'absolute',
    top: '50%',
    left: INDENT,
    width: DOT,
    height: DOT,
    marginTop: -DOT / 2,
    borderRadius: DOT / 2,
    borderWidth: 2,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  distance: { fontVariant: ['tabular-nums'] },
});
