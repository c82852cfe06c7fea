import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BothNames } from '@/components/common/BothNames';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/general/format';
import { compassStrings } from '@/utils/strings/compass';

export function FacingCard(): ReactNode {
  const strings = useStrings(compassStrings);
  const goTo = useGoTo();
  const { ahead } = useColours();
  const { townland, distance, isAcrossGap, isApproximate, isHeadingLive } = useCompass(
    ({ facing, dialPlace, isHeadingLive }) => ({
      isHeadingLive,
      isApproximate: dialPlace?.position.isApproximate,
      townland: facing?.townland,
      distance: facing && formatDistance(facing.distanceM),
      isAcrossGap: facing?.isAcrossGap,
    }),
  );
  return (
    <Plate kind="plate" testID="facing-card" onPress={townland && (() => goTo.detail(townland.id))}>
      <View style={styles.top}>
        <Type kind="label" tone="muted">
          {isHeadingLive ? strings.facing : strings.facingLastKnown}
        </Type>
        {distance && !isApproximate && (
          <Type kind="title" tone="onAhead" style={[styles.distance, { backgroundColor: ahead }]}>
            {distance}
          </Type>
        )}
      </View>
      {townland ? (
        <BothNames {...townland} size="medium" />
      ) : (
        <Type kind="title">{strings.noBoundary}</Type>
      )}
      {(isApproximate || isAcrossGap) && (
        <Type kind="label" tone="muted">
          {isApproximate ? strings.noDistances : strings.acrossGap}
        </Type>
      )}
    </Plate>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  distance: {
    paddingHorizontal: 8,
    paddingTop: 2,
    borderRadius: 4,
    overflow: 'hidden',
    fontVariant: ['tabular-nums'],
  },
});
