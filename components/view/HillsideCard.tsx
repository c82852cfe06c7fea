import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/common/Action';
import { BothNames } from '@/components/common/BothNames';
import { Type } from '@/components/common/Type';
import { useViewColours } from '@/components/theme/viewColours';
import { useCompass } from '@/hooks/useCompass';
import { useGoTo } from '@/hooks/useGoTo';
import { useNamedSight, useViewActions } from '@/hooks/useLandView';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/general/format';
import { viewStrings } from '@/utils/strings/view';
import type { Sight } from '@/utils/view/picture/sights';
import { summitLabel } from '@/utils/view/summits';

type Words = Pick<Sight, 'townland' | 'summit' | 'isWater'> & {
  isTapped: boolean;
  distance: string;
};

function wordsOf({ townland, summit, isWater, distanceM }: Sight, isTapped: boolean): Words {
  return { townland, summit, isWater, isTapped, distance: formatDistance(distanceM) };
}

/** Names the hillside on the sight line, or whatever was tapped. */
export function HillsideCard({ minHeight }: { minHeight: number }): ReactNode {
  const strings = useStrings(viewStrings);
  const { card } = useViewColours();
  const nameOf = useLocalName();
  const goTo = useGoTo();
  const { clearTap } = useViewActions();
  const { currentId, isApproximate } = useCompass(({ dialPlace }) => ({
    currentId: dialPlace?.current?.id,
    isApproximate: dialPlace?.position.isApproximate,
  }));
  const named = useNamedSight(wordsOf);
  if (!named) return <View style={{ minHeight, backgroundColor: card }} />;

  const { townland, summit, isWater, isTapped, distance } = named;
  const isOwn = !isTapped && (!townland || townland.id === currentId);
  const lead = isTapped ? strings.tapped : isOwn ? strings.ownGround : strings.lookingAt;
  return (
    <View style={[styles.card, { minHeight, backgroundColor: card }]}>
      <Pressable
        role="button"
        testID="hillside-card"
        disabled={!townland}
        onPress={() => townland && goTo.detail(townland.id)}
        style={({ pressed }) => [styles.words, pressed && styles.pressed]}
      >
        <View style={styles.top}>
          <Type kind="label" style={styles.lead}>
            {summit ? summitLabel(summit, nameOf) : lead}
          </Type>
          {!isOwn && !isApproximate && (
            <Type kind="strong" style={styles.distance}>
              {distance}
            </Type>
          )}
        </View>
        {townland ? (
          <BothNames {...townland} size="medium" />
        ) : (
          <Type kind="title">{isWater ? strings.water : strings.noTownland}</Type>
        )}
      </Pressable>
      {isTapped && <IconAction icon="close" label={strings.backToLine} onPress={clearTap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingLeft: 28, paddingRight: 16, paddingVertical: 5 },
  top: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  lead: { flex: 1 },
  distance: { fontVariant: ['tabular-nums'] },
  pressed: { opacity: 0.7 },
});
