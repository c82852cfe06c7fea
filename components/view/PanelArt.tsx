import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { OWN_LAYER } from '@/components/theme/tokens';
import { PATH_SCALE } from '@/utils/view/picture/panel';

interface Props {
  /** The panel's place along the strip. */
  slot: number;
  panelWidth: number;
  height: number;
  /** See-through paint must not lap the next panel. */
  isWash?: boolean;
  children: ReactNode;
}

/** One panel's drawing. It laps a point over the next, which hides the seam as the strip slides. */
export function PanelArt({ slot, panelWidth, height, isWash, children }: Props): ReactNode {
  const width = isWash ? panelWidth : panelWidth + 1;
  return (
    <View style={[styles.panel, { left: slot * panelWidth }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${width * PATH_SCALE} ${height * PATH_SCALE}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { position: 'absolute', top: 0, ...OWN_LAYER } });
