import { type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MapView } from '@/components/map/MapView';
import { ScaleBar } from '@/components/map/ScaleBar';
import { useColours } from '@/components/theme/tokens';
import { useMapFiles } from '@/hooks/useDevice';
import type { MapCamera } from '@/hooks/useMapCamera';
import { useMapPulse } from '@/hooks/usePulse';
import { useSetting, useStrings } from '@/hooks/useSettings';
import type { LatLon } from '@/utils/geometry/outline';
import { type Camera, metresPerPoint } from '@/utils/map/camera';
import {
  areaData,
  type DrawnArea,
  headingData,
  outlineData,
  walkerData,
} from '@/utils/map/overlayData';
import { overlayLayers } from '@/utils/map/overlayLayers';
import { mapStyleOf } from '@/utils/map/style';
import type { Walker } from '@/utils/map/walker';
import { commonStrings } from '@/utils/strings/common';
import { mapStrings } from '@/utils/strings/map';

interface Props {
  camera: MapCamera;
  walker: Walker;
  chosen: DrawnArea | null;
  marked: DrawnArea | null;
  onPress(point: LatLon, zoom: number): void;
}

/** The tiles, with the walker and the areas picked out. Any failure is thrown to the boundary above. */
export function LiveMap({ camera, walker, chosen, marked, onPress }: Props): ReactNode {
  const colours = useColours();
  const [language] = useSetting('uiLanguage');
  const { title } = useStrings(mapStrings);
  const { loading } = useStrings(commonStrings);
  const { data: files, hasFailed } = useMapFiles();
  const [isDrawn, setDrawn] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);
  const [seen, setSeen] = useState(camera.start);
  const scale = metresPerPoint(seen);

  const { position, townland, headingDeg, isLive } = walker;
  const { isDim, durationMs } = useMapPulse();
  const mapStyle = useMemo(
    () => files && mapStyleOf(files, colours, language),
    [files, colours, language],
  );
  const layers = useMemo(
    () => overlayLayers(colours, { isDim, durationMs }, isLive),
    [colours, isDim, durationMs, isLive],
  );
  const overlays = {
    chosen: useMemo(() => areaData(chosen), [chosen]),
    marked: useMemo(() => areaData(marked), [marked]),
    current: useMemo(() => outlineData(townland), [townland]),
    walker: useMemo(() => walkerData(position, townland), [position, townland]),
    heading: useMemo(() => headingData(position, headingDeg, scale), [position, headingDeg, scale]),
  };
  if (hasFailed || failure) throw new Error('The map could not be drawn', failure ?? {});

  /** A drag hardly changes the scale, and so renders nothing. */
  const see = (next: Camera): void =>
    setSeen((last) =>
      Math.abs(metresPerPoint(next) / metresPerPoint(last) - 1) < 0.01 ? last : next,
    );

  return (
    <View testID={isDrawn ? 'map-drawn' : 'map-loading'} style={styles.fill}>
      {mapStyle && (
        <MapView
          key={`${colours.isDark} ${language}`}
          label={title}
          mapStyle={mapStyle}
          start={camera.start}
          aim={camera.aim}
          overlays={overlays}
          layers={layers}
          onPress={(point) => onPress(point, seen.zoom)}
          onMove={(next, isByUser) => {
            see(next);
            camera.onMove(isByUser);
          }}
          onRest={(next) => {
            setSeen(next);
            camera.onRest(next);
          }}
          onDrawn={() => setDrawn(true)}
          onError={(cause) => setFailure({ cause })}
        />
      )}
      {isDrawn ? (
        <ScaleBar metresPerPoint={scale} />
      ) : (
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
