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

/** Leaves room for a town's name on either side. */
const TOWN_MARGIN = 56;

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
  const { getScreenPoint, width } = viewport;
  const townCaptions = getTownCaptions(markers, zoom).filter(({ coordinate }) => {
    const { x, y } = getScreenPoint(coordinate);
    return x >= TOWN_MARGIN && x <= width - TOWN_MARGIN && y >= topInset;
  });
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
