import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CaptionView,
  getCaptionFrame,
  getMarkerCaptions,
  getMarkerFrame,
  type MapMarker,
  MARKER_Z_INDEXES,
  MarkerView,
  offsetFrame,
  positionCaptions,
  type Viewport,
} from '@/shared/map';

import { getTownCaptions } from './townCaptions';

interface MarkerLayerProps {
  markers: MapMarker[];
  viewport: Viewport;
  zoom: number;
  topInset: number;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  item: { position: 'absolute' },
});

export function MarkerLayer({ markers, viewport, zoom, topInset }: MarkerLayerProps): ReactElement {
  const { getScreenPoint, width } = viewport;
  const townCaptions = getTownCaptions(markers, zoom).filter(({ coordinate }) => {
    const { x, y } = getScreenPoint(coordinate);
    return x >= 0 && x <= width && y >= topInset;
  });
  const captions = [...getMarkerCaptions(markers), ...townCaptions];
  return (
    <View style={styles.layer}>
      {positionCaptions(captions, markers, viewport).map(({ id, coordinate, ...caption }) => (
        <View
          key={id}
          aria-hidden
          style={[styles.item, offsetFrame(getCaptionFrame(caption), getScreenPoint(coordinate))]}
        >
          <CaptionView {...caption} />
        </View>
      ))}
      {markers.map(({ id, kind, pinText, coordinate, accessibilityLabel }) => (
        <View
          key={id}
          role="img"
          aria-label={accessibilityLabel}
          style={[
            styles.item,
            offsetFrame(getMarkerFrame({ kind, pinText }), getScreenPoint(coordinate)),
            { zIndex: MARKER_Z_INDEXES[kind] },
          ]}
        >
          <MarkerView kind={kind} pinText={pinText} />
        </View>
      ))}
    </View>
  );
}
