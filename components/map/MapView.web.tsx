import 'maplibre-gl/dist/maplibre-gl.css';

import type { GeoJSONSource, Map, StyleSpecification } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { FLIGHT_MS, type MapViewProps } from '@/components/map/mapViewProps';
import type { Camera } from '@/utils/map/camera';
import { ZOOM_RANGE } from '@/utils/map/levels';

export function MapView(props: MapViewProps): ReactNode {
  const { overlays, layers, aim } = props;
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
        const { start, mapStyle, label } = latest();
        const own = (created = new library.Map({
          container: container.current,
          style: mapStyle as StyleSpecification,
          center: [start.lon, start.lat],
          zoom: start.zoom,
          minZoom: ZOOM_RANGE.least,
          maxZoom: ZOOM_RANGE.most,
          attributionControl: false,
          dragRotate: false,
          touchPitch: false,
          locale: { 'Map.Title': label },
        }));
        own.touchZoomRotate.disableRotation();
        own.keyboard.disableRotation();
        own.on('click', ({ lngLat }) => latest().onPress({ lat: lngLat.lat, lon: lngLat.lng }));
        own.on('move', ({ originalEvent }) => latest().onMove(cameraOf(own), !!originalEvent));
        own.on('moveend', () => latest().onRest(cameraOf(own)));
        own.on('error', ({ error }) => latest().onError(error));
        own.on('load', () => {
          for (const [name, data] of Object.entries(latest().overlays))
            own.addSource(name, { type: 'geojson', data });
          for (const { layer, beforeId } of latest().layers) own.addLayer(layer as never, beforeId);
          setMap(own);
          latest().onDrawn();
        });
      })
      .catch((error) => latest().onError(error));
    return () => {
      isGone = true;
      created?.remove();
    };
  }, []);

  useEffect(() => {
    for (const { layer } of layers) {
      for (const [name, value] of Object.entries(layer.paint ?? {}))
        map?.setPaintProperty(layer.id, name as never, value as never);
    }
  }, [map, layers]);

  useEffect(() => {
    if (aim) map?.flyTo({ center: [aim.lon, aim.lat], zoom: aim.zoom, duration: FLIGHT_MS });
  }, [map, aim]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0 }}>
      {map &&
        Object.entries(overlays).map(([id, data]) => <Source key={id} {...{ map, id, data }} />)}
    </div>
  );
}

/** Sends a source its data when that changes, and not when another's does. */
function Source({ map, id, data }: { map: Map; id: string; data: GeoJSON.GeoJSON }): null {
  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(data), [map, id, data]);
  return null;
}

function cameraOf(map: Map): Camera {
  const { lat, lng } = map.getCenter();
  return { lat, lon: lng, zoom: map.getZoom() };
}
