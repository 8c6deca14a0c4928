import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { type MapCamera, type MapViewProps, useMapSize, useStaticMarkers } from '@/shared/map';
import { useColors } from '@/shared/theme';

import { convertToGoogleCamera } from './googleCamera';
import { GoogleCaptions } from './GoogleCaptions';
import { GoogleLine } from './GoogleLine';
import { GoogleMarker } from './GoogleMarker';
import { createMapStyle } from './mapStyle';

const EUROPE_CAMERA: MapCamera = { center: { lat: 47, lng: 8 }, zoom: 3.8 };
const CAMERA_ANIMATION_MS = 350;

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
  const isMotionReduced = useReducedMotion();
  const staticMarkers = useStaticMarkers(markers);
  const mapRef = useRef<MapView>(null);
  const [{ width }, handleLayout] = useMapSize();
  const [isReady, setIsReady] = useState(false);
  const [restingCamera, setRestingCamera] = useState(camera ?? EUROPE_CAMERA);
  const [initialCamera] = useState(() => convertToGoogleCamera(restingCamera));

  // The map ignores a camera command until it is ready.
  useEffect(() => {
    if (!isReady || !camera) return;
    const target = convertToGoogleCamera(camera);
    if (isMotionReduced) mapRef.current?.setCamera(target);
    else mapRef.current?.animateCamera(target, { duration: CAMERA_ANIMATION_MS });
  }, [isReady, camera, topInset, bottomInset, isMotionReduced]);

  // The event's region has no zoom, and its centre is not exactly the camera's.
  async function handleCameraIdle(isGesture = false): Promise<void> {
    if (!mapRef.current) return;
    const { center: position, zoom = restingCamera.zoom } = await mapRef.current.getCamera();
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
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(_region, { isGesture }) => handleCameraIdle(isGesture)}
    >
      {lines.map((line) => (
        <GoogleLine key={line.id} line={line} />
      ))}
      <GoogleCaptions markers={staticMarkers} camera={restingCamera} mapWidth={width} />
      {markers.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
