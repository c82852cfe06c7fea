import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FLIGHT_MS, type MapViewProps } from '@/components/map/mapViewProps';
import type { Camera as Viewpoint } from '@/utils/map/camera';
import { ZOOM_RANGE } from '@/utils/map/levels';

export function MapView(props: MapViewProps): ReactNode {
  const { label, mapStyle, aim, overlays, layers, onPress, onMove, onRest, onDrawn, onError } =
    props;
  const lens = useRef<CameraRef>(null);
  const [start] = useState(props.start);
  // The camera's methods throw until the native map exists.
  const [isReady, setReady] = useState(false);
  const duration = useReducedMotion() ? 0 : FLIGHT_MS;
  useEffect(() => {
    if (!isReady || !aim || aim === start) return;
    lens.current?.flyTo({ center: [aim.lon, aim.lat], zoom: aim.zoom, duration });
  }, [isReady, aim, start, duration]);

  return (
    <Map
      accessibilityLabel={label}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => {
        setReady(true);
        onDrawn();
      }}
      onDidFailLoadingMap={() => onError('MapLibre could not load the style')}
      onPress={({ nativeEvent: { lngLat } }) => onPress({ lat: lngLat[1], lon: lngLat[0] })}
      onRegionIsChanging={({ nativeEvent }) =>
        onMove(viewpointOf(nativeEvent), nativeEvent.userInteraction)
      }
      onRegionDidChange={({ nativeEvent }) => onRest(viewpointOf(nativeEvent))}
    >
      <Camera
        ref={lens}
        initialViewState={{ center: [start.lon, start.lat], zoom: start.zoom }}
        minZoom={ZOOM_RANGE.least}
        maxZoom={ZOOM_RANGE.most}
      />
      {Object.entries(overlays).map(([name, data]) => (
        <Overlay key={name} {...{ name, data, layers }} />
      ))}
    </Map>
  );
}

interface OverlayProps extends Pick<MapViewProps, 'layers'> {
  name: string;
  data: GeoJSON.GeoJSON;
}

function Overlay({ name, data, layers }: OverlayProps): ReactNode {
  // The library would write a county's outline out again on every render.
  const text = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={name} data={text}>
      {layers
        .filter(({ layer }) => layer.source === name)
        .map(({ layer, beforeId }) => (
          <Layer key={layer.id} {...layer} beforeId={beforeId} />
        ))}
    </GeoJSONSource>
  );
}

function viewpointOf({ center: [lon, lat], zoom }: ViewState): Viewpoint {
  return { lat, lon, zoom };
}
