import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import {
  type MapCamera,
  type MapViewProps,
  omitCoveredMarkers,
  useMapSize,
  useStaticMarkers,
} from '@/shared/map';
import { useColors } from '@/shared/theme';

import { convertToGoogleCamera, createViewport } from './googleCamera';
import { GoogleCaptions } from './GoogleCaptions';
import { GoogleLine } from './GoogleLine';
import { GoogleMarker } from './GoogleMarker';
import { createMapStyle } from './mapStyle';
import { useCameraCommand } from './useCameraCommand';

const EUROPE_CAMERA: MapCamera = { center: { lat: 47, lng: 8 }, zoom: 3.8 };

export function GoogleMapView({
  camera,
  markers,
  lines,
  topInset,
  bottomInset,
  onGestureEnd,
}: MapViewProps): ReactElement {
  const colors = useColors();
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);
  const mapRef = useRef<MapView>(null);
  const [{ width }, handleLayout] = useMapSize();
  const [restingCamera, setRestingCamera] = useState(camera ?? EUROPE_CAMERA);
  const [initialCamera] = useState(() => convertToGoogleCamera(restingCamera));
  const viewport = useMemo(() => createViewport(restingCamera, width), [restingCamera, width]);
  const visibleMarkers = omitCoveredMarkers(markers, viewport);
  const staticMarkers = useStaticMarkers(visibleMarkers);
  const handleMapReady = useCameraCommand(mapRef, { camera, topInset, bottomInset });

  // The event's region has no zoom, and its centre is not exactly the camera's.
  async function handleCameraIdle(isGesture = false): Promise<void> {
    // `getCamera` rejects if the screen closes before the map answers.
    const googleCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (!googleCamera) return;
    const { center: position, zoom = restingCamera.zoom } = googleCamera;
    const center = { lat: position.latitude, lng: position.longitude };
    setRestingCamera({ center, zoom });
    if (isGesture) onGestureEnd(center);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={initialCamera}
      mapPadding={{ top: topInset, right: 0, bottom: bottomInset, left: 0 }}
      // The insets already include the safe area.
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onLayout={handleLayout}
      onMapReady={handleMapReady}
      onRegionChangeComplete={(_region, { isGesture }) => handleCameraIdle(isGesture)}
    >
      {lines.map((line) => (
        <GoogleLine key={line.id} line={line} />
      ))}
      <GoogleCaptions markers={staticMarkers} viewport={viewport} />
      {visibleMarkers.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
