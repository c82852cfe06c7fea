import { type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MapView } from '@/components/map/MapView';
import type { MapViewProps } from '@/components/map/mapViewProps';
import { useColours } from '@/components/theme/tokens';
import { useMapFiles } from '@/hooks/useDevice';
import { useLocation } from '@/hooks/useLocation';
import { useMapPulse } from '@/hooks/usePulse';
import { useStrings } from '@/hooks/useSettings';
import type { Shape } from '@/utils/geometry/outline';
import { livePlaceOf } from '@/utils/location/locationState';
import { overlayData, overlayLayers } from '@/utils/map/overlays';
import { mapStyleOf } from '@/utils/map/style';
import { commonStrings } from '@/utils/strings/common';
import { mapStrings } from '@/utils/strings/map';

interface Props extends Pick<MapViewProps, 'camera' | 'onPress'> {
  chosen: Shape | null;
}

/** The tiles, with the walker, their townland and the chosen area. Any failure is thrown to the boundary above. */
export function LiveMap({ chosen, ...props }: Props): ReactNode {
  const colours = useColours();
  const { title } = useStrings(mapStrings);
  const { loading } = useStrings(commonStrings);
  const { data: files, hasFailed } = useMapFiles();
  const [status, setStatus] = useState<'loading' | 'drawn' | 'failed'>('loading');
  const place = useLocation(livePlaceOf);
  const [current, position] = [place?.current, place?.position];

  const mapStyle = useMemo(() => files && mapStyleOf(files, colours), [files, colours]);
  const chosenData = useMemo(() => overlayData(chosen), [chosen]);
  const currentData = useMemo(() => overlayData(current), [current]);
  const overlays = useMemo(
    () => ({ chosen: chosenData, current: currentData, walker: overlayData(position) }),
    [chosenData, currentData, position],
  );
  const layers = overlayLayers(colours, useMapPulse());
  if (hasFailed || status === 'failed') throw new Error('The map could not be drawn');

  return (
    <View testID={`map-${status}`} style={styles.fill}>
      {mapStyle && (
        <MapView
          {...props}
          label={title}
          mapStyle={mapStyle}
          overlays={overlays}
          layers={layers}
          onDrawn={() => setStatus('drawn')}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={loading}
          color={colours.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
