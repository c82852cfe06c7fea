import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/common/Type';
import { useColours } from '@/components/theme/tokens';
import { useViewColours } from '@/components/theme/viewColours';
import type { Label } from '@/utils/view/picture/labels';

const DOT = 5;
const PEAK = 9;

/** A name, and its leader if it has one. `shift` moves it to another turn of the strip. */
export const ViewLabel = memo(function ViewLabel(props: {
  label: Label;
  shift: number;
}): ReactNode {
  const { label, shift } = props;
  const { sight, x, y, width, height } = label;
  const { sky, summit } = useViewColours();
  const { ink } = useColours();
  const color = sight.summit ? summit : ink;
  const at = sight.x + shift;
  const end = y < sight.y ? y + height - 1 : y + 1;
  return (
    <>
      {label.hasLeader && (
        <>
          <View
            style={[
              styles.leader,
              {
                left: at,
                top: Math.min(end, sight.y),
                height: Math.abs(end - sight.y),
                backgroundColor: color,
              },
            ]}
          />
          <View
            style={[
              sight.summit
                ? [styles.peak, { borderBottomColor: color }]
                : [styles.dot, { backgroundColor: color }],
              { left: at, top: sight.y },
            ]}
          />
        </>
      )}
      <Type
        kind="label"
        testID="view-label"
        allowFontScaling={false}
        style={[styles.name, { left: x + shift, top: y, width, color, textShadowColor: sky }]}
      >
        {label.lines.join('\n')}
      </Type>
    </>
  );
});

const styles = StyleSheet.create({
  name: { position: 'absolute', textAlign: 'center', textShadowRadius: 4 },
  leader: { position: 'absolute', width: 1, marginLeft: -0.5 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    marginLeft: -DOT / 2,
    marginTop: -DOT / 2,
  },
  peak: {
    position: 'absolute',
    marginLeft: -PEAK / 2,
    marginTop: 2 - PEAK,
    borderLeftWidth: PEAK / 2,
    borderRightWidth: PEAK / 2,
    borderBottomWidth: PEAK - 2,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
