export { MapPickerPage } from './ui/MapPickerPage';
export { PlaceSearchPage } from './ui/PlaceSearchPage';
