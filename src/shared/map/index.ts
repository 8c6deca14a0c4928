export { type Bounds, fitCamera, getBounds, type Size } from './cameraFit';
export {
  type Caption,
  getCaptionFrame,
  getMarkerCaptions,
  offsetFrame,
  positionCaptions,
  type Viewport,
} from './captionLayout';
export { CaptionView } from './CaptionView';
export type { MapCamera, MapLine, MapMarker, MapViewProps } from './mapViewProps';
export { CAPTION_Z_INDEX, type Frame, getMarkerFrame, MARKER_Z_INDEXES } from './markerFrame';
export { MarkerView } from './MarkerView';
export {
  convertScaleToZoom,
  convertZoomToScale,
  type Point,
  projectCoordinate,
  unprojectPoint,
} from './mercator';
export { useMapSize } from './useMapSize';
export { useStaticMarkers } from './useStaticMarkers';
