import { memo, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import {
  CAPTION_Z_INDEX,
  CaptionView,
  getCaptionFrame,
  getMarkerCaptions,
  type MapCamera,
  type MapMarker,
  positionCaptions,
} from '@/shared/map';

import { BitmapMarker } from './BitmapMarker';
import { createViewport } from './googleCamera';

interface GoogleCaptionsProps {
  markers: MapMarker[];
  camera: MapCamera;
  mapWidth: number;
}

export const GoogleCaptions = memo(function GoogleCaptions({
  markers,
  camera,
  mapWidth,
}: GoogleCaptionsProps): ReactElement[] {
  const colorScheme = useColorScheme();
  const viewport = createViewport(camera, mapWidth);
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
