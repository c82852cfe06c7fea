import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/common/Type';
import { useCompass } from '@/hooks/useCompass';
import { useStrings } from '@/hooks/useSettings';
import { livePlaceOf } from '@/utils/compass/compassState';
import { compassPoint } from '@/utils/compass/heading';
import { formatGridReference } from '@/utils/coordinates/irishGrid';
import { joinParts, wholeDeg } from '@/utils/general/format';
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
  const { points, noHeading } = useStrings(compassStrings);
  const degrees = useCompass(({ headingDeg }) =>
    headingDeg === null ? null : wholeDeg(headingDeg),
  );
  return degrees === null ? (
    <Type kind="small" tone="muted">
      {noHeading}
    </Type>
  ) : (
    <Type kind="title" testID="heading" style={styles.figures}>
      {`${degrees}° ${points[compassPoint(degrees)]}`}
    </Type>
  );
}

function GridReference(): ReactNode {
  const { gridReference } = useStrings(compassStrings);
  const position = useCompass((state) => livePlaceOf(state)?.position);
  const reference = position && formatGridReference(position);
  if (!position || !reference) return null;
  const text = joinParts(
    [reference, position.source === 'gps' && `±${Math.ceil(position.accuracyM)}\u00a0m`],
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
