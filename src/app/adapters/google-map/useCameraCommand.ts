import { type RefObject, useEffect, useState } from 'react';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewProps } from '@/shared/map';

import { convertToGoogleCamera } from './googleCamera';

const ANIMATION_DURATION_MS = 350;
/**
 * Android runs a frame's commands before its prop changes, and a change of `mapPadding` cancels a
 * camera animation. The command must therefore arrive in a later frame.
 */
const COMMAND_DELAY_MS = 50;

/** Moves the map to `camera`, and returns the map's `onMapReady`. */
export function useCameraCommand(
  mapRef: RefObject<MapView | null>,
  { camera, topInset, bottomInset }: Pick<MapViewProps, 'camera' | 'topInset' | 'bottomInset'>
): () => void {
  const isMotionReduced = useReducedMotion();
  // Android stops a map that another screen covers, and reports it ready again on each return.
  const [readyEventCount, setReadyEventCount] = useState(0);

  useEffect(() => {
    if (readyEventCount === 0 || !camera) return;
    const timer = setTimeout(() => {
      const target = convertToGoogleCamera(camera);
      if (isMotionReduced) mapRef.current?.setCamera(target);
      else mapRef.current?.animateCamera(target, { duration: ANIMATION_DURATION_MS });
    }, COMMAND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mapRef, readyEventCount, camera, topInset, bottomInset, isMotionReduced]);

  return () => setReadyEventCount((count) => count + 1);
}
