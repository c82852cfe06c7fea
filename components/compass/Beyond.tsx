import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BothNames } from '@/components/common/BothNames';
import { Type } from '@/components/common/Type';
import { TARGET, useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { useCrossings } from '@/hooks/useDial';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import type { Townland } from '@/utils/data/townland';
import { formatDistance, joinParts } from '@/utils/general/format';
import { compassStrings } from '@/utils/strings/compass';

/** Lines the names up under those on the Facing card. */
const INDENT = 20;

/** The townlands that follow the faced one, strung on the line as on the dial. */
export function Beyond(): ReactNode {
  const { beyond: title } = useStrings(compassStrings);
  const isApproximate = useCompass(({ dialPlace }) => dialPlace?.position.isApproximate);
  const beyond = useCrossings().slice(1);
  return (
    <View testID="beyond">
      {beyond.map(({ townland, distanceM }, i) => (
        <Stop
          key={i}
          title={title}
          townland={townland}
          distance={isApproximate ? null : formatDistance(distanceM)}
          isFirst={i === 0}
        />
      ))}
    </View>
  );
}

interface StopProps {
  title: string;
  townland: Townland;
  distance: string | null;
  isFirst: boolean;
}

const Stop = memo(function Stop({ title, townland, distance, isFirst }: StopProps): ReactNode {
  const { note, rule } = useColours();
  const goTo = useGoTo();
  return (
    <Pressable
      role="button"
      aria-label={joinParts([title, townland.nameEn, townland.nameGa, distance], ', ')}
      onPress={() => goTo.detail(townland.id)}
      style={({ pressed }) => [
        styles.stop,
        { borderColor: rule },
        pressed && { backgroundColor: note },
      ]}
    >
      <View style={styles.names}>
        <BothNames {...townland} size="small" />
      </View>
      <View style={styles.figures}>
        {isFirst && (
          <Type kind="label" tone="muted">
            {title}
          </Type>
        )}
        <Type kind="strong" style={styles.distance}>
          {distance}
        </Type>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: 8,
    minHeight: TARGET,
    paddingHorizontal: INDENT,
    paddingVertical: 4,
    borderBottomWidth: 1,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  figures: { alignItems: 'flex-end' },
  distance: { fontVariant: ['tabular-nums'] },
});
