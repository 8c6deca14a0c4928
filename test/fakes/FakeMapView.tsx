export const FakeMapView = () => null;
