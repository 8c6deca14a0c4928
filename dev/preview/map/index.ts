export const PreviewMapView = (): null => null;
