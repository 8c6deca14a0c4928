import { memo, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { getMarkerFrame, type MapMarker, MARKER_Z_INDEXES, MarkerView } from '@/shared/map';

import { BitmapMarker } from './BitmapMarker';

export const GoogleMarker = memo(function GoogleMarker({
  marker,
}: {
  marker: MapMarker;
}): ReactElement {
  const colorScheme = useColorScheme();
  const { kind, pinText, coordinate, accessibilityLabel } = marker;
  return (
    <BitmapMarker
      key={[colorScheme, kind, pinText].join()}
      coordinate={coordinate}
      frame={getMarkerFrame(marker)}
      zIndex={MARKER_Z_INDEXES[kind]}
      accessibilityLabel={accessibilityLabel}
    >
      <MarkerView kind={kind} pinText={pinText} />
    </BitmapMarker>
  );
});
