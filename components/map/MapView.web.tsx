import 'maplibre-gl/dist/maplibre-gl.css';

import type { GeoJSONSource, Map, StyleSpecification } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { FLIGHT_MS, type MapViewProps } from '@/components/map/mapViewProps';
import { ZOOM_RANGE } from '@/utils/map/levels';

export function MapView(props: MapViewProps): ReactNode {
  const { mapStyle, overlays, layers, camera } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let created: Map | undefined;
    let isGone = false;
    // The library is loaded with the tiles, so that it does not slow the compass's start.
    import('maplibre-gl')
      .then((library) => {
        if (isGone || !container.current) return;
        const { lat, lon, zoom } = latest().camera;
        const own = (created = new library.Map({
          container: container.current,
          style: mapStyle as StyleSpecification,
          center: [lon, lat],
          zoom,
          minZoom: ZOOM_RANGE.least,
          maxZoom: ZOOM_RANGE.most,
          attributionControl: false,
          dragRotate: false,
          touchPitch: false,
          locale: { 'Map.Title': latest().label },
        }));
        own.touchZoomRotate.disableRotation();
        own.keyboard.disableRotation();
        own.on('click', ({ lngLat }) =>
          latest().onPress({ lat: lngLat.lat, lon: lngLat.lng }, own.getZoom()),
        );
        own.on('error', () => latest().onError());
        own.on('load', () => {
          for (const [name, data] of Object.entries(latest().overlays))
            own.addSource(name, { type: 'geojson', data });
          for (const { layer, beforeId } of latest().layers) own.addLayer(layer as never, beforeId);
          setMap(own);
          latest().onDrawn();
        });
      })
      .catch(() => latest().onError());
    return () => {
      isGone = true;
      setMap(null);
      created?.remove();
    };
  }, [mapStyle]);

  useEffect(() => {
    for (const [name, data] of Object.entries(overlays))
      void map?.getSource<GeoJSONSource>(name)?.setData(data);
  }, [map, overlays]);

  useEffect(() => {
    for (const { layer } of layers) {
      if (!map?.getLayer(layer.id)) continue;
      for (const [name, value] of Object.entries(layer.paint ?? {}))
        map.setPaintProperty(layer.id, name as never, value as never);
    }
  }, [map, layers]);

  useEffect(() => {
    map?.flyTo({ center: [camera.lon, camera.lat], zoom: camera.zoom, duration: FLIGHT_MS });
  }, [map, camera]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
