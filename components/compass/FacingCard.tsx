import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BothNames } from '@/components/common/BothNames';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { useColours } from '@/components/theme/tokens';
import { useFacing } from '@/hooks/useFacing';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import { compassStrings } from '@/utils/strings/compass';

export const FacingCard = memo(function FacingCard(): ReactNode {
  const strings = useStrings(compassStrings);
  const goTo = useGoTo();
  const { ahead } = useColours();
  const { label, townland, distance, note } = useFacing();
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
