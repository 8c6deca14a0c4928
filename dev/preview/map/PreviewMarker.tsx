import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  getMarkerFrame,
  type MapMarker,
  MARKER_Z_INDEXES,
  MarkerView,
  offsetFrame,
  type Viewport,
} from '@/shared/map';

interface PreviewMarkerProps {
  marker: MapMarker;
  viewport: Viewport;
}

export const PreviewMarker = memo(function PreviewMarker({
  marker,
  viewport,
}: PreviewMarkerProps): ReactElement {
  const frame = offsetFrame(getMarkerFrame(marker), viewport.getScreenPoint(marker.coordinate));
  return (
    <View
      role="img"
      aria-label={marker.accessibilityLabel}
      style={{ position: 'absolute', zIndex: MARKER_Z_INDEXES[marker.kind], ...frame }}
    >
      <MarkerView kind={marker.kind} pinText={marker.pinText} />
    </View>
  );
});
