import type { Coordinate } from '@arrivolt/core';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { Frame } from '@/shared/map';

import { convertToLatLng } from './googleCamera';

interface BitmapMarkerProps {
  coordinate: Coordinate;
  frame: Frame;
  zIndex: number;
  accessibilityLabel: string;
  children: ReactNode;
}

const VIEW_TRACKING_DURATION_MS = 1000;

/**
 * The map copies a tracked view into a bitmap on every frame, so tracking ends once `children` is
 * drawn. A different appearance therefore needs a different `key`.
 */
export function BitmapMarker({
  coordinate,
  frame: { left, top, width, height },
  zIndex,
  accessibilityLabel,
  children,
}: BitmapMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(coordinate)}
      anchor={{ x: Math.abs(left) / width, y: Math.abs(top) / height }}
      zIndex={zIndex}
      tappable={false}
      tracksViewChanges={isTracking}
      accessibilityLabel={accessibilityLabel}
    >
      {/* Android clips a marker unless it has one child of a fixed size that is not flattened. */}
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}
