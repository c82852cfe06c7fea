import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/common/Type';
import { useCompass } from '@/hooks/useCompass';
import { useLocation } from '@/hooks/useLocation';
import { useStrings } from '@/hooks/useSettings';
import { compassPoint } from '@/utils/compass/heading';
import { formatGridReference } from '@/utils/coordinates/irishGrid';
import { joinParts, wholeDeg } from '@/utils/general/format';
import { formatAccuracy } from '@/utils/location/describeFix';
import { livePlaceOf } from '@/utils/location/locationState';
import { compassStrings } from '@/utils/strings/compass';

/** The heading and the position, in figures. */
export function Readout(): ReactNode {
  return (
    <View style={styles.readout}>
      <Heading />
      <GridReference />
    </View>
  );
}

function Heading(): ReactNode {
  const { points, noHeading, lastKnownHeading } = useStrings(compassStrings);
  const degrees = useCompass(({ headingDeg }) =>
    headingDeg === null ? null : wholeDeg(headingDeg),
  );
  const isLive = useCompass(({ isHeadingLive }) => isHeadingLive);
  return degrees === null ? (
    <Type kind="small" tone="muted">
      {noHeading}
    </Type>
  ) : (
    <Type kind="title" testID="heading" tone={isLive ? undefined : 'muted'} style={styles.figures}>
      {joinParts([`${degrees}° ${points[compassPoint(degrees)]}`, !isLive && lastKnownHeading])}
    </Type>
  );
}

function GridReference(): ReactNode {
  const { gridReference } = useStrings(compassStrings);
  const position = useLocation((state) => livePlaceOf(state)?.position);
  const reference = position && formatGridReference(position);
  if (!position || !reference) return null;
  const text = joinParts(
    [reference, position.source === 'gps' && formatAccuracy(position.accuracyM)],
    '  ',
  );
  return (
    <Type
      kind="strong"
      tone="muted"
      testID="grid-reference"
      accessibilityLabel={`${gridReference} ${text}`}
      style={styles.figures}
    >
      {text}
    </Type>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: 28,
  },
  figures: { fontVariant: ['tabular-nums'] },
});
