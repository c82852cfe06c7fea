import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BothNames } from '@/components/common/BothNames';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useGoTo } from '@/hooks/useGoTo';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { useWater } from '@/hooks/useWater';
import { edgeAhead } from '@/utils/compass/noTownland';
import { formatDistance } from '@/utils/general/format';
import { compassStrings } from '@/utils/strings/compass';

export const FacingCard = memo(function FacingCard(): ReactNode {
  const strings = useStrings(compassStrings);
  const goTo = useGoTo();
  const nameOf = useLocalName();
  const { ahead } = useColours();
  const water = useWater(useCompass(({ dialPlace }) => dialPlace?.surroundings.centre));
  const { label, townland, distance, note } = useCompass((state) => {
    const { dialPlace, facing, facingDeg } = state;
    const card = {
      label: state.isHeadingLive ? strings.facing : strings.facingLastKnown,
      townland: facing?.townland,
      distance: null,
    };
    if (!dialPlace?.current || facingDeg === null) return { ...card, note: null };
    if (dialPlace.position.isApproximate) return { ...card, note: strings.noDistances };
    if (facing) {
      const note = facing.isAcrossGap ? strings.acrossGap : null;
      return { ...card, distance: formatDistance(facing.distanceM), note };
    }
    const edge = edgeAhead(dialPlace, facingDeg, water?.isWaterAt);
    if (!edge) return { ...card, note: strings.still(nameOf(dialPlace.current)) };
    const say = edge.isWater ? strings.watersEdge : strings.townlandsEdge;
    return { ...card, note: say(formatDistance(edge.distanceM)) };
  });
  return (
    <Plate kind="plate" testID="facing-card" onPress={townland && (() => goTo.detail(townland.id))}>
      <View style={styles.top}>
        <Type kind="label" tone="muted" style={styles.label}>
          {label}
        </Type>
        {distance && (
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
      {note && (
        <Type kind={townland ? 'label' : 'strong'} tone="muted">
          {note}
        </Type>
      )}
    </Plate>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', columnGap: 8, minHeight: 32 },
  label: { flex: 1 },
  distance: {
    paddingHorizontal: 8,
    paddingTop: 2,
    borderRadius: 4,
    overflow: 'hidden',
    fontVariant: ['tabular-nums'],
  },
});
