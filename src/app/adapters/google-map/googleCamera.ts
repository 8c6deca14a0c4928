import type { Coordinate } from '@arrivolt/core';
import type { Camera, LatLng } from 'react-native-maps';

import { convertZoomToScale, type MapCamera, projectCoordinate, type Viewport } from '@/shared/map';

export function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** `y` is measured from the camera's centre: captions need only their relative heights. */
export function createViewport({ center, zoom }: MapCamera, width: number): Viewport {
  const scale = convertZoomToScale(zoom);
  const centerPoint = projectCoordinate(center);
  return {
    width,
    getScreenPoint: (coordinate) => {
      const { x, y } = projectCoordinate(coordinate);
      return { x: width / 2 + (x - centerPoint.x) * scale, y: (y - centerPoint.y) * scale };
    },
  };
}
