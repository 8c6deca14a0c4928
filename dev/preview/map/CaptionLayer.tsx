import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  CaptionView,
  getCaptionFrame,
  getMarkerCaptions,
  type MapMarker,
  offsetFrame,
  positionCaptions,
  type Viewport,
} from '@/shared/map';

import { getTownCaptions } from './townCaptions';

interface CaptionLayerProps {
  markers: MapMarker[];
  viewport: Viewport;
  zoom: number;
  topInset: number;
}

export const CaptionLayer = memo(function CaptionLayer({
  markers,
  viewport,
  zoom,
  topInset,
}: CaptionLayerProps): ReactElement[] {
  const { getScreenPoint } = viewport;
  const townCaptions = getTownCaptions(markers, zoom).filter(
    ({ coordinate }) => getScreenPoint(coordinate).y >= topInset
  );
  const captions = [...getMarkerCaptions(markers), ...townCaptions];
  return positionCaptions(captions, markers, viewport).map(({ id, coordinate, ...caption }) => (
    <View
      key={id}
      aria-hidden
      style={{
        position: 'absolute',
        ...offsetFrame(getCaptionFrame(caption), getScreenPoint(coordinate)),
      }}
    >
      <CaptionView {...caption} />
    </View>
  ));
});
