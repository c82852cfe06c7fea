import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/common/Type';
import { useColours } from '@/components/theme/tokens';
import { useCompass } from '@/hooks/useCompass';
import { wholeDeg } from '@/utils/general/format';
import { TAPE_HEIGHT } from '@/utils/view/picture/canvas';

const TAB_WIDTH = 46;

/** Marks straight ahead, from the heading's figure down through the land. */
export function SightLine(): ReactNode {
  const { ink, ahead } = useColours();
  const degrees = useCompass(({ headingDeg }) => wholeDeg(headingDeg ?? 0));
  return (
    <View style={styles.centre}>
      <View style={[styles.tab, { backgroundColor: ahead }]}>
        <Type
          kind="strong"
          tone="onAhead"
          testID="view-heading"
          allowFontScaling={false}
          style={styles.figure}
        >
          {`${degrees}°`}
        </Type>
      </View>
      <View style={[styles.point, { borderTopColor: ahead }]} />
      <View style={[styles.line, { backgroundColor: ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { position: 'absolute', inset: 0, alignItems: 'center' },
  tab: { width: TAB_WIDTH, height: TAPE_HEIGHT, justifyContent: 'center', paddingTop: 2 },
  figure: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  point: {
    borderTopWidth: 7,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  line: { flex: 1, width: 1.5, opacity: 0.5 },
});
