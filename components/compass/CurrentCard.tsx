import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { BothNames } from '@/components/common/BothNames';
import { Plate } from '@/components/common/Plate';
import { Type } from '@/components/common/Type';
import { OWN_LAYER, RADIUS, useColours } from '@/components/theme/tokens';
import { useGoTo } from '@/hooks/useGoTo';
import { useFixStatus, useLocation } from '@/hooks/useLocation';
import { usePulse } from '@/hooks/usePulse';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { isEstimated } from '@/utils/data/townland';
import { joinParts } from '@/utils/general/format';
import { commonStrings } from '@/utils/strings/common';
import { compassStrings } from '@/utils/strings/compass';

/** With large text, a phone shrinks the line back toward its usual size before cutting it. */
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.67 };

export const CurrentCard = memo(function CurrentCard(): ReactNode {
  const strings = useStrings(compassStrings);
  const goTo = useGoTo();
  const common = useStrings(commonStrings);
  const localName = useLocalName();
  const fix = useFixStatus();
  const { current, near } = useLocation(({ place }) => ({
    current: place?.current,
    near: place?.nearBoundaryWith,
  }));
  if (!current) return null;

  const isLive = fix.status !== 'lastKnown';
  const mayBeNear = fix.status === 'good' && !isEstimated(current);
  const doubts = joinParts([
    fix.status === 'approximate' && fix.text,
    isEstimated(current) && common.boundaryEstimated,
    isLive && near && strings.nearBoundary(localName(near)),
  ]);

  return (
    <Plate
      kind={isLive ? 'sign' : 'plate'}
      testID="current-card"
      onPress={() => goTo.detail(current.id)}
      highlight={isLive && <Glow />}
    >
      <View style={styles.top}>
        <Type kind="label" tone={isLive ? 'onSignMuted' : 'muted'}>
          {isLive ? strings.youAreIn : fix.text}
        </Type>
        <Type kind="label" tone={isLive ? 'onSignMuted' : 'muted'}>
          {common.county(current)}
        </Type>
      </View>
      <BothNames {...current} size="large" tone={isLive ? 'onSign' : 'muted'} />
      {/* With the GPS there is always one line, so that nothing moves as a doubt comes or goes. */}
      {(doubts || fix.status !== 'simulated') && (
        <Type kind="small" tone={isLive ? 'onSignMuted' : 'muted'} {...(mayBeNear && ONE_LINE)}>
          <Type kind="label" tone={isLive ? 'ahead' : 'muted'}>
            {doubts}
          </Type>
          {fix.status === 'good' && !near ? `${doubts && ' • '}${fix.text}` : '\u00a0'}
        </Type>
      )}
    </Plate>
  );
});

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
  },
  glow: {
    ...OWN_LAYER,
    position: 'absolute',
    top: -4,
    right: -4,
    bottom: -4,
    left: -4,
    borderWidth: 4,
    borderRadius: RADIUS.plate + 4,
  },
});
