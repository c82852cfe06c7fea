import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Type } from '@/components/common/Type';
import { ViewLabel } from '@/components/view/ViewLabel';
import { useLandView } from '@/hooks/useLandView';
import { useStrings } from '@/hooks/useSettings';
import { compassStrings } from '@/utils/strings/compass';
import { PANEL_DEG, panelAtSlot } from '@/utils/view/picture/canvas';

const NUMBER_WIDTH = 44;
const NUMBERED_DEG = [0, PANEL_DEG / 2];

/** The names on one panel, and the bearings on the scale above it. They may reach over the next. */
export const PanelNames = memo(function PanelNames(props: {
  slot: number;
  panelWidth: number;
}): ReactNode {
  const { slot, panelWidth } = props;
  const { points } = useStrings(compassStrings);
  const index = panelAtSlot(slot);
  const labels = useLandView((state) => state.labels[index]);
  if (!labels) return null;
  return (
    <>
      {NUMBERED_DEG.map((degrees) => {
        const bearingDeg = index * PANEL_DEG + degrees;
        const point = points[bearingDeg / 45];
        return (
          <Type
            key={degrees}
            kind={point ? 'strong' : 'label'}
            tone={bearingDeg === 0 ? 'ahead' : point ? 'onSign' : 'onSignMuted'}
            allowFontScaling={false}
            style={[styles.number, { left: (slot + degrees / PANEL_DEG) * panelWidth }]}
          >
            {point ?? bearingDeg}
          </Type>
        );
      })}
      {labels.map((label, i) => (
        <ViewLabel key={i} label={label} shift={(slot - index) * panelWidth} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  number: {
    position: 'absolute',
    top: 3,
    width: NUMBER_WIDTH,
    marginLeft: -NUMBER_WIDTH / 2,
    lineHeight: 22,
    textAlign: 'center',
  },
});
