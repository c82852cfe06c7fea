import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { GrowthLimit, Type } from '@/components/common/Type';
import { useCompass } from '@/hooks/useCompass';
import { useLocation } from '@/hooks/useLocation';
import { useStrings } from '@/hooks/useSettings';
import { formatGridReference } from '@/utils/coordinates/irishGrid';
import { formatBearing } from '@/utils/general/format';
import { livePlaceOf } from '@/utils/location/locationState';
import { compassStrings } from '@/utils/strings/compass';

/** These figures have only a corner each. */
const MOST_GROWTH = 1.3;

export const Heading = memo(function Heading(): ReactNode {
  const { points, noHeading, lastKnownHeading } = useStrings(compassStrings);
  const { text, isLive } = useCompass(({ headingDeg, isHeadingLive }) => ({
    text: headingDeg === null ? null : formatBearing(headingDeg, points, '\n'),
    isLive: isHeadingLive,
  }));
  return (
    <GrowthLimit value={MOST_GROWTH}>
      {text && (
        <Type kind="strong" testID="heading" tone={isLive ? 'ink' : 'muted'} style={styles.figures}>
          {text}
        </Type>
      )}
      {!(text && isLive) && (
        <Type kind="small" tone="muted">
          {text ? lastKnownHeading : noHeading}
        </Type>
      )}
    </GrowthLimit>
  );
});

/** Always one line, so that nothing moves when a fix comes or goes. */
export function GridReference(): ReactNode {
  const { gridReference } = useStrings(compassStrings);
  const isFocused = useIsFocused();
  // The grid's library is slow to load, and the townland's name should not wait for it.
  const position = useDeferredValue(
    useLocation((state) => isFocused && livePlaceOf(state)?.position),
  );
  const text = position && !position.isApproximate && formatGridReference(position);
  return (
    <Type
      kind="small"
      tone="muted"
      testID="grid-reference"
      aria-hidden={!text}
      accessibilityLabel={text ? `${gridReference} ${text}` : undefined}
      numberOfLines={1}
      maxFontSizeMultiplier={MOST_GROWTH}
      style={[styles.figures, styles.reference]}
    >
      {text || '\u00a0'}
    </Type>
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  reference: { marginTop: -5 },
});
