import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconAction } from '@/components/common/Action';
import { Glyph } from '@/components/common/Glyph';
import { PLATE_GROWTH } from '@/components/common/Plate';
import { GrowthLimit, Type } from '@/components/common/Type';
import { BearingArrow } from '@/components/compass/BearingArrow';
import { PRESSED, RADIUS, TARGET, useColours } from '@/components/theme/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCompass } from '@/hooks/useCompass';
import { useGoTo } from '@/hooks/useGoTo';
import { useGuide, useGuideControl } from '@/hooks/useGuide';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { formatBearing, formatDistance, joinParts } from '@/utils/general/format';
import { commonStrings } from '@/utils/strings/common';
import { compassStrings } from '@/utils/strings/compass';
import { guideStrings } from '@/utils/strings/guide';

/** The way to the guide's townland, or word that it has been reached. */
export function GuideLine({ heading }: { heading: SharedValue<number> }): ReactNode {
  const strings = useStrings(guideStrings);
  const { points } = useStrings(compassStrings);
  const { close } = useStrings(commonStrings);
  const { guide } = useColours();
  const goTo = useGoTo();
  const nameOf = useLocalName();
  const { end } = useGuideControl();
  const guidance = useGuide();
  const isApproximate = useCompass(({ dialPlace }) => dialPlace?.position.isApproximate);
  useAnnouncement(guidance?.hasArrived ? `${strings.arrived}: ${nameOf(guidance.townland)}` : null);
  if (!guidance) return null;

  const { townland, course, hasArrived } = guidance;
  const figures =
    course &&
    joinParts([
      formatBearing(course.bearingDeg, points),
      !isApproximate && formatDistance(course.distanceM),
    ]);
  return (
    <View testID="guide" style={[styles.line, { backgroundColor: guide }]}>
      <Pressable
        role="button"
        onPress={() => goTo.detail(townland.id)}
        style={({ pressed }) => [styles.body, pressed && PRESSED.plate]}
      >
        {course ? (
          <BearingArrow bearingDeg={course.bearingDeg} heading={heading} tone="onSign" />
        ) : (
          <Glyph name={hasArrived ? 'check' : 'flag'} tone="onSign" size={28} />
        )}
        <GrowthLimit value={PLATE_GROWTH}>
          <View style={styles.words}>
            <View style={styles.top}>
              <Type kind="strong" tone="onSign" style={styles.name}>
                {nameOf(townland)}
              </Type>
              {figures ? (
                <Type kind="strong" tone="onSign" style={styles.figures}>
                  {figures}
                </Type>
              ) : null}
            </View>
            <Type kind="small" tone="onSign">
              {hasArrived ? strings.arrived : course ? strings.caution : strings.waiting}
            </Type>
          </View>
        </GrowthLimit>
      </Pressable>
      <IconAction
        icon="close"
        tone="onSign"
        label={hasArrived ? close : strings.end}
        onPress={end}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TARGET,
    paddingLeft: 8,
    paddingVertical: 5,
  },
  words: { flex: 1 },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  name: { flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
