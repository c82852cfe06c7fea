import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Type } from '@/components/common/Type';
import { COLUMN, GUTTER, useColours } from '@/components/theme/tokens';
import { useFixStatus, useLocation } from '@/hooks/useLocation';
import { useLocalName, useStrings } from '@/hooks/useSettings';
import { useTimeout } from '@/hooks/useTimeout';
import { joinParts } from '@/utils/general/format';
import { type Banner, bannersOf } from '@/utils/location/locationState';
import { locationStrings } from '@/utils/strings/location';
import { mapStrings } from '@/utils/strings/map';

const NOTICE_MS = 6000;
/** The fix's own status says these more briefly. */
const IN_STATUS: Banner[] = ['simulated', 'approximateOnly'];

interface Props {
  /** The walker has nothing to do with what is in view. As with no position, it speaks only if asked. */
  isQuiet: boolean;
  /** Locate was pressed. */
  isAsked: boolean;
  onDismiss: () => void;
}

/** A line that names the walker's townland, and says in the Compass's words how far to trust the dot. */
export function WalkerStatus({ isQuiet, isAsked, onDismiss }: Props): ReactNode {
  const { banners } = useStrings(locationStrings);
  const { youAreIn } = useStrings(mapStrings);
  const nameOf = useLocalName();
  const colours = useColours();
  const { status, text } = useFixStatus();
  const name = useLocation(({ place }) => place?.current && nameOf(place.current));
  const troubles = useLocation(bannersOf)
    .filter((banner) => !IN_STATUS.includes(banner))
    .map((banner) => banners[banner]);

  useTimeout(isAsked, NOTICE_MS, onDismiss);

  if (isQuiet || status === 'none') {
    return (
      isAsked && (
        <View style={styles.notice}>
          <Notice icon="crosshairs-off" text={joinParts(troubles) || text} />
        </View>
      )
    );
  }
  const here = status !== 'lastKnown' && name && youAreIn(name);
  return (
    <View
      accessible
      testID="walker-status"
      style={[styles.line, { backgroundColor: here ? colours.sign : colours.note }]}
    >
      <Type kind="label" tone={here ? 'onSign' : 'ink'} maxFontSizeMultiplier={1.5}>
        {here || joinParts([name, ...troubles])}
      </Type>
      <Type
        kind={status === 'good' ? 'small' : 'label'}
        tone={here ? (status === 'good' ? 'onSignMuted' : 'ahead') : 'ink'}
        maxFontSizeMultiplier={1.5}
      >
        {text}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 5,
  },
});
