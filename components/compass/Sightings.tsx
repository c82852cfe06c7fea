import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { BothNames } from '@/components/common/BothNames';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Type } from '@/components/common/Type';
import { BearingArrow } from '@/components/compass/BearingArrow';
import { useCompass } from '@/hooks/useCompass';
import { useGoTo } from '@/hooks/useGoTo';
import { useStrings } from '@/hooks/useSettings';
import { compassPoint } from '@/utils/compass/heading';
import { formatBearing, formatDistance } from '@/utils/general/format';
import type { Sighting } from '@/utils/location/place';
import { compassStrings } from '@/utils/strings/compass';
import { locationStrings } from '@/utils/strings/location';

interface Props {
  heading: SharedValue<number>;
}

/** The neighbours or, outside coverage, the nearest townland. */
export function Sightings({ heading }: Props): ReactNode {
  const strings = useStrings(compassStrings);
  const { banners } = useStrings(locationStrings);
  const { place, neighbours } = useCompass(({ dialPlace, neighbours }) => ({
    place: dialPlace,
    neighbours,
  }));
  if (place?.nearest) {
    return (
      <Section title={strings.nearest}>
        <SightingRow {...place.nearest} heading={heading} />
      </Section>
    );
  }
  if (!place?.current || !neighbours) return null;
  if (neighbours === 'unreadable') return <Type>{banners.unreadable}</Type>;
  return (
    <Section title={strings.neighbours}>
      {place.position.isApproximate && (
        <Row>
          <Type tone="muted">{strings.noDistances}</Type>
        </Row>
      )}
      {neighbours.map((neighbour) => (
        <SightingRow key={neighbour.townland.id} {...neighbour} heading={heading} />
      ))}
      {neighbours.length === 0 && (
        <Row>
          <Type>{strings.noNeighbours}</Type>
        </Row>
      )}
    </Section>
  );
}

function SightingRow({ townland, distanceM, bearingDeg, heading }: Sighting & Props): ReactNode {
  const { points, pointNames } = useStrings(compassStrings);
  const goTo = useGoTo();
  const isApproximate = useCompass(({ dialPlace }) => dialPlace?.position.isApproximate);
  const point = compassPoint(bearingDeg);
  return (
    <Row
      testID="sighting"
      onPress={() => goTo.detail(townland.id)}
      left={<BearingArrow bearingDeg={bearingDeg} heading={heading} tone="accent" />}
    >
      <View style={styles.columns}>
        <View style={styles.names}>
          <BothNames {...townland} size="small" />
        </View>
        <View style={styles.course}>
          {!isApproximate && <Type kind="strong">{formatDistance(distanceM)}</Type>}
          <Type kind="small" tone="muted" accessibilityLabel={pointNames[point]}>
            {formatBearing(bearingDeg, points)}
          </Type>
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  course: { alignItems: 'flex-end' },
});
