export { PreviewMapView } from './PreviewMapView';
