export const MapPickerPage = (): null => null;
export const PlaceSearchPage = (): null => null;
