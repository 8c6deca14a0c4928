import { Fragment, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import {
  CAPTION_Z_INDEX,
  CaptionView,
  getCaptionFrame,
  getMarkerCaptions,
  getMarkerFrame,
  type MapMarker,
  MARKER_Z_INDEXES,
  MarkerView,
  positionCaptions,
  type Viewport,
} from '@/shared/map';

import { GoogleMarker } from './GoogleMarker';

interface GoogleMarkersProps {
  markers: MapMarker[];
  viewport: Viewport;
}

export function GoogleMarkers({ markers, viewport }: GoogleMarkersProps): ReactElement {
  const colorScheme = useColorScheme();
  const captions = positionCaptions(getMarkerCaptions(markers), markers, viewport);
  return (
    <Fragment key={colorScheme}>
      {markers.map(({ id, kind, pinText, coordinate, accessibilityLabel }) => (
        <GoogleMarker
          key={[id, kind, pinText].join()}
          coordinate={coordinate}
          frame={getMarkerFrame({ kind, pinText })}
          zIndex={MARKER_Z_INDEXES[kind]}
          accessibilityLabel={accessibilityLabel}
        >
          <MarkerView kind={kind} pinText={pinText} />
        </GoogleMarker>
      ))}
      {captions.map(({ id, coordinate, ...caption }) => (
        <GoogleMarker
          key={[id, caption.side, caption.text].join()}
          coordinate={coordinate}
          frame={getCaptionFrame(caption)}
          zIndex={CAPTION_Z_INDEX}
          accessibilityLabel={caption.text}
        >
          <CaptionView {...caption} />
        </GoogleMarker>
      ))}
    </Fragment>
  );
}
