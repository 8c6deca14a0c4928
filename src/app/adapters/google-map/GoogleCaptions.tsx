import { memo, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import {
  CAPTION_Z_INDEX,
  CaptionView,
  getCaptionFrame,
  getMarkerCaptions,
  type MapMarker,
  positionCaptions,
  type Viewport,
} from '@/shared/map';

import { BitmapMarker } from './BitmapMarker';

interface GoogleCaptionsProps {
  markers: MapMarker[];
  viewport: Viewport;
}

export const GoogleCaptions = memo(function GoogleCaptions({
  markers,
  viewport,
}: GoogleCaptionsProps): ReactElement[] {
  const colorScheme = useColorScheme();
  const captions = positionCaptions(getMarkerCaptions(markers), markers, viewport);
  return captions.map(({ id, coordinate, ...caption }) => (
    <BitmapMarker
      key={[colorScheme, id, caption.side, caption.text].join()}
      coordinate={coordinate}
      frame={getCaptionFrame(caption)}
      zIndex={CAPTION_Z_INDEX}
      accessibilityLabel={caption.text}
    >
      <CaptionView {...caption} />
    </BitmapMarker>
  ));
});
