import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FLIGHT_MS, type MapViewProps } from '@/components/map/mapViewProps';
import { ZOOM_RANGE } from '@/utils/map/levels';

export function MapView(props: MapViewProps): ReactNode {
  const { label, mapStyle, overlays, layers, camera, onPress, onDrawn, onError } = props;
  const map = useRef<MapRef>(null);
  const lens = useRef<CameraRef>(null);
  const [first] = useState(camera);
  // The camera's methods throw until the native map exists.
  const [isReady, setReady] = useState(false);
  const duration = useReducedMotion() ? 0 : FLIGHT_MS;
  useEffect(() => {
    if (!isReady || camera === first) return;
    lens.current?.flyTo({ center: [camera.lon, camera.lat], zoom: camera.zoom, duration });
  }, [isReady, camera, first, duration]);

  return (
    <Map
      ref={map}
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
      onDidFailLoadingMap={onError}
      onPress={({
        nativeEvent: {
          lngLat: [lon, lat],
        },
      }) => map.current?.getZoom().then((zoom) => onPress({ lat, lon }, zoom), onError)}
    >
      <Camera
        ref={lens}
        initialViewState={{ center: [first.lon, first.lat], zoom: first.zoom }}
        minZoom={ZOOM_RANGE.least}
        maxZoom={ZOOM_RANGE.most}
      />
      {Object.entries(overlays).map(([name, data]) => (
        <GeoJSONSource key={name} id={name} data={data}>
          {layers
            .filter(({ layer }) => layer.source === name)
            .map(({ layer, beforeId }) => (
              <Layer key={layer.id} {...layer} beforeId={beforeId} />
            ))}
        </GeoJSONSource>
      ))}
    </Map>
  );
}
