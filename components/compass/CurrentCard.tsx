import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { BothNames } from '@/components/common/BothNames';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { RADIUS, useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useGoTo } from '@/hooks/useGoTo';
import { usePulse } from '@/hooks/usePulse';
import { useStrings } from '@/hooks/useSettings';
import { isEstimated } from '@/utils/data/townland';
import { joinParts } from '@/utils/general/format';
import { isApproximate } from '@/utils/location/position';
import { commonStrings } from '@/utils/strings/common';
import { compassStrings } from '@/utils/strings/compass';

export function CurrentCard(): ReactNode {
  const strings = useStrings(compassStrings);
  const goTo = useGoTo();
  const common = useStrings(commonStrings);
  const { current, staleMinutes, isRough, nearName } = useCompass(
    ({ place, staleMinutes, access }) => ({
      current: place?.current,
      staleMinutes,
      isRough: place !== null && isApproximate(place.position, access),
      nearName: place?.nearBoundaryWith?.nameEn,
    }),
  );
  if (!current) return null;

  const age = (minutes: number): string =>
    minutes < 60 ? strings.minutes(minutes) : strings.hours(Math.floor(minutes / 60));
  const isLive = staleMinutes === null;
  const doubts = [
    isRough && strings.approximate,
    isEstimated(current) && common.boundaryEstimated,
    isLive && !isRough && nearName && strings.nearBoundary(nearName),
  ];

  return (
    <Plate
      kind={isLive ? 'sign' : 'plate'}
      testID="current-card"
      onPress={() => goTo.detail(current.id)}
      highlight={isLive && <Glow />}
    >
      <View style={styles.top}>
        <Type kind="label" tone={isLive ? 'onSignMuted' : 'muted'}>
          {isLive ? strings.youAreIn : strings.lastKnown(age(staleMinutes))}
        </Type>
        <Type kind="label" tone={isLive ? 'onSignMuted' : 'muted'}>
          {common.county(current)}
        </Type>
      </View>
      <BothNames {...current} size="large" tone={isLive ? 'onSign' : 'muted'} />
      {doubts.some(Boolean) && (
        <Type kind="label" tone={isLive ? 'ahead' : 'muted'}>
          {joinParts(doubts)}
        </Type>
      )}
    </Plate>
  );
}

function Glow(): ReactNode {
  const { here } = useColours();
  return (
    <Animated.View testID="pulse" style={[styles.glow, { borderColor: here }, usePulse(0.1)]} />
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 2,
  },
  glow: {
    position: 'absolute',
    top: -4,
    right: -4,
    bottom: -4,
    left: -4,
    borderWidth: 4,
    borderRadius: RADIUS.plate + 4,
  },
});
