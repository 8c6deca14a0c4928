export { type Bounds, fitCamera, getBounds, type ToolbarWidths } from './cameraFit';
export {
  type Caption,
  getCaptionFrame,
  getMarkerCaptions,
  positionCaptions,
  type Viewport,
} from './captionLayout';
export { CaptionView } from './CaptionView';
export { omitCoveredMarkers } from './coveredMarkers';
export type { MapCamera, MapLine, MapMarker, MapViewProps } from './mapViewProps';
export {
  CAPTION_Z_INDEX,
  type Frame,
  getMarkerFrame,
  MARKER_Z_INDEXES,
  offsetFrame,
} from './markerFrame';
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
